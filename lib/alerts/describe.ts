import {
  type AlertType,
  isKnownAlertType,
  isStillUrgent,
  shownAlertType,
} from '@racord/domain/alerts';
import type { Alert } from '@racord/domain/schemas/alerts';
import type { TFunction } from 'i18next';

import { statusAt } from '../requests/state';

interface AlertDescription {
  /** Undefined for a type that only a newer server knows. */
  type: AlertType | undefined;
  /** What has happened. */
  headline: string;
  /** The request is urgent, and this person can still do something about it. */
  isUrgent: boolean;
}

/** What the banner, the list and a system notification all say of an alert. */
export function describeAlert(t: TFunction, alert: Alert, now: Date): AlertDescription {
  const requestStatus = statusAt(alert.requestStatus, alert.windowEnd, now);
  const shown: string = shownAlertType({ type: alert.type, requestStatus });
  const type = isKnownAlertType(shown) ? shown : undefined;
  return {
    type,
    headline: t(type ? `alertType.${type}` : 'otherAlert'),
    isUrgent: isStillUrgent({ ...alert, requestStatus }),
  };
}
