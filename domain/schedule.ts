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
