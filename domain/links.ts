/** Where an alert leads, as a path under the app's link scheme. */
import type { Alert } from './schemas/notifications';

export const APP_LINK_PREFIX = 'racord://';

export function alertPath({ type, targetId }: Pick<Alert, 'type' | 'targetId'>): string {
  return `${type === 'review_received' ? 'installers' : 'requests'}/${targetId}`;
}
