/** Mailing the code that a signed-in person enters to prove their address. */
import { addressToProve } from '@racord/domain/email';
import type { CodeState } from '@racord/domain/schemas/accounts';

import { refund, trySpend, usedUpUntil } from '../platform/allowances';
import { Refusal } from '../platform/errors';
import type { CallScope } from '../platform/routes';
import { inTransaction, type Scope } from '../platform/services';
import { lockAccount } from '../profiles/locks';
import { readProfile } from '../profiles/queries';
import { addressAndPurpose, type Code, drawCode, hasLiveCode, mailCode } from './codes';
import type { Recipient } from './letters';

/** Says whether the limits of the account and of the address had room for it. */
export async function tryMailConfirmation(
  scope: Scope,
  to: Recipient,
  code: Code,
): Promise<boolean> {
  if (!(await trySpend(scope, 'mailed_code', to.id))) return false;
  const hadRoom = await trySpend(scope, 'code_to_address', addressAndPurpose(to.email, 'confirm'));
  await (hadRoom ? mailCode(scope, to, code) : refund(scope, 'mailed_code', to.id));
  return hadRoom;
}

export async function mailConfirmation(scope: Scope, to: Recipient, code: Code): Promise<void> {
  if (!(await tryMailConfirmation(scope, to, code))) throw new Refusal('code_limit');
}

/** Runs `work` with a new code, unless the account has no address to prove. */
async function withNewCode(
  outer: CallScope,
  userId: string,
  work: (scope: Scope, to: Recipient, code: Code) => Promise<void>,
): Promise<void> {
  const code = await drawCode(outer, 'confirm');
  await inTransaction(outer, async (scope) => {
    const account = await lockAccount(scope, userId);
    const email = addressToProve(account);
    if (email) await work(scope, { ...account, email }, code);
  });
}

export function resendCode(scope: CallScope, userId: string): Promise<void> {
  return withNewCode(scope, userId, mailConfirmation);
}

/** Mails a code unless the last one can still be entered. */
export function renewCode(outer: CallScope, userId: string): Promise<void> {
  return withNewCode(outer, userId, async (scope, to, code) => {
    if (!(await hasLiveCode(scope, userId, 'confirm'))) await tryMailConfirmation(scope, to, code);
  });
}

export async function readCodeState(scope: Scope, userId: string): Promise<CodeState> {
  const email = addressToProve(await readProfile(scope, userId)) ?? '';
  const waits = [
    await usedUpUntil(scope, 'mailed_code', userId),
    await usedUpUntil(scope, 'code_to_address', addressAndPurpose(email, 'confirm')),
  ];
  return {
    isLive: await hasLiveCode(scope, userId, 'confirm'),
    resendAt: waits.filter(Boolean).sort().at(-1) ?? null,
  };
}
