/** The weekly hours of `installers i`, against the clock in Bucharest. */
import { type MinuteRange, MINUTES_PER_DAY } from '@racord/domain/schedule';
import { wallClock, ZONE } from '@racord/domain/time';
import sql, { raw, type Sql } from 'sql-template-tag';

import { isListed, opaque } from './conditions';

/** The hours that the index `installers_near_at_night` is for. */
const NIGHT = { startMin: 0, endMin: 300 };
const STEADY_HOURS = [NIGHT, { startMin: 480, endMin: 1020 }];

const IN_BUCHAREST = raw(`AT TIME ZONE '${ZONE}'`);

let lastReading = { minutes: NaN, clock: { weekday: 0, minute: 0 } };

/** Looking up the zone's offset is a twentieth of a search, so it is done once a minute. */
function clockAt(now: Date): ReturnType<typeof wallClock> {
  const minutes = Math.floor(now.getTime() / 60_000);
  if (minutes !== lastReading.minutes) lastReading = { minutes, clock: wallClock(now) };
  return lastReading.clock;
}

/** The part of the day that `now` is in, if about the same people are at work all through it. */
export function steadyHoursAt(now: Date): MinuteRange | undefined {
  const { minute } = clockAt(now);
  return STEADY_HOURS.find(({ startMin, endMin }) => startMin <= minute && minute < endMin);
}

export const isNight = (now: Date): boolean => clockAt(now).minute < NIGHT.endMin;

/**
 * An index tests the day's span, and the hours decide. Steady hours are spelled out, so that a
 * prepared plan knows how many work then. Otherwise the planner is shown the minute only in a query
 * that is planned afresh anyway, since it would never settle on one plan for all minutes.
 */
export function isOnDuty(now: Date, { replan = false } = {}): Sql {
  const { weekday, minute } = clockAt(now);
  const span = raw({ 0: 'i.sunday_span', 6: 'i.saturday_span' }[weekday] ?? 'i.weekday_span');
  const steady = steadyHoursAt(now);
  const mayWork = steady
    ? sql`${span} && ${raw(`'[${steady.startMin},${steady.endMin})'`)}`
    : sql`${span} @> ${replan ? sql`${minute}::int` : sql`(SELECT ${minute}::int)`}`;
  return sql`${mayWork} AND ${opaque(sql`i.hours @> ${weekday * MINUTES_PER_DAY + minute}::int`)}`;
}

/**
 * When "Available now" stops being true, or null if it is not true now. It looks no further than
 * the end of tomorrow, so that a public card never announces a holiday weeks ahead.
 */
export function availableUntil(now: Date): Sql {
  const { weekday, minute } = clockAt(now);
  const midnight = weekday * MINUTES_PER_DAY;
  const nextFreeMinute = sql`lower(${`{[${midnight + minute},)}`}::int4multirange - i.hours)`;
  const hoursEnd = sql`((SELECT date_trunc('day', ${now}::timestamptz ${IN_BUCHAREST}))
    + least(${nextFreeMinute} - ${midnight}, ${2 * MINUTES_PER_DAY}) * interval '1 minute') ${IN_BUCHAREST}`;
  const nextPeriodStart = sql`lower(i.inactive * (SELECT tstzmultirange(tstzrange(${now}, NULL))))`;
  return sql`
    CASE WHEN i.hours @> ${midnight + minute}::int AND ${isListed(now)}
    THEN least(${hoursEnd}, ${nextPeriodStart}, i.lapses_at) END`;
}
