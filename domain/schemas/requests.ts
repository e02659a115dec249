import { z } from 'zod';

import { LIMITS } from '../limits';
import { REQUEST_STATUSES } from '../transitions';
import { type TimeWindow, windowProblem } from '../window';
import { application } from './applications';
import { pageQuery } from './envelopes';
import { category, flag, id, instant, requiredText, text, timestamp } from './fields';
import { installerCard } from './installers';
import { pinFields, point, pointQuery, settlePin } from './location';
import { photo } from './photos';

const status = z.enum(REQUEST_STATUSES);
const windowFields = { windowStart: instant, windowEnd: instant };

function checkWindow<Input extends TimeWindow>(input: Input, context: z.RefinementCtx): Input {
  flag(context, 'windowEnd', windowProblem(input));
  return input;
}

export const requestFields = z.object({
  category,
  title: requiredText(LIMITS.title),
  description: requiredText(LIMITS.description),
  address: text(LIMITS.address).default(''),
  ...pinFields,
  ...windowFields,
  photoIds: z
    .array(id)
    .max(LIMITS.photosPerRequest, 'too_many_photos')
    .overwrite((ids) => [...new Set(ids)])
    .default([]),
});

export const requestInput = requestFields.transform((input, context) =>
  settlePin(checkWindow(input, context), context),
);
export type RequestInput = z.output<typeof requestInput>;

export const postHeaders = z.looseObject({ 'idempotency-key': requiredText(200).optional() });

export const reachQuery = pointQuery.extend({ category, ...windowFields }).transform(checkWindow);
export type ReachQuery = z.output<typeof reachQuery>;

export const reach = z.object({ count: z.number(), nearestKm: z.number().nullable() });
export type Reach = z.output<typeof reach>;

export const ownRequestsQuery = pageQuery.extend({
  status: z.union([status, z.array(status)]).default([...REQUEST_STATUSES]),
});
export type OwnRequestsQuery = z.output<typeof ownRequestsQuery>;

const requestSummary = z.object({
  id: z.string(),
  category,
  title: z.string(),
  description: z.string(),
  countyCode: z.string(),
  city: z.string(),
  windowStart: timestamp,
  windowEnd: timestamp,
  status,
  createdAt: timestamp,
  photos: z.array(photo.extend({ order: z.number() })),
});
export type RequestSummary = z.output<typeof requestSummary>;

const receivedApplication = application.extend({ installer: installerCard });
export type ReceivedApplication = z.output<typeof receivedApplication>;

export const clientRequest = requestSummary.extend({
  address: z.string(),
  lat: z.number(),
  lng: z.number(),
  assignedInstallerId: z.string().nullable(),
  reviewed: z.boolean(),
  notifiedCount: z.number(),
  openedCount: z.number(),
  applications: z.array(receivedApplication),
});
export type ClientRequest = z.output<typeof clientRequest>;

/** The optional fields are for the accepted installer. `area` is null once the client is deleted. */
export const installerRequest = requestSummary.extend({
  area: point.nullable(),
  distanceKm: z.number().nullable(),
  myApplication: application.nullable(),
  address: z.string().optional(),
  lat: z.number().optional(),
  lng: z.number().optional(),
  clientName: z.string().optional(),
  clientPhone: z.string().nullish(),
});
export type InstallerRequest = z.output<typeof installerRequest>;

export const sentApplication = application.extend({ request: installerRequest });
export type SentApplication = z.output<typeof sentApplication>;
