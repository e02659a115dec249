/**
 * The one resolver: what a request shows and offers to the person who looks at it. The server's
 * `actions` say which steps are open, and this file says where each is put.
 */
import type { Application } from '@racord/domain/schemas/applications';
import type { CancelInput, ClientRequest, InstallerRequest } from '@racord/domain/schemas/requests';
import { APPLICATION_STATUSES, type RequestStatus } from '@racord/domain/standing';
import type { RequestAction } from '@racord/domain/transitions';

import type { AnyRequest } from '../api/requests';
import type { requestStates as words } from '../i18n/ro/request-states';
import { phoneToCall } from './contact';

export type BadgeName = keyof typeof words.status;
export type Heading = keyof typeof words.heading;
/** The server's actions that have a button, and `call`, `replace` and `repost`, which are the app's. */
export type Step = keyof typeof words.step;

interface Layout {
  badge: BadgeName;
  /** What has happened and what comes next. */
  heading?: Heading;
  /** Pinned under the screen, the main one first. */
  buttons?: Step[];
  /** Listed as rows. */
  more?: Step[];
}

export interface RequestState extends Layout {
  buttons: Step[];
  more: Step[];
  /** It takes applications. */
  isOpen: boolean;
  /** It is urgent, and this person can still do something about it. */
  isUrgent: boolean;
}

/** An open request expires with its window, also on a phone that has not heard so yet. */
export function statusAt(status: RequestStatus, windowEnd: string, now: Date): RequestStatus {
  return status === 'open' && new Date(windowEnd) <= now ? 'expired' : status;
}

export const isUnderWay = (status: RequestStatus): boolean =>
  status === 'open' || status === 'assigned';

function cancelledForClient({
  cancelReason,
  backedOut,
  title,
}: ClientRequest): Omit<Layout, 'badge'> {
  switch (cancelReason) {
    case 'no_show':
      return { heading: 'cancelledNoShow', buttons: ['replace'] };
    case 'backed_out':
      // This is also the reason when a client replaces an installer before the window has begun.
      return { heading: backedOut ? 'cancelledBackedOut' : 'cancelled', buttons: ['replace'] };
    case 'account_deleted':
      return { heading: 'cancelledInstallerLeft', buttons: ['replace'] };
    case 'removed':
      return { heading: title ? 'cancelledByOperator' : 'removed', buttons: ['repost'] };
    default:
      return { heading: 'cancelled', buttons: ['repost'] };
  }
}

function layoutForClient(request: ClientRequest, now: Date): Layout {
  switch (request.status) {
    case 'open':
      return { badge: 'open', more: ['edit', 'cancel'] };
    case 'assigned':
      if (request.backedOut)
        return {
          badge: 'backedOut',
          heading: 'installerBackedOut',
          buttons: ['replace'],
          more: ['complete', 'cancel'],
        };
      if (new Date(request.windowEnd) <= now)
        return {
          badge: 'awaitsOutcome',
          heading: 'windowEnded',
          buttons: ['complete', 'replace'],
          more: ['call', 'cancel'],
        };
      return {
        badge: 'assigned',
        heading: 'installerChosen',
        buttons: ['call'],
        more: ['complete', 'replace', 'cancel'],
      };
    case 'completed':
      if (request.assignedInstallerId === null)
        return { badge: 'completed', heading: 'completedInstallerLeft' };
      return request.actions.includes('review')
        ? { badge: 'awaitsReview', heading: 'awaitsReview', buttons: ['review'] }
        : { badge: 'completed', heading: 'reviewed' };
    case 'cancelled':
      return { badge: 'cancelled', ...cancelledForClient(request) };
    case 'expired':
      return { badge: 'expired', heading: 'expired', buttons: ['repost'] };
    default:
      return {
        badge: 'unknown',
        heading: 'unknown',
        more: ['edit', 'complete', 'review', 'cancel'],
      };
  }
}

