import type { Point } from '@racord/domain/geo';
import { type InactivePeriod, presentPeriod } from '@racord/domain/inactive-periods';
import type { InstallerState } from '@racord/domain/schemas/availability';
import type { InstallerCard, InstallerProfile } from '@racord/domain/schemas/installers';
import sql from 'sql-template-tag';

import type { Scope } from '../platform/services';
import { cardColumns, type CardRow, toCard } from './cards';
import { IS_VISIBLE, lastMomentOf } from './conditions';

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
    WHERE i.id = ${id} AND ${IS_VISIBLE}`);
  return { ...row, ...toCard(config, row, origin) };
}

export async function requireInstaller({ db }: Scope, id: string): Promise<void> {
  await db.one(sql`SELECT FROM installers i WHERE id = ${id} AND ${IS_VISIBLE}`);
}

export async function hasFinishedSetup({ db }: Scope, id: string): Promise<boolean> {
  return (await db.first(sql`SELECT FROM installers WHERE id = ${id}`)) !== undefined;
}

/** The periods that have not ended, in order. */
export function readInactivePeriods({ db, now }: Scope, id: string): Promise<InactivePeriod[]> {
  return db.rows(sql`
    SELECT lower(period) AS "from", ${lastMomentOf(sql`period`)} AS until
    FROM installers, unnest(inactive) AS period
    WHERE id = ${id} AND upper(period) > ${now} ORDER BY period`);
}

/** What `GET /me` adds for an installer. */
export async function readInstallerState(scope: Scope, id: string): Promise<InstallerState> {
  const inactivePeriods = await readInactivePeriods(scope, id);
  const [next] = inactivePeriods;
  return {
    isPublished: await hasFinishedSetup(scope, id),
    isActive: !presentPeriod(inactivePeriods, scope.now),
    inactiveFrom: next?.from ?? null,
    inactiveUntil: next?.until ?? null,
    inactivePeriods,
  };
}
