/** A weekly schedule as it is typed, and its reading into slots. */
import type { Reading } from '@racord/domain/errors';
import {
  dayProblem,
  formatMinute,
  type MinuteRange,
  MINUTES_PER_DAY,
  readMinute,
  WEEK,
  type Weekday,
} from '@racord/domain/schedule';
import type { Slot } from '@racord/domain/schemas/availability';

export interface TypedRange {
  start: string;
  end: string;
}

export type TypedWeek = Record<Weekday, TypedRange[]>;

export function typedWeek(slots: Slot[]): TypedWeek {
  const rangesOn = (day: Weekday): TypedRange[] =>
    slots
      .filter(({ weekday }) => weekday === day)
      .map((slot) => ({ start: formatMinute(slot.startMin), end: formatMinute(slot.endMin) }));
  return Object.fromEntries(WEEK.map((day) => [day, rangesOn(day)])) as TypedWeek;
}

export function readDay(typed: TypedRange[]): Reading<MinuteRange[]> {
  const ranges: MinuteRange[] = [];
  for (const range of typed) {
    const start = readMinute(range.start);
    const end = readMinute(range.end);
    if ('problem' in start) return start;
    if ('problem' in end) return end;
    // People write the midnight that ends a day as 00:00 too.
    ranges.push({ startMin: start.value, endMin: end.value || MINUTES_PER_DAY });
  }
  const problem = dayProblem(ranges);
  return problem ? { problem } : { value: ranges };
}

/** Undefined while any day has a problem. */
export function readWeek(week: TypedWeek): Slot[] | undefined {
  const slots: Slot[] = [];
  for (const weekday of WEEK) {
    const day = readDay(week[weekday]);
    if ('problem' in day) return undefined;
    slots.push(...day.value.map((range) => ({ weekday, ...range })));
  }
  return slots;
}

export function onAllWeekdays(week: TypedWeek, ranges: TypedRange[]): TypedWeek {
  return { ...week, 1: ranges, 2: ranges, 3: ranges, 4: ranges, 5: ranges };
}
