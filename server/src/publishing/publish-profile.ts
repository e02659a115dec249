import type { InstallerInput } from '@racord/domain/schemas/installers';
import sql from 'sql-template-tag';

import { alertLateMatch } from '../matching/alert-late-match';
import { lockMatching } from '../matching/lock';
import { spend } from '../platform/allowances';
import { inTransaction, type Scope } from '../platform/services';
import { changeProfile, lockProfile } from '../profiles/queries';

export function publishProfile(outer: Scope, id: string, input: InstallerInput): Promise<void> {
  const { displayName, phone, photoId, lat, lng, radiusKm } = input;
  const columns = sql`kind, company_name, description, categories, lat, lng, county_code, city, radius_km`;
  const values = sql`${input.kind}, ${input.companyName},
    ${input.description}, ${input.categories}, ${lat}, ${lng}, ${input.countyCode}, ${input.city}, ${radiusKm}`;

  return inTransaction(outer, async (scope) => {
    await lockMatching(scope, 'installers');
    await lockProfile(scope, id);
    await changeProfile(scope, id, { displayName, phone, photoId });
    const moved = await scope.db.first(sql`
      SELECT FROM installers WHERE id = ${id} AND (lat, lng, radius_km) <> (${lat}, ${lng}, ${radiusKm})`);
    if (moved) await spend(scope, 'area_change', id);
    await scope.db.run(sql`
      INSERT INTO installers (id, hours, mail_reaches, last_used_at, ${columns})
      VALUES (${id}, weekly_hours(${id}), mail_reaches(${id}), ${scope.now}, ${values})
      ON CONFLICT (id) DO UPDATE SET (${columns}) = (${values})`);
    await alertLateMatch(scope, id);
  });
}
