/** What posting and editing both check and write. */
import { roundPin } from '@racord/domain/geo';
import type { RequestInput } from '@racord/domain/schemas/requests';
import { windowProblem } from '@racord/domain/window';
import sql, { type Sql } from 'sql-template-tag';

import { positionOf } from '../installers/conditions';
import { checkField, Refusal } from '../platform/errors';

export const INPUT_COLUMNS = sql`
  category, title, description, address, lat, lng, position, county_code, city, locality,
  window_start, window_end, urgent, contact_name, contact_phone`;

export function inputValues(input: RequestInput): Sql {
  return sql`
    ${input.category}, ${input.title}, ${input.description}, ${input.address}, ${input.lat}, ${input.lng},
    ${positionOf(roundPin(input))}, ${input.countyCode}, ${input.city}, ${input.locality},
    ${input.windowStart}, ${input.windowEnd}, ${input.urgent}, ${input.contactName}, ${input.contactPhone}`;
}

/** The rules that a schema cannot hold, since they need the time and the client's profile. */
export function checkInput(input: RequestInput, now: Date, profilePhone: string | null): void {
  checkField('windowEnd', windowProblem(input, now));
  if (!profilePhone && !input.contactPhone) throw new Refusal('phone_required');
}
