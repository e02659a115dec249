/** The weekly hours of `installers i`, against the clock in Bucharest. */
import { MINUTES_PER_DAY } from '@racord/domain/schedule';
import { wallClock, ZONE } from '@racord/domain/time';
import sql, { raw, type Sql } from 'sql-template-tag';

import { isListed, opaque } from './conditions';

/** The small hours, which `installers_near_at_night` holds, and the heart of the working day. */
const STEADY_HOURS = [
  { startMin: 0, endMin: 300 },
  { startMin: 540, endMin: 960 },
];

const IN_BUCHAREST = raw(`AT TIME ZONE '${ZONE}'`);

/**
 * An index tests the day's span, and the hours decide. Steady hours are spelled out, so that a
 * prepared plan knows how many work then. Otherwise the planner is shown the minute only in a query
 * that is planned afresh anyway, since it would never settle on one plan for all minutes.
 */
export function isOnDuty(now: Date, { replan = false } = {}): Sql {
  const { weekday, minute } = wallClock(now);
  const span = raw({ 0: 'i.sunday_span', 6: 'i.saturday_span' }[weekday] ?? 'i.weekday_span');
  const steady = STEADY_HOURS.find(({ startMin, endMin }) => startMin <= minute && minute < endMin);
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
  const { weekday, minute } = wallClock(now);
  const midnight = weekday * MINUTES_PER_DAY;
  const nextFreeMinute = sql`lower(${`{[${midnight + minute},)}`}::int4multirange - i.hours)`;
  const hoursEnd = sql`((SELECT date_trunc('day', ${now}::timestamptz ${IN_BUCHAREST}))
    + least(${nextFreeMinute} - ${midnight}, ${2 * MINUTES_PER_DAY}) * interval '1 minute') ${IN_BUCHAREST}`;
  const nextPeriodStart = sql`lower(i.inactive * (SELECT tstzmultirange(tstzrange(${now}, NULL))))`;
  return sql`
    CASE WHEN i.hours @> ${midnight + minute}::int AND ${isListed(now)}
    THEN least(${hoursEnd}, ${nextPeriodStart}, i.lapses_at) END`;
}
