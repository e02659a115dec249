/** An installer's weekly hours. A range includes its start and not its end. */
import type { FieldCode, Reading } from './errors';
import { LIMITS } from './limits';

export interface MinuteRange {
  startMin: number;
  endMin: number;
}

export const MINUTES_PER_DAY = 1440;

/** Weekday numbers as screens list them: Monday first, Sunday (0) last. */
export const WEEK = [1, 2, 3, 4, 5, 6, 0] as const;
export type Weekday = (typeof WEEK)[number];

export function dayProblem(ranges: MinuteRange[]): FieldCode | undefined {
  if (ranges.length > LIMITS.rangesPerDay) return 'too_many_ranges';
  if (ranges.some((range) => range.endMin <= range.startMin)) return 'ends_before_start';
  const [first, second] = ranges;
  const overlap =
    first && second && first.startMin < second.endMin && second.startMin < first.endMin;
  return overlap ? 'ranges_overlap' : undefined;
}

/** Each day's ranges as people think of them: one that does not end later than it starts runs past midnight. */
export type Week<Range = MinuteRange> = Record<Weekday, Range[]>;

type DayRange = MinuteRange & { weekday: number };

export function weekOf<Range>(rangesOn: (day: Weekday) => Range[]): Week<Range> {
  return Object.fromEntries(WEEK.map((day) => [day, rangesOn(day)])) as Week<Range>;
}

const dayAfter = (day: number): Weekday => ((day + 1) % 7) as Weekday;

export const isOvernight = ({ startMin, endMin }: MinuteRange): boolean => endMin <= startMin;

/** The ranges as they are stored, each within one day. */
export function splitAtMidnight(week: Partial<Week>): DayRange[] {
  return WEEK.flatMap((weekday) =>
    (week[weekday] ?? []).flatMap((range) =>
      isOvernight(range)
        ? [
            { weekday, startMin: range.startMin, endMin: MINUTES_PER_DAY },
            { weekday: dayAfter(weekday), startMin: 0, endMin: range.endMin },
          ].filter(({ startMin, endMin }) => startMin < endMin)
        : { weekday, ...range },
    ),
  );
}

/** Joins an evening to the next morning, if together they last a day at most. */
export function joinAtMidnight(slots: DayRange[]): Week {
  const morningAfter = (evening: DayRange): DayRange | undefined =>
    slots.find(
      ({ weekday, startMin, endMin }) =>
        evening.endMin === MINUTES_PER_DAY &&
        weekday === dayAfter(evening.weekday) &&
        startMin === 0 &&
        endMin <= evening.startMin,
    );
  const mornings = slots.map(morningAfter);
  return weekOf((day) =>
    slots
      .filter((slot) => slot.weekday === day && !mornings.includes(slot))
      .map((slot) => ({ startMin: slot.startMin, endMin: (morningAfter(slot) ?? slot).endMin })),
  );
}

/** What is wrong with a day's own hours, or else with what its night adds to the next day. */
export function problemOn(day: Weekday, week: Week): FieldCode | undefined {
  const problemOf = (judged: Weekday, days: Partial<Week>): FieldCode | undefined =>
    dayProblem(splitAtMidnight(days).filter(({ weekday }) => weekday === judged));
  const next = dayAfter(day);
  const own = problemOf(day, { [day]: week[day] });
  if (own ?? problemOf(next, { [next]: week[next] })) return own;
  const added = problemOf(next, week);
  return added && (added === 'too_many_ranges' ? 'night_adds_range' : 'night_overlaps');
}

export function formatMinute(minute: number): string {
  const pad = (part: number): string => String(part).padStart(2, '0');
  return `${pad(Math.floor(minute / 60))}:${pad(minute % 60)}`;
}

/** Reads "8", "830", "8.30" or "08:30" as a minute of the day, up to 24:00. */
export function readMinute(typed: string): Reading<number> {
  const match = /^(\d{1,2}?)(?:[:., ]?([0-5]\d))?$/.exec(typed.trim());
  const value = match ? Number(match[1]) * 60 + Number(match[2] ?? 0) : Infinity;
  return value <= MINUTES_PER_DAY ? { value } : { problem: 'invalid_time' };
}
