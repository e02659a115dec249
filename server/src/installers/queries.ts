import type { Point } from '@racord/domain/geo';
import type { InstallerCard, InstallerProfile } from '@racord/domain/schemas/installers';
import sql from 'sql-template-tag';

import { cardColumns, type CardRow, toCard } from './cards';
import type { Scope } from '../platform/services';

type ProfileRow = CardRow & Omit<InstallerProfile, keyof InstallerCard>;

export async function readInstaller(
  { db, now, config }: Scope,
  id: string,
  origin?: Point,
): Promise<InstallerProfile> {
  const row = await db.one<ProfileRow>(sql`
    SELECT ${cardColumns(now)}, i.kind, i.company_name AS "companyName", i.description,
      ARRAY(
        SELECT json_build_object('weekday', weekday, 'startMin', start_min, 'endMin', end_min)
        FROM schedule_slots WHERE installer_id = i.id ORDER BY weekday, start_min
      ) AS schedule
    FROM installers i JOIN profiles p USING (id)
    WHERE i.id = ${id}`);
  return { ...row, ...toCard(config, row, origin) };
}

export async function requireInstaller({ db }: Scope, id: string): Promise<void> {
  await db.one(sql`SELECT FROM installers WHERE id = ${id}`);
}
