/**
 * An account's limits outlive it, under a hash of its address, so that signing up again renews
 * none. But anyone can sign up with an address, so what was used up without proving it must not
 * count against whoever does prove it.
 */
import { copyUses, forgetUses } from '../platform/allowances';
import type { Scope } from '../platform/services';
import type { Account } from '../profiles/locks';
import { digest } from './hashing';

const leftByAnyone = (email: string): string => `left:${digest(email)}`;
const leftByOwner = (email: string): string => `left-confirmed:${digest(email)}`;

export async function leaveLimits(
  scope: Scope,
  { id, email, emailConfirmed }: Account,
): Promise<void> {
  if (!email) return;
  await copyUses(scope, { from: id, to: leftByAnyone(email) });
  if (emailConfirmed) await copyUses(scope, { from: id, to: leftByOwner(email) });
}

export function inheritLimits(scope: Scope, userId: string, email: string): Promise<void> {
  return copyUses(scope, { from: leftByAnyone(email), to: userId });
}

export function clearUnconfirmedUses(scope: Scope, userId: string, email: string): Promise<void> {
  return copyUses(scope, { from: leftByOwner(email), to: userId });
}

/** Forgets the codes and wrong passwords that were counted against an address. */
export function clearAddressLimits(scope: Scope, email: string): Promise<void> {
  return forgetUses(scope, digest(email));
}
