import type { Application, ApplicationInput } from '@racord/domain/schemas/applications';
import sql from 'sql-template-tag';

import { lockProfile } from '../account/queries';
import { isActive } from '../installers/conditions';
import { notify } from '../notifications/notify';
import { Refusal } from '../platform/errors';
import type { Caller } from '../platform/routes';
import { inTransaction, type Scope } from '../platform/services';
import { transition } from '../requests/transition';
import { readOwnApplication, settleApplication } from './queries';

export function apply(
  outer: Scope,
  installer: Caller,
  requestId: string,
  input: ApplicationInput,
): Promise<Application> {
  return inTransaction(outer, async (scope) => {
    const { db, now } = scope;
    await lockProfile(scope, installer.id);
    const { clientId } = await transition(scope, installer, requestId, 'apply');
    const active = await db.first(
      sql`SELECT FROM installers i WHERE id = ${installer.id} AND ${isActive(now)}`,
    );
    if (!active) throw new Refusal('installer_inactive');
    const created = await db.first<{ id: string }>(sql`
      INSERT INTO applications (request_id, installer_id, message, price_estimate_ron, created_at)
      VALUES (${requestId}, ${installer.id}, ${input.message}, ${input.priceEstimateRon}, ${now})
      ON CONFLICT (request_id, installer_id) DO NOTHING RETURNING id`);
    if (!created) throw new Refusal('already_applied');
    await notify(scope, 'new_application', requestId, [clientId], created.id);
    return readOwnApplication(scope, installer.id, created.id);
  });
}

export function withdraw(outer: Scope, installer: Caller, id: string): Promise<Application> {
  return inTransaction(outer, async (scope) => {
    const { requestId } = await readOwnApplication(scope, installer.id, id);
    await transition(scope, installer, requestId, 'withdraw');
    await settleApplication(scope, requestId, id, 'withdrawn');
    return readOwnApplication(scope, installer.id, id);
  });
}
