/** For a person who asks the operator, instead of the app, for their data or its erasure. */
import { deleteAccount } from '../account/delete-account';
import { exportAccount } from '../account/export-account';
import { inTransaction, type Scope } from '../platform/services';
import { recordDecision, type Ruling } from './record-decision';

export function exportPerson(outer: Scope, ruling: Ruling, personId: string): Promise<object> {
  return inTransaction(outer, async (scope) => {
    await recordDecision(scope, 'export', ruling, { personId });
    return exportAccount(scope, personId);
  });
}

/** They are told first, while their address is still known. */
export async function erasePerson(outer: Scope, ruling: Ruling, personId: string): Promise<void> {
  await inTransaction(outer, (scope) => recordDecision(scope, 'erase', ruling, { personId }));
  await deleteAccount(outer, personId);
}
