/** A weekly schedule as it is typed, and its reading into slots. */
import type { FieldCode } from '@racord/domain/errors';
import {
  formatMinute,
  joinAtMidnight,
  type MinuteRange,
  MINUTES_PER_DAY,
  problemOn,
  readMinute,
  splitAtMidnight,
  WEEK,
  type Week,
  type Weekday,
  weekOf,
} from '@racord/domain/schedule';
import type { Slot } from '@racord/domain/schemas/availability';

export interface TypedRange {
  start: string;
  end: string;
}

export type TypedWeek = Week<TypedRange>;

export function typedWeek(slots: Slot[]): TypedWeek {
  const week = joinAtMidnight(slots);
  return weekOf((day) =>
    week[day].map((range) => ({
      start: formatMinute(range.startMin),
      end: formatMinute(range.endMin),
    })),
  );
}

/** Undefined if a time cannot be read. */
export function readRanges(typed: TypedRange[]): MinuteRange[] | undefined {
  const ranges: MinuteRange[] = [];
  for (const range of typed) {
    const start = readMinute(range.start);
    const end = readMinute(range.end);
    if ('problem' in start || 'problem' in end) return undefined;
    // People write the midnight that ends a day as 00:00 too.
    ranges.push({ startMin: start.value, endMin: end.value || MINUTES_PER_DAY });
  }
  return ranges;
}

/** The slots can be saved only when no day has a problem. */
export function readWeek(typed: TypedWeek): { slots: Slot[]; problems: Map<Weekday, FieldCode> } {
  const week = weekOf((day) => readRanges(typed[day]) ?? []);
  const problems = new Map<Weekday, FieldCode>();
  for (const day of WEEK) {
    const problem = readRanges(typed[day]) ? problemOn(day, week) : 'invalid_time';
    if (problem) problems.set(day, problem);
  }
  return { slots: splitAtMidnight(week), problems };
}

export function onAllWeekdays(week: TypedWeek, ranges: TypedRange[]): TypedWeek {
  return { ...week, 1: ranges, 2: ranges, 3: ranges, 4: ranges, 5: ranges };
}
