import { createHash, randomBytes } from 'node:crypto';

import { hash, verify } from '@node-rs/argon2';

import { fairQueue } from '../platform/fair-queue';

const inTurn = fairQueue({ places: 200 });

/** Keyboards write "ș" as one character or as two; both must open the account. */
const normalise = (secret: string): string => secret.normalize('NFKC');

/** Argon2id, the library's default, for what a person could guess: passwords and mailed codes. */
export function hashSecret(secret: string, caller: string): Promise<string> {
  return inTurn(caller, () => hash(normalise(secret)));
}

/** Takes as long without a stored hash, so that timing does not tell who has an account. */
export async function secretMatches(
  stored: string | undefined,
  secret: string,
  caller: string,
): Promise<boolean> {
  if (stored) return inTurn(caller, () => verify(stored, normalise(secret)));
  await hashSecret(secret, caller);
  return false;
}

export const randomToken = (): string => randomBytes(32).toString('base64url');

/** A quick hash for values that are looked up by it. */
export function digest(value: string): string {
  return createHash('sha256').update(value).digest('hex');
}
