/** The time window in which a client wants the work done. */
import type { DateTime } from 'luxon';

import type { FieldCode } from './errors';
import { LIMITS } from './limits';
import { inBucharest, toInstant } from './time';

export interface TimeWindow {
  windowStart: string;
  windowEnd: string;
}

export const WINDOW_PRESETS = ['asap', 'tomorrow', 'thisWeek', 'flexible'] as const;
export type WindowPreset = (typeof WINDOW_PRESETS)[number];

const DAY_MS = 86_400_000;
const WORKDAY = { start: { hour: 8 }, end: { hour: 20 } };

const latestEnd = (start: DateTime): DateTime => start.plus({ days: LIMITS.windowDays });

/** What is wrong with the window's end, if anything. Without `now`, a past window passes. */
export function windowProblem(window: TimeWindow, now?: Date): FieldCode | undefined {
  const start = Date.parse(window.windowStart);
  const end = Date.parse(window.windowEnd);
  if (end <= start) return 'ends_before_start';
  if (now && end <= now.getTime()) return 'ends_in_past';
  // Time zones are slow to consult, and matter only on the last day.
  if (end - start < (LIMITS.windowDays - 1) * DAY_MS) return undefined;
  return end > latestEnd(inBucharest(window.windowStart)).toMillis()
    ? 'window_too_long'
    : undefined;
}

const tomorrowAt = (now: DateTime, time: { hour: number }): DateTime =>
  now.plus({ days: 1 }).set({ ...time, minute: 0 });

const PRESET_SPANS: Record<WindowPreset, (now: DateTime) => [start: DateTime, end: DateTime]> = {
  asap: (now) => [now, now.plus({ days: 1 })],
  tomorrow: (now) => [tomorrowAt(now, WORKDAY.start), tomorrowAt(now, WORKDAY.end)],
  // Counted from tomorrow, so that on a Sunday "this week" is the week ahead.
  thisWeek: (now) => [now, tomorrowAt(now, WORKDAY.end).set({ weekday: 7 })],
  flexible: (now) => [now, latestEnd(now)],
};

export function presetWindow(preset: WindowPreset, now: Date): TimeWindow {
  const [start, end] = PRESET_SPANS[preset](inBucharest(now).startOf('minute'));
  return { windowStart: toInstant(start), windowEnd: toInstant(end) };
}

/** These name no day, so they count from the moment of posting. The others stay as they were chosen. */
export const countsFromPosting = (preset: WindowPreset): boolean =>
  preset === 'asap' || preset === 'flexible';

/** A window of the same length from another start. */
export function shiftWindow(window: TimeWindow, windowStart: string): TimeWindow {
  const start = inBucharest(windowStart);
  // Whole days are counted as days, so that a change of the clocks does not move the end's hour.
  const length = inBucharest(window.windowEnd).diff(inBucharest(window.windowStart), [
    'days',
    'minutes',
  ]);
  return { windowStart, windowEnd: toInstant(start.plus(length)) };
}
