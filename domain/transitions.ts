/**
 * The request process as data: who may take each step, what becomes of the applications, and who
 * is told. The server enforces it under a row lock, and each reply lists the steps that are open.
 */
import type { AlertType } from './alerts';
import type { ErrorCode } from './errors';
import type { ApplicationStatus, Party, RequestStatus, Standing } from './standing';

/** `already_done` is no error: repeating the step succeeds and changes nothing. */
export type Obstacle = ErrorCode | 'already_done';

/** `applicants` are those whose application was still pending, but for the one a step is about. */
export type Audience = 'owner' | 'assignee' | 'applicants';

export interface Transition {
  by: Party[];
  from: RequestStatus[];
  /** Left out, the status stays. */
  to?: RequestStatus;
  /** What any other party hears, if not `forbidden`. */
  otherParties?: ErrorCode;
  /** The first of these that holds stops the step. */
  unless?: (standing: Standing) => Partial<Record<Obstacle, boolean>>;
  /** The status that it leaves on the one pending application that it is about. */
  application?: ApplicationStatus;
  otherApplications?: 'rejected';
  /** Nobody is told of their own step. */
  tells?: Partial<Record<Audience, AlertType>>;
}

const nonePending: Transition['unless'] = ({ hasPendingApplication }) => ({
  application_status: !hasPendingApplication,
});

const ROWS = {
  edit: { by: ['owner'], from: ['open'], tells: { applicants: 'request_updated' } },
  accept: {
    by: ['owner'],
    from: ['open'],
    to: 'assigned',
    unless: nonePending,
    application: 'accepted',
    otherApplications: 'rejected',
    tells: { assignee: 'application_accepted', applicants: 'application_rejected' },
  },
  complete: { by: ['owner'], from: ['assigned'], to: 'completed' },
  cancel: {
    by: ['owner', 'system'],
    from: ['open', 'assigned'],
    to: 'cancelled',
    otherApplications: 'rejected',
    tells: {
      owner: 'request_cancelled',
      assignee: 'request_cancelled',
      applicants: 'request_cancelled',
    },
  },
  review: {
    by: ['owner'],
    from: ['completed'],
    unless: ({ hasAssignee, reviewed }) => ({
      installer_gone: !hasAssignee,
      already_reviewed: reviewed,
    }),
    tells: { assignee: 'review_received' },
  },

  apply: {
    by: ['candidate'],
    from: ['open'],
    otherParties: 'already_applied',
    unless: ({ fits, isListed }) => ({ installer_inactive: !isListed, does_not_fit: !fits }),
    tells: { owner: 'new_application' },
  },
  decline: {
    by: ['candidate'],
    from: ['open'],
    otherParties: 'already_applied',
    unless: ({ declined }) => ({ already_done: declined }),
  },
  undo_decline: {
    by: ['candidate'],
    from: ['open'],
    otherParties: 'already_applied',
    unless: ({ declined }) => ({ already_done: !declined }),
  },
  revise: {
    by: ['applicant'],
    from: ['open'],
    unless: nonePending,
    application: 'pending',
    tells: { owner: 'application_updated' },
  },
  withdraw: {
    by: ['applicant', 'system'],
    from: ['open'],
    unless: nonePending,
    application: 'withdrawn',
  },
  // The status stays, so that backing out cannot dodge a review.
  back_out: {
    by: ['assignee'],
    from: ['assigned'],
    unless: ({ backedOut }) => ({ already_done: backedOut }),
    tells: { owner: 'installer_backed_out' },
  },

  expire: {
    by: ['system'],
    // It reads as expired from the moment its window ends. This step stores that.
    from: ['expired'],
    to: 'expired',
    otherApplications: 'rejected',
    tells: { owner: 'request_expired', applicants: 'application_rejected' },
  },
  reject: { by: ['system'], from: ['open'], unless: nonePending, application: 'rejected' },
  break_silence: {
    by: ['system'],
    from: ['open'],
    unless: ({ hasPendingApplication }) => ({ already_done: hasPendingApplication }),
    tells: { owner: 'no_offers_yet' },
  },
  ask_outcome: {
    by: ['system'],
    from: ['assigned'],
    unless: ({ backedOut }) => ({ already_done: backedOut }),
    tells: { owner: 'window_ended' },
  },
} satisfies Record<string, Transition>;

export type RequestAction = keyof typeof ROWS;
export const TRANSITIONS: Record<RequestAction, Transition> = ROWS;
export const REQUEST_ACTIONS = Object.keys(ROWS) as RequestAction[];

export function obstacleTo(action: RequestAction, standing: Standing): Obstacle | undefined {
  const { by, from, otherParties = 'forbidden', unless } = TRANSITIONS[action];
  if (!standing.party) return 'not_found';
  if (!from.includes(standing.status)) return 'request_status';
  if (!by.includes(standing.party)) return otherParties;
  const obstacles = unless?.(standing) ?? {};
  return (Object.keys(obstacles) as Obstacle[]).find((obstacle) => obstacles[obstacle]);
}

export function openActions(standing: Standing): RequestAction[] {
  return REQUEST_ACTIONS.filter((action) => !obstacleTo(action, standing));
}

/** Beside the owner, who gets the address, the pin and whom to call, and in which statuses. */
const SEES_CONTACT: Partial<Record<Party, RequestStatus[]>> = {
  assignee: ['assigned', 'completed'],
};

export function seesContact({ party, status, backedOut }: Standing): boolean {
  return party !== null && !backedOut && (SEES_CONTACT[party]?.includes(status) ?? false);
}
