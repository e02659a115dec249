/** Every type of alert. A new one is a row here and its words; the compiler finds the rest. */
import type { ApplicationStatus, RequestStatus, Standing } from './standing';

/** How things stand now for the person who was alerted. */
export interface AlertFacts extends Standing {
  /** Of the application that the alert is about, if any. */
  applicationStatus: ApplicationStatus | null;
}

export interface AlertRule {
  /** A tap opens the request, or the person's own public profile. */
  leadsTo: 'requests' | 'installers';
  /** What an open app loads again when it comes. */
  refreshes: ('requests' | 'installers')[];
  /** Once this is false the alert gets no banner and no mail. It stays in the list. */
  isNews: (facts: AlertFacts) => boolean;
  /** A second one adds nothing while the first is unread. */
  onceWhileUnread?: true;
  /** It asks for no haste, even about an urgent request. */
  neverUrgent?: true;
}

const ON_REQUEST: AlertRule = { leadsTo: 'requests', refreshes: ['requests'], isNews: () => true };

const awaitsAnswer = ({ status, applicationStatus }: AlertFacts): boolean =>
  status === 'open' && applicationStatus === 'pending';
const isAssigned = ({ status }: AlertFacts): boolean => status === 'assigned';

const ROWS = {
  new_request_nearby: {
    ...ON_REQUEST,
    isNews: ({ status, party, fits, declined }) =>
      status === 'open' && party === 'candidate' && fits && !declined,
  },
  new_application: { ...ON_REQUEST, isNews: awaitsAnswer },
  application_updated: { ...ON_REQUEST, isNews: awaitsAnswer, onceWhileUnread: true },
  application_accepted: { ...ON_REQUEST, isNews: isAssigned },
  application_rejected: { ...ON_REQUEST, neverUrgent: true },
  request_cancelled: ON_REQUEST,
  request_updated: {
    ...ON_REQUEST,
    isNews: ({ status, hasPendingApplication }) => status === 'open' && hasPendingApplication,
    onceWhileUnread: true,
  },
  request_expired: ON_REQUEST,
  no_offers_yet: {
    ...ON_REQUEST,
    isNews: ({ status, hasPendingApplication }) => status === 'open' && !hasPendingApplication,
  },
  installer_backed_out: { ...ON_REQUEST, isNews: isAssigned },
  window_ended: { ...ON_REQUEST, isNews: isAssigned, neverUrgent: true },
  review_received: { ...ON_REQUEST, leadsTo: 'installers', refreshes: ['requests', 'installers'] },
} satisfies Record<string, AlertRule>;

export type AlertType = keyof typeof ROWS;
export const ALERTS: Record<AlertType, AlertRule> = ROWS;
export const ALERT_TYPES = Object.keys(ROWS) as AlertType[];

export const isKnownAlertType = (type: string): type is AlertType => Object.hasOwn(ALERTS, type);

/** Every alert is about a request, so a type from a newer server is taken to lead there. */
export const alertRule = (type: string): AlertRule =>
  isKnownAlertType(type) ? ALERTS[type] : ON_REQUEST;

const ENDINGS: Partial<Record<RequestStatus, AlertType>> = {
  cancelled: 'request_cancelled',
  expired: 'request_expired',
};

/** The type whose words and look an alert takes: once a request has fallen through, all say that. */
export function shownAlertType(alert: {
  type: AlertType;
  requestStatus: RequestStatus;
}): AlertType {
  return ENDINGS[alert.requestStatus] ?? alert.type;
}

/** Once a request has ended, or gone to someone else, nothing about it is pressing. */
export function isStillUrgent(alert: {
  type: AlertType;
  requestStatus: RequestStatus;
  urgent: boolean;
  isNews: boolean;
}): boolean {
  const isUnderWay = alert.requestStatus === 'open' || alert.requestStatus === 'assigned';
  return alert.urgent && alert.isNews && isUnderWay && !alertRule(alert.type).neverUrgent;
}

export const APP_LINK_PREFIX = 'racord://';

/** Where an alert leads, as a path under the app's link scheme. */
export function alertPath({ type, targetId }: { type: string; targetId: string }): string {
  return `${alertRule(type).leadsTo}/${targetId}`;
}
