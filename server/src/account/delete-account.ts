import sql from 'sql-template-tag';

import { removeAlerts } from '../alerts/changes';
import { forgetWrongPasswords } from '../auth/check-password';
import { lockMatching } from '../matching/lock';
import { forgetUses } from '../platform/allowances';
import { addJob } from '../platform/jobs';
import { inTransaction, type Scope } from '../platform/services';
import { lockProfile } from '../profiles/queries';
import { eraseFromRequests } from '../requests/endings';

/** Foreign keys remove what is the person's alone. This settles what other people have a part in. */
export function deleteAccount(outer: Scope, userId: string): Promise<void> {
  return inTransaction(outer, async (scope) => {
    await lockMatching(scope, 'installers');
    const { email } = await lockProfile(scope, userId);
    await eraseFromRequests(scope, userId);
    await removeAlerts(scope, sql`n.user_id = ${userId}`);
    await scope.db.run(sql`DELETE FROM profiles WHERE id = ${userId}`);
    await forgetUses(scope, userId);
    await forgetWrongPasswords(scope, email);
    await addJob(scope, 'remove_ownerless_photos', {});
  });
}
