/** Gives the console's queue something of each kind, whenever it has never held anything. */
import { postInput } from '@racord/domain/schemas/requests';
import { presetWindow } from '@racord/domain/window';
import sql from 'sql-template-tag';

import type { Caller } from '../../server/src/platform/routes';
import type { Scope } from '../../server/src/platform/services';
import { fileReport, fileWebReport } from '../../server/src/reports/file-report';
import { postRequest } from '../../server/src/requests/post-request';
import { SAMPLE_TOWN } from './sample-people';

export const SAMPLE_OPERATOR = 'operator@example.com';

/** Nobody can sign in to these, so they are as the sample data left them. */
const unusedAccounts = (scope: Scope, role: Caller['role']): Promise<Caller[]> =>
  scope.db.rows(sql`
    SELECT id, role FROM profiles WHERE role = ${role} AND email LIKE 'exemplu-%@example.com' ORDER BY email DESC LIMIT 3`);

export async function addSampleReports(scope: Scope): Promise<void> {
  const { db, now } = scope;
  const [scammer, witness] = await unusedAccounts(scope, 'client');
  const hasHistory = await db.first(
    sql`SELECT FROM reports UNION ALL SELECT FROM decisions LIMIT 1`,
  );
  if (hasHistory || !scammer || !witness) return;

  const scam = postInput.parse({
    ...SAMPLE_TOWN,
    ...presetWindow('thisWeek', now),
    category: 'sanitary',
    title: 'Renovare 12 băi, plătesc dublu',
    description: 'Ca să vă rezerv lucrarea, trimiteți-mi întâi o garanție de 200 de lei pe card.',
    address: '',
    photoIds: [],
  });
  const id = await postRequest(scope, scammer.id, scam);
  const alerted = await db.first<Caller>(
    sql`SELECT installer_id AS id, 'installer' AS role FROM candidates WHERE request_id = ${id}`,
  );
  if (alerted)
    await fileReport(scope, alerted, {
      subject: 'request',
      id,
      reason: 'fraud',
      details: 'Cere bani în avans de la instalatori.',
    });

  const review = await db.first<{ id: string }>(
    sql`SELECT id FROM reviews WHERE comment IS NOT NULL AND client_id <> ${witness.id} ORDER BY seq LIMIT 1`,
  );
  if (review)
    await fileReport(scope, witness, {
      subject: 'review',
      ...review,
      reason: 'spam',
      details: 'Același text apare la mai mulți instalatori.',
    });

  const copies = (await unusedAccounts(scope, 'installer')).map((installer) => installer.id);
  await db.run(sql`UPDATE profiles SET phone = '+40700999999' WHERE id = ANY (${copies})`);
  const fromWeb = {
    location: 'Un profil de instalator cu numărul 0700 999 999',
    reason: 'personal_data',
    details: 'Este numărul meu și nu sunt instalator. Mă sună lumea zilnic.',
    name: 'Maria Ionescu',
    goodFaith: 'on',
  } as const;
  await fileWebReport(scope, fromWeb, 'ro', '127.0.0.1');

  // Their mail would push the addresses and logins out of the terminal.
  await db.run(sql`UPDATE reports SET announced = true`);
  await db.run(sql`UPDATE flags SET announced = true`);
  await db.run(sql`UPDATE notifications SET delivered = true WHERE request_id = ${id}`);
}
