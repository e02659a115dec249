/** The terms in which the request process and the alert types are written. */

export const REQUEST_STATUSES = ['open', 'assigned', 'completed', 'cancelled', 'expired'] as const;
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

export const APPLICATION_STATUSES = ['pending', 'accepted', 'rejected', 'withdrawn'] as const;
export type ApplicationStatus = (typeof APPLICATION_STATUSES)[number];

export const CLIENT_CANCEL_REASONS = [
  'changed_mind',
  'found_elsewhere',
  'no_show',
  'backed_out',
] as const;
/** `removed` is the operator's doing: they removed the request, or suspended one of its two sides. */
export const CANCEL_REASONS = [...CLIENT_CANCEL_REASONS, 'account_deleted', 'removed'] as const;
export type CancelReason = (typeof CANCEL_REASONS)[number];

/**
 * A candidate is an installer who was alerted or fits the open request, and has not applied.
 * `system` is the clock, the operator, a block, or the deletion of an account.
 */
export type Party = 'owner' | 'candidate' | 'applicant' | 'assignee' | 'system';

/** Where one person stands with one request. */
export interface Standing {
  /** Null for a stranger. */
  party: Party | null;
  status: RequestStatus;
  hasAssignee: boolean;
  backedOut: boolean;
  reviewed: boolean;
  /** For an installer, their own. For anyone else, anybody's. */
  hasPendingApplication: boolean;
  /** The installer fits the request. */
  fits: boolean;
  /** The installer is published and active. */
  isListed: boolean;
  declined: boolean;
}
