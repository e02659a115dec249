/** The time window in which a client wants the work done. */
import type { FieldCode } from './errors';
import { LIMITS } from './limits';
import { inBucharest, toInstant } from './time';

export interface TimeWindow {
  windowStart: string;
  windowEnd: string;
}

export const WINDOW_PRESETS = ['asap', 'tomorrow', 'thisWeek'] as const;
export type WindowPreset = (typeof WINDOW_PRESETS)[number];

const DAY_MS = 86_400_000;
const WORKDAY = { start: { hour: 8 }, end: { hour: 20 } };

/** What is wrong with the window's end, if anything. Without `now`, a past window passes. */
export function windowProblem(window: TimeWindow, now?: Date): FieldCode | undefined {
  const start = Date.parse(window.windowStart);
  const end = Date.parse(window.windowEnd);
  if (end <= start) return 'ends_before_start';
  if (now && end <= now.getTime()) return 'ends_in_past';
  // Time zones are slow to consult, and matter only on the last day.
  if (end - start < (LIMITS.windowDays - 1) * DAY_MS) return undefined;
  const latest = inBucharest(window.windowStart).plus({ days: LIMITS.windowDays });
  return end > latest.toMillis() ? 'window_too_long' : undefined;
}

export function presetWindow(preset: WindowPreset, now: Date): TimeWindow {
  const thisMinute = inBucharest(now).startOf('minute');
  const tomorrow = thisMinute.plus({ days: 1 }).startOf('day');
  // Counted from tomorrow, so that on a Sunday "this week" is the week ahead.
  const sunday = tomorrow.set({ weekday: 7 });
  const { start, end } = {
    asap: { start: thisMinute, end: thisMinute.plus({ days: 1 }) },
    tomorrow: { start: tomorrow.set(WORKDAY.start), end: tomorrow.set(WORKDAY.end) },
    thisWeek: { start: thisMinute, end: sunday.set(WORKDAY.end) },
  }[preset];
  return { windowStart: toInstant(start), windowEnd: toInstant(end) };
}