function cancelledForInstaller({
  cancelReason,
  backedOut,
  myApplication,
  title,
}: InstallerRequest): Heading {
  const wasChosen = myApplication?.status === 'accepted';
  switch (cancelReason) {
    case 'changed_mind':
      return 'clientChangedMind';
    case 'found_elsewhere':
      return 'clientFoundElsewhere';
    // That another installer let the client down is nobody else's business.
    case 'no_show':
      return wasChosen ? 'youDidNotCome' : 'cancelled';
    case 'backed_out':
      return wasChosen && backedOut ? 'youBackedOut' : 'cancelled';
    case 'account_deleted':
      return wasChosen || !title ? 'clientLeft' : 'cancelled';
    case 'removed':
      return title ? 'cancelledByOperator' : 'removed';
    default:
      return 'cancelled';
  }
}

function layoutForInstaller(request: InstallerRequest): Layout {
  const own = request.myApplication?.status;
  switch (request.status) {
    case 'open':
      if (own === 'pending')
        return { badge: 'pending', heading: 'applied', buttons: ['revise', 'withdraw'] };
      if (own === 'withdrawn' || own === 'rejected') return { badge: own, heading: own };
      if (own) break;
      if (request.declined)
        return { badge: 'open', heading: 'declined', buttons: ['apply', 'undo_decline'] };
      return {
        badge: request.opened ? 'open' : 'new',
        heading: request.actions.includes('apply') ? undefined : 'cannotApply',
        buttons: ['apply', 'decline'],
      };
    case 'assigned':
    case 'completed':
      if (own !== 'accepted')
        return {
          badge: own === 'rejected' || own === 'withdrawn' ? own : 'taken',
          heading: 'taken',
        };
      if (request.status === 'completed') return { badge: 'completed', heading: 'completed' };
      if (request.backedOut) return { badge: 'backedOut', heading: 'youBackedOut' };
      return { badge: 'accepted', heading: 'yours', buttons: ['call'], more: ['back_out'] };
    case 'cancelled':
      return { badge: 'cancelled', heading: cancelledForInstaller(request) };
    case 'expired':
      return { badge: 'expired', heading: 'expired' };
  }
  return {
    badge: 'unknown',
    heading: 'unknown',
    more: ['apply', 'revise', 'withdraw', 'back_out'],
  };
}

function isOffered(step: Step, request: AnyRequest): boolean {
  if (step === 'call') return phoneToCall(request) !== undefined;
  // A removed request has no text left to post.
  if (step === 'replace' || step === 'repost') return request.title !== '';
  return request.actions.includes(step satisfies RequestAction);
}

export function resolveRequest(reply: AnyRequest, now: Date): RequestState {
  const request = { ...reply, status: statusAt(reply.status, reply.windowEnd, now) };
  const layout =
    request.view === 'owner' ? layoutForClient(request, now) : layoutForInstaller(request);
  const offered = (steps: Step[] = []): Step[] => steps.filter((step) => isOffered(step, request));
  const [buttons, more] = [offered(layout.buttons), offered(layout.more)];
  return {
    ...layout,
    buttons,
    more,
    isOpen: request.status === 'open',
    isUrgent: request.urgent && isUnderWay(request.status) && buttons.length + more.length > 0,
  };
}

/** What became of the request outranks what became of an application to it. */
export function applicationBadge({ status }: Application, { badge }: RequestState): BadgeName {
  if (status !== 'withdrawn' && (badge === 'cancelled' || badge === 'expired')) return badge;
  if (status === 'accepted' && badge === 'backedOut') return badge;
  return APPLICATION_STATUSES.includes(status) ? status : 'unknown';
}

export function reasonsToCancel(request: ClientRequest): NonNullable<CancelInput['reason']>[] {
  const own = ['changed_mind', 'found_elsewhere'] as const;
  if (request.status !== 'assigned') return [...own];
  return [request.backedOut ? 'backed_out' : 'no_show', ...own];
}

/** Completing leads on to the review. An application that proves to be sent goes on as its correction. */
const LEADS_TO: Partial<Record<Step, Step>> = { complete: 'review', apply: 'revise' };

/** The step whose sheet is open. A sheet closes by itself once its step is no longer offered. */
export function stepUnderWay(chosen: Step | undefined, state: RequestState): Step | undefined {
  const offered = [...state.buttons, ...state.more];
  return chosen && [chosen, LEADS_TO[chosen]].find((step) => step && offered.includes(step));
}
