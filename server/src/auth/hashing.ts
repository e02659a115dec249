import { createHash } from 'node:crypto';

import { hash, verify } from '@node-rs/argon2';

import { workQueue } from '../platform/work-queue';

const inTurn = workQueue({ maxWaiting: 200 });

/** Keyboards write "ș" as one character or as two; both must open the account. */
const normalise = (secret: string): string => secret.normalize('NFKC');

/** Argon2id, the library's default, for what a person could guess: passwords and mailed codes. */
export function hashSecret(secret: string): Promise<string> {
  return inTurn(() => hash(normalise(secret)));
}

/** Takes as long without a stored hash, so that timing does not tell who has an account. */
export async function secretMatches(stored: string | undefined, secret: string): Promise<boolean> {
  if (stored) return inTurn(() => verify(stored, normalise(secret)));
  await hashSecret(secret);
  return false;
}

/** A quick hash for values that are looked up by it. */
export function digest(value: string): string {
  return createHash('sha256').update(value).digest('hex');
}
