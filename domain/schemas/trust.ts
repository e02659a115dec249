/** Reports, blocks, and what people are told of the operator's decisions. */
import { z } from 'zod';

import { LIMITS } from '../limits';
import { id, text, timestamp } from './fields';

export const subject = z.enum(['request', 'application', 'installer', 'review']);
export type Subject = z.output<typeof subject>;

/** The rules of the terms. A reporter names one, and so does a removal or a suspension. */
export const ground = z.enum(
  ['spam', 'fraud', 'abuse', 'illegal', 'personal_data', 'other'],
  'no_reason',
);
export type Ground = z.output<typeof ground>;

/** Something that a person wrote. */
export const target = z.object({ subject, id });
export type Target = z.output<typeof target>;

export const reportForm = z.object({
  reason: ground,
  details: text(LIMITS.reportDetails).nullish(),
});
export const reportInput = target.extend(reportForm.shape);
export type ReportInput = z.output<typeof reportInput>;

export const report = z.object({ id: z.string(), createdAt: timestamp });
export type Report = z.output<typeof report>;

/** Blocking from an application lists its installer, whose name the client knows. */
export const block = z.object({
  id: z.string(),
  subject: subject.exclude(['application']),
  label: z.string(),
  createdAt: timestamp,
});
export type Block = z.output<typeof block>;

/** The assigned requests between the caller and someone whom they are about to block. */
export const sharedRequests = z.object({
  items: z.array(z.object({ id: z.string(), title: z.string() })),
});
export type SharedRequests = z.output<typeof sharedRequests>;

export const blockInput = target.extend({
  /** A client cancels those assigned requests, and an installer backs out of them. */
  endAssigned: z.boolean().default(false),
});
export type BlockInput = z.output<typeof blockInput>;

const decisionAction = z.enum([
  'dismiss',
  'resolve',
  'remove_request',
  'remove_application',
  'remove_review',
  'remove_photo',
  'suspend',
  'lift_suspension',
  'export',
  'erase',
]);
export type DecisionAction = z.output<typeof decisionAction>;

export const notice = z.object({
  id: z.string(),
  audience: z.enum(['author', 'reporter']),
  action: decisionAction,
  label: z.string(),
  ground: ground.nullable(),
  /** Null for a reporter if it was written for the author. */
  reason: z.string().nullable(),
  read: z.boolean(),
  createdAt: timestamp,
});
export type Notice = z.output<typeof notice>;

export const readNoticesInput = z.object({ ids: z.array(id).max(100) });

export const suspension = z.object({ ground, reason: z.string(), createdAt: timestamp });
export type Suspension = z.output<typeof suspension>;
