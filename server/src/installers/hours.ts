/** The weekly hours of `installers i`, against the clock in Bucharest. */
import { MINUTES_PER_DAY } from '@racord/domain/schedule';
import { wallClock, ZONE } from '@racord/domain/time';
import sql, { raw, type Sql } from 'sql-template-tag';

import { isListed, opaque } from './conditions';

/** The minute at which the index `installers_near_at_night` ends. */
const DAWN = 300;

const IN_BUCHAREST = raw(`AT TIME ZONE '${ZONE}'`);

/**
 * An index tests the day's span, and the hours decide. The planner is shown the minute only in a
 * query that is planned afresh anyway, since it would never settle on one plan for noon and night.
 */
export function isOnDuty(now: Date, { replan = false } = {}): Sql {
  const { weekday, minute } = wallClock(now);
  const span = raw({ 0: 'i.sunday_span', 6: 'i.saturday_span' }[weekday] ?? 'i.weekday_span');
  const moment = replan ? sql`${minute}::int` : sql`(SELECT ${minute}::int)`;
  const mayWork =
    minute < DAWN ? sql`${span} && ${raw(`'[0,${DAWN})'`)}` : sql`${span} @> ${moment}`;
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
