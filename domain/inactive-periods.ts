/** An installer's inactive periods. Lists of them are in order, and no two of them touch. */
import type { DateTime } from 'luxon';

import type { FieldCode } from './errors';
import { LIMITS } from './limits';
import { inBucharest, toInstant } from './time';
import type { TimeWindow } from './window';

/** A null `from` means "from now". `until` is the period's last millisecond. */
export interface InactivePeriod {
  from: string | null;
  until: string;
}

const startOf = ({ from }: InactivePeriod): number => (from === null ? 0 : Date.parse(from));

/** The first millisecond after the period. */
export const endOf = ({ until }: InactivePeriod): number => Date.parse(until) + 1;

/** Both days are inactive: "until 15 August" means back on the 16th. */
export function periodOfDays(firstDay: DateTime | undefined, lastDay: DateTime): InactivePeriod {
  return {
    from: firstDay ? toInstant(firstDay.startOf('day')) : null,
    until: toInstant(lastDay.endOf('day')),
  };
}

export const hasBegun = (period: InactivePeriod, now: Date): boolean =>
  startOf(period) <= now.getTime();

export const periodsLeft = (periods: InactivePeriod[], now: Date): InactivePeriod[] =>
  periods.filter((period) => endOf(period) > now.getTime());

export const presentPeriod = (periods: InactivePeriod[], now: Date): InactivePeriod | undefined =>
  periodsLeft(periods, now).find((period) => hasBegun(period, now));

export const withoutPeriod = (periods: InactivePeriod[], gone?: InactivePeriod): InactivePeriod[] =>
  periods.filter(({ from, until }) => from !== gone?.from || until !== gone.until);

/** Some of what is left of the window falls in the period. */
export function fallsIn(window: TimeWindow, period: InactivePeriod, now: Date): boolean {
  const start = Math.max(Date.parse(window.windowStart), startOf(period), now.getTime());
  return start < Math.min(Date.parse(window.windowEnd), endOf(period));
}

/** Puts periods in order, and makes one of those that touch or overlap. */
export function mergePeriods(periods: InactivePeriod[]): InactivePeriod[] {
  const merged: InactivePeriod[] = [];
  for (const period of [...periods].sort((a, b) => startOf(a) - startOf(b))) {
    const last = merged.at(-1);
    if (!last || endOf(last) < startOf(period)) merged.push({ ...period });
    else if (endOf(last) < endOf(period)) last.until = period.until;
  }
  return merged;
}

/** A period that is under way is judged by what is left of it. */
function periodProblem(period: InactivePeriod, now: Date): FieldCode | undefined {
  const start = inBucharest(new Date(Math.max(startOf(period), now.getTime())));
  const end = inBucharest(period.until);
  if (end.toMillis() <= now.getTime()) return 'ends_in_past';
  if (end <= start) return 'ends_before_start';
  if (end > start.plus({ years: 1 }).endOf('day')) return 'period_too_long';
  return undefined;
}

/** Judges the periods as they were given, and then as they would be kept. */
export function periodsProblem(given: InactivePeriod[], now: Date): FieldCode | undefined {
  const merged = mergePeriods(given);
  if (merged.length > LIMITS.inactivePeriods) return 'too_many_periods';
  return [...given, ...merged].map((period) => periodProblem(period, now)).find(Boolean);
}
