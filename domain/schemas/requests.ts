import { z } from 'zod';

import { LIMITS } from '../limits';
import { CANCEL_REASONS, CLIENT_CANCEL_REASONS, REQUEST_STATUSES } from '../standing';
import { REQUEST_ACTIONS } from '../transitions';
import { type TimeWindow, windowProblem } from '../window';
import { application, APPLICATION_GROUPS } from './applications';
import { pageQuery } from './envelopes';
import {
  anyPhone,
  category,
  flag,
  id,
  instant,
  orBlank,
  publicText,
  requiredPublicText,
  requiredText,
  timestamp,
} from './fields';
import { installerCard } from './installers';
import { type Pin, pinFields, point, pointQuery, settlePin } from './location';
import { photo } from './photos';

const status = z.enum(REQUEST_STATUSES);
const windowFields = { windowStart: instant, windowEnd: instant };

function checkWindow<Input extends TimeWindow>(input: Input, context: z.RefinementCtx): Input {
  flag(context, 'windowEnd', windowProblem(input));
  return input;
}

export const requestFields = z.object({
  category,
  title: requiredPublicText(LIMITS.title),
  description: requiredPublicText(LIMITS.description),
  address: publicText(LIMITS.address).default(''),
  ...pinFields,
  locality: orBlank(publicText(LIMITS.name)).default(null),
  ...windowFields,
  urgent: z.boolean().default(false),
  contactName: orBlank(publicText(LIMITS.name)).default(null),
  contactPhone: orBlank(anyPhone).default(null),
  photoIds: z
    .array(id)
    .max(LIMITS.photosPerRequest, 'too_many_photos')
    .overwrite((ids) => [...new Set(ids)])
    .default([]),
});

const settleRequest = <Input extends Pin & TimeWindow>(
  input: Input,
  context: z.RefinementCtx,
): Input => settlePin(checkWindow(input, context), context);

export const requestInput = requestFields.transform(settleRequest);
export type RequestInput = z.output<typeof requestInput>;

export const postInput = requestFields.extend({ repostOf: id.nullish() }).transform(settleRequest);
export type PostInput = z.output<typeof postInput>;

const idempotencyKey = requiredText(200).optional();
export const postHeaders = z.looseObject({ 'idempotency-key': idempotencyKey });

export const cancelInput = z.object({ reason: z.enum(CLIENT_CANCEL_REASONS).nullish() });
export type CancelInput = z.output<typeof cancelInput>;

export const reachQuery = pointQuery
  .extend({ category, ...windowFields, repostOf: id.optional() })
  .transform(checkWindow);
export type ReachQuery = z.output<typeof reachQuery>;

export const reach = z.object({ count: z.number(), nearestKm: z.number().nullable() });
export type Reach = z.output<typeof reach>;

export const ownRequestsQuery = pageQuery.extend({
  status: z.union([status, z.array(status)]).default([...REQUEST_STATUSES]),
  /** Keeps the request that was posted with this `Idempotency-Key`, if one was. */
  idempotencyKey,
});
export type OwnRequestsQuery = z.output<typeof ownRequestsQuery>;

export const sentApplicationsQuery = pageQuery.extend({
  group: z.enum(APPLICATION_GROUPS).optional(),
});
export type SentApplicationsQuery = z.output<typeof sentApplicationsQuery>;

/** What everyone gets who may see a request. An erased one has an empty title. */
const requestSummary = z.object({
  id: z.string(),
  category,
  title: z.string(),
  description: z.string(),
  countyCode: z.string(),
  city: z.string(),
  locality: z.string().nullable(),
  windowStart: timestamp,
  windowEnd: timestamp,
  urgent: z.boolean(),
  status,
  cancelReason: z.enum(CANCEL_REASONS).nullable(),
  backedOut: z.boolean(),
  createdAt: timestamp,
  photos: z.array(photo.extend({ order: z.number() })),
  /** What this caller may do to it now. */
  actions: z.array(z.enum(REQUEST_ACTIONS)),
});
export type RequestSummary = z.output<typeof requestSummary>;

const contactDetails = z.object({
  address: z.string(),
  lat: z.number(),
  lng: z.number(),
  contactName: z.string().nullable(),
  contactPhone: z.string().nullable(),
});
export type ContactDetails = z.output<typeof contactDetails>;

const receivedApplication = application.extend({ installer: installerCard });
export type ReceivedApplication = z.output<typeof receivedApplication>;

export const clientRequest = requestSummary.extend({
  view: z.literal('owner'),
  ...contactDetails.shape,
  /** Null on a completed request once its installer has deleted their account. */
  assignedInstallerId: z.string().nullable(),
  reviewed: z.boolean(),
  notifiedCount: z.number(),
  /** These two count among those who were alerted. */
  openedCount: z.number(),
  declinedCount: z.number(),
  /** Those who let the client down on the request that this one repeats. */
  leftOutInstallerIds: z.array(z.string()),
  applications: z.array(receivedApplication),
});
export type ClientRequest = z.output<typeof clientRequest>;

/** An installer's view, with no room for contact details. `area` is null once the client is deleted. */
export const areaRequest = requestSummary.extend({
  view: z.literal('area'),
  area: point.nullable(),
  distanceKm: z.number().nullable(),
  /** How many applications are pending. */
  applicationCount: z.number(),
  opened: z.boolean(),
  declined: z.boolean(),
  myApplication: application.nullable(),
  /** What this installer sent to the request that this one repeats. */
  earlierApplication: application.pick({ message: true, priceEstimateRon: true }).nullable(),
});
export type AreaRequest = z.output<typeof areaRequest>;

export const contactRequest = areaRequest.extend({
  view: z.literal('contact'),
  ...contactDetails.shape,
  clientName: z.string(),
  clientPhone: z.string().nullable(),
});
export type ContactRequest = z.output<typeof contactRequest>;

export const installerRequest = z.discriminatedUnion('view', [areaRequest, contactRequest]);
export type InstallerRequest = z.output<typeof installerRequest>;

export const anyRequest = z.discriminatedUnion('view', [
  clientRequest,
  areaRequest,
  contactRequest,
]);

export const sentApplication = application.extend({ request: installerRequest });
export type SentApplication = z.output<typeof sentApplication>;
