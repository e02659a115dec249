import { z } from 'zod';

import { LIMITS } from '../limits';
import { dayProblem, MINUTES_PER_DAY, WEEK } from '../schedule';
import { flag, instant, timestamp } from './fields';

const minute = z.int().min(0).max(MINUTES_PER_DAY);

export const slot = z.object({ weekday: z.int().min(0).max(6), startMin: minute, endMin: minute });
export type Slot = z.output<typeof slot>;

export const schedule = z.object({ slots: z.array(slot) }).superRefine(({ slots }, context) => {
  const problems = WEEK.map((day) => dayProblem(slots.filter(({ weekday }) => weekday === day)));
  flag(context, 'slots', problems.find(Boolean));
});

const inactivePeriods = z.array(z.object({ from: timestamp.nullable(), until: timestamp }));

export const periodList = z.object({ periods: inactivePeriods });

/** Touching periods may be given one by one, but a list far past the limit is refused unread. */
export const periodListInput = z.object({
  periods: z
    .array(z.object({ from: instant.nullable().default(null), until: instant }))
    .max(LIMITS.inactivePeriods * 3, 'too_many_periods'),
});

export const nextPeriodInput = z.object({
  inactiveUntil: instant.nullable(),
  inactiveFrom: instant.nullable().default(null),
});

/** The present period, or else the next one. */
export const nextPeriod = z.object({
  inactiveFrom: timestamp.nullable(),
  inactiveUntil: timestamp.nullable(),
});
export type NextPeriod = z.output<typeof nextPeriod>;

export const installerState = nextPeriod.extend({
  /** Setup is done. Asking is a use of the app, so its owner never finds a profile lapsed. */
  isPublished: z.boolean(),
  isActive: z.boolean(),
  inactivePeriods,
});
export type InstallerState = z.output<typeof installerState>;
