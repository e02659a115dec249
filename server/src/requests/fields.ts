/** The columns that posting and editing both write. */
import { roundPin } from '@racord/domain/geo';
import type { RequestInput } from '@racord/domain/schemas/requests';
import sql, { type Sql } from 'sql-template-tag';

import { positionOf } from '../installers/conditions';

export const INPUT_COLUMNS = sql`
  category, title, description, address, lat, lng, position, county_code, city, window_start, window_end`;

export function inputValues(input: RequestInput): Sql {
  return sql`
    ${input.category}, ${input.title}, ${input.description}, ${input.address}, ${input.lat}, ${input.lng},
    ${positionOf(roundPin(input))}, ${input.countyCode}, ${input.city}, ${input.windowStart}, ${input.windowEnd}`;
}
