import { fallsIn, periodOfDays, periodsProblem } from '@racord/domain/inactive-periods';
import { joinAtMidnight, problemOn, splitAtMidnight, WEEK, weekOf } from '@racord/domain/schedule';
import { schedule } from '@racord/domain/schemas/availability';
import { inBucharest } from '@racord/domain/time';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

const hours = (start, end) => ({ startMin: start * 60, endMin: end * 60 });
const weekWith = (days) => weekOf((day) => days[day] ?? []);

test.each([
  ['2027-08-15', '2027-08-14T21:00:00.000Z', '2027-08-15T20:59:59.999Z'],
  ['2027-03-28', '2027-03-27T22:00:00.000Z', '2027-03-28T20:59:59.999Z'],
  ['2027-10-31', '2027-10-30T21:00:00.000Z', '2027-10-31T21:59:59.999Z'],
])('the inactive day %s runs from %s to %s', (date, from, until) => {
  const day = inBucharest(`${date}T12:00:00Z`);
  expect(periodOfDays(day, day)).toEqual({ from, until });
});

test('a period may run to the same date next year and no further', () => {
  const anyTime = fc.date({
    min: new Date('2027-01-01'),
    max: new Date('2030-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(anyTime, (now) => {
      const problemUntil = (last) => periodsProblem([periodOfDays(undefined, last)], now);
      const nextYear = inBucharest(now).plus({ years: 1 });
      expect(problemUntil(nextYear)).toBeUndefined();
      const underWay = periodOfDays(inBucharest(now).minus({ months: 8 }), nextYear);
      expect(periodsProblem([underWay], now)).toBeUndefined();
      expect(problemUntil(nextYear.plus({ days: 1 }))).toBe('period_too_long');
    }),
  );
});

test.each([
  ['2027-08-14T10:00:00Z', '2027-08-14T21:00:00Z', false],
  ['2027-08-14T10:00:00Z', '2027-08-14T21:01:00Z', true],
  ['2027-08-01T10:00:00Z', '2027-08-30T10:00:00Z', true],
  ['2027-08-15T21:00:00Z', '2027-08-16T10:00:00Z', false],
])('a window from %s to %s falls on 15 August: %s', (windowStart, windowEnd, expected) => {
  const day = inBucharest('2027-08-15T12:00:00Z');
  expect(fallsIn({ windowStart, windowEnd }, periodOfDays(day, day), new Date('2027-08-10'))).toBe(
    expected,
  );
});

test('a night is stored as an evening and a morning, and shown as one range again', () => {
  const week = weekWith({ 1: [hours(22, 6)], 6: [hours(8, 8)] });
  expect(splitAtMidnight(week)).toEqual([
    { weekday: 1, ...hours(22, 24) },
    { weekday: 2, ...hours(0, 6) },
    { weekday: 6, ...hours(8, 24) },
    { weekday: 0, ...hours(0, 8) },
  ]);
  expect(joinAtMidnight(splitAtMidnight(week))).toEqual(week);
});

test.each([
  [[hours(6, 12)], undefined, undefined],
  [[hours(5, 12)], 'night_overlaps', undefined],
  [[hours(8, 12), hours(13, 17)], 'night_adds_range', undefined],
  [[hours(8, 14), hours(13, 17)], undefined, 'ranges_overlap'],
])(
  'after a Monday night, a Tuesday of %j gives %s on Monday and %s on Tuesday',
  (tuesday, ...problems) => {
    const week = weekWith({ 1: [hours(22, 6)], 2: tuesday });
    expect([problemOn(1, week), problemOn(2, week)]).toEqual(problems);
  },
);

test('the form finds a problem exactly when the server would, and display loses no hour', () => {
  const anyRange = fc
    .tuple(fc.integer({ min: 0, max: 24 }), fc.integer({ min: 1, max: 24 }))
    .map(([start, end]) => hours(start, end));
  const anyWeek = fc.array(fc.array(anyRange, { maxLength: 2 }), { maxLength: 7 }).map(weekWith);
  const verdicts = new Set();
  fc.assert(
    fc.property(anyWeek, (week) => {
      const slots = splitAtMidnight(week);
      const accepted = schedule.safeParse({ slots }).success;
      verdicts.add(accepted);
      expect(WEEK.every((day) => !problemOn(day, week))).toBe(accepted);
      if (accepted) expect(new Set(splitAtMidnight(joinAtMidnight(slots)))).toEqual(new Set(slots));
    }),
    { numRuns: 2000 },
  );
  expect(verdicts.size).toBe(2);
});
