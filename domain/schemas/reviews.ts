import { z } from 'zod';

import { LIMITS } from '../limits';
import { orBlank, publicText, timestamp } from './fields';

export const reviewInput = z.object({
  stars: z.int('no_stars').min(1).max(5),
  comment: orBlank(publicText(LIMITS.reviewComment)).optional(),
});
export type ReviewInput = z.output<typeof reviewInput>;

export const review = z.object({
  id: z.string(),
  stars: z.number(),
  comment: z.string().nullable(),
  authorName: z.string().nullable(),
  createdAt: timestamp,
});
export type Review = z.output<typeof review>;
