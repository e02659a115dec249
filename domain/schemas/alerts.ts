import { z } from 'zod';

import { ALERT_TYPES } from '../alerts';
import { LIMITS } from '../limits';
import { CANCEL_REASONS, REQUEST_STATUSES } from '../standing';
import { pageOf, pageQuery } from './envelopes';
import { category, id, timestamp } from './fields';

/** An alert, with what its request says today. */
const alert = z.object({
  id: z.string(),
  userId: z.string(),
  type: z.enum(ALERT_TYPES),
  targetId: z.string(),
  read: z.boolean(),
  createdAt: timestamp,
  /** False once it has been overtaken, as when its request has closed. */
  isNews: z.boolean(),
  requestStatus: z.enum(REQUEST_STATUSES),
  cancelReason: z.enum(CANCEL_REASONS).nullable(),
  urgent: z.boolean(),
  category,
  title: z.string(),
  city: z.string(),
  locality: z.string().nullable(),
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
