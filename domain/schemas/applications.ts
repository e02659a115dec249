import { z } from 'zod';

import { LIMITS } from '../limits';
import { readPrice } from '../price';
import { id, orBlank, readWith, requiredText, timestamp } from './fields';

const price = z.number().max(LIMITS.priceRon, 'price_too_high').int('fractional_price').min(0);

export const applicationInput = z.object({
  message: requiredText(LIMITS.applicationMessage),
  priceEstimateRon: price.nullish(),
});
export type ApplicationInput = z.output<typeof applicationInput>;

/** The same input with the price as people type it. */
export const typedApplication = applicationInput.extend({
  priceEstimateRon: orBlank(readWith(readPrice).pipe(price)).optional(),
});

export const acceptInput = z.object({ applicationId: id });

export const application = z.object({
  id: z.string(),
  requestId: z.string(),
  installerId: z.string(),
  message: z.string(),
  priceEstimateRon: z.number().nullable(),
  status: z.enum(['pending', 'accepted', 'rejected', 'withdrawn']),
  createdAt: timestamp,
});
export type Application = z.output<typeof application>;
