import { z } from 'zod';

import { dayProblem, MINUTES_PER_DAY, WEEK } from '../schedule';
import { flag, instant, timestamp } from './fields';

const minute = z.int().min(0).max(MINUTES_PER_DAY);

export const slot = z.object({ weekday: z.int().min(0).max(6), startMin: minute, endMin: minute });
export type Slot = z.output<typeof slot>;

export const schedule = z.object({ slots: z.array(slot) }).superRefine(({ slots }, context) => {
  const problems = WEEK.map((day) => dayProblem(slots.filter(({ weekday }) => weekday === day)));
  flag(context, 'slots', problems.find(Boolean));
});

export const inactiveInput = z.object({
  inactiveUntil: instant.nullable(),
  inactiveFrom: instant.nullable().default(null),
});

export const inactivePeriod = z.object({
  inactiveFrom: timestamp.nullable(),
  inactiveUntil: timestamp.nullable(),
});
