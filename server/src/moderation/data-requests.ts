/** For a person who asks the operator, instead of the app, for their data or its erasure. */
import { deleteAccount } from '../account/delete-account';
import { exportAccount } from '../account/export-account';
import { inTransaction, type Scope } from '../platform/services';
import { findAddressee, mailNotice, recordDecision, type Ruling } from './record-decision';

export function exportPerson(outer: Scope, ruling: Ruling, personId: string): Promise<object> {
  return inTransaction(outer, async (scope) => {
    await recordDecision(scope, 'export', ruling, { personId });
    return exportAccount(scope, personId);
  });
}

export async function erasePerson(outer: Scope, ruling: Ruling, personId: string): Promise<void> {
  const addressee = await findAddressee(outer, personId);
  await deleteAccount(outer, personId);
  await inTransaction(outer, async (scope) => {
    await recordDecision(scope, 'erase', ruling);
    const facts = { audience: 'author', action: 'erase', label: '', ground: null } as const;
    if (addressee) await mailNotice(scope, addressee, { ...facts, reason: ruling.reason });
  });
}
