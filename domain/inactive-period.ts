/** An installer's inactive period. Without a first day it starts at once. */
import type { DateTime } from 'luxon';

import type { FieldCode } from './errors';
import { inBucharest, toInstant } from './time';

export interface InactivePeriod {
  inactiveFrom: string | null;
  inactiveUntil: string | null;
}

/** Both days are inactive: "until 15 August" means back on the 16th. */
export function periodOfDays(firstDay: DateTime | undefined, lastDay: DateTime): InactivePeriod {
  return {
    inactiveFrom: firstDay ? toInstant(firstDay.startOf('day')) : null,
    inactiveUntil: toInstant(lastDay.endOf('day')),
  };
}

export function periodProblem(period: InactivePeriod, now: Date): FieldCode | undefined {
  if (period.inactiveUntil === null) return undefined;
  const start = inBucharest(period.inactiveFrom ?? now);
  const end = inBucharest(period.inactiveUntil);
  if (end.toMillis() <= now.getTime()) return 'ends_in_past';
  if (end <= start) return 'ends_before_start';
  if (end > start.plus({ years: 1 }).endOf('day')) return 'period_too_long';
  return undefined;
}
