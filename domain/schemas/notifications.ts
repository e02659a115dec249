import { z } from 'zod';

import { LIMITS } from '../limits';
import { pageOf, pageQuery } from './envelopes';
import { category, id, timestamp } from './fields';

export const ALERT_TYPES = [
  'new_request_nearby',
  'new_application',
  'application_accepted',
  'application_rejected',
  'request_cancelled',
  'request_updated',
  'request_expired',
  'review_received',
] as const;
export type AlertType = (typeof ALERT_TYPES)[number];

/** A notification, with what its request says today. */
const alert = z.object({
  id: z.string(),
  userId: z.string(),
  type: z.enum(ALERT_TYPES),
  targetId: z.string(),
  read: z.boolean(),
  createdAt: timestamp,
  category,
  title: z.string(),
  city: z.string(),
  distanceKm: z.number().nullable(),
  windowStart: timestamp,
  windowEnd: timestamp,
});
export type Alert = z.output<typeof alert>;

/** `unseen` keeps the alerts that no phone has shown and nobody has read. */
export const alertsQuery = pageQuery.extend({ unseen: z.stringbool().default(false) });
export type AlertsQuery = z.output<typeof alertsQuery>;

export const alertPage = pageOf(alert).extend({ unreadCount: z.number() });
export type AlertPage = z.output<typeof alertPage>;

export const deliveredInput = z.object({ ids: z.array(id).max(LIMITS.page.max) });

/** Each field narrows which alerts are marked; with neither, all are. */
export const readInput = deliveredInput.extend({ requestId: id }).partial().nullish();
export type ReadInput = NonNullable<z.output<typeof readInput>>;
