import { z } from 'zod';

import { LIMITS } from '../limits';
import { readPrice } from '../price';
import { APPLICATION_STATUSES } from '../standing';
import { id, orBlank, publicText, readWith, requiredPublicText, timestamp } from './fields';

const price = z.number().max(LIMITS.priceRon, 'price_too_high').int('fractional_price').min(0);

export const applicationInput = z.object({
  message: requiredPublicText(LIMITS.applicationMessage),
  priceEstimateRon: price.nullish(),
});
export type ApplicationInput = z.output<typeof applicationInput>;

/** The same input with the price as people type it. */
export const typedApplication = applicationInput.extend({
  priceEstimateRon: orBlank(readWith(readPrice).pipe(price)).optional(),
});

export const acceptInput = z.object({
  applicationId: id,
  /** The revision that the client has seen. */
  revision: z.int().optional(),
  /** Fills in a missing address. */
  address: publicText(LIMITS.address).optional(),
});
export type AcceptInput = z.output<typeof acceptInput>;

export const APPLICATION_GROUPS = ['to_do', 'waiting', 'closed'] as const;
export type ApplicationGroup = (typeof APPLICATION_GROUPS)[number];

export const application = z.object({
  id: z.string(),
  requestId: z.string(),
  installerId: z.string(),
  message: z.string(),
  priceEstimateRon: z.number().nullable(),
  status: z.enum(APPLICATION_STATUSES),
  /** Rises with each correction. */
  revision: z.number(),
  createdAt: timestamp,
});
export type Application = z.output<typeof application>;
