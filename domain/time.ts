/** Every date and hour that a person sees or picks is Bucharest time. */
import { DateTime } from 'luxon';

export const ZONE = 'Europe/Bucharest';

export function inBucharest(instant: Date | string): DateTime {
  return DateTime.fromJSDate(new Date(instant), { zone: ZONE });
}

export function toInstant(time: DateTime): string {
  return time.toJSDate().toISOString();
}

export const isMidnight = ({ hour, minute }: DateTime): boolean => hour === 0 && minute === 0;

/** The clock of the machine that this runs on shows another hour than Bucharest's. */
export const isInOtherZone = (now: Date): boolean =>
  inBucharest(now).offset !== -now.getTimezoneOffset();

/** The weekday (0 is Sunday) and minute of the day that a clock in Bucharest shows. */
export function wallClock(now: Date): { weekday: number; minute: number } {
  const { weekday, hour, minute } = inBucharest(now);
  return { weekday: weekday % 7, minute: hour * 60 + minute };
}
