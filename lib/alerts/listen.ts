import { alertRule } from '@racord/domain/alerts';
import type { Alert } from '@racord/domain/schemas/alerts';

import { invalidateQueries } from '../api/cache';
import { expireSession } from '../auth/lifecycle';
import { shareLanguage } from '../auth/mail-language';
import { serverNow } from '../clock';
import type { RealtimeEvent } from '../device/realtime';
import type { DeviceServices } from '../device/types';
import { keepAssignmentsSaved, learnFromAlerts } from '../requests/assignments';
import { readThoseOnScreen } from './on-screen';
import { presentAlerts } from './present';

/**
 * At a start the screens load while the socket connects. If it is ready this soon they do not load
 * again, unless its catch-up brings an alert that they may have been too early for.
 */
const PROMPT_START_MS = 5000;
/** An alert is stamped a little before the change that it tells of can be read. */
const COMMIT_MARGIN_MS = 2000;

/** What fails here is tried again at the next `ready`, and e-mail covers the time between. */
const untilNextReady = (): void => undefined;

/** Keeps a signed-in phone's screens and alerts current, until the returned function is called. */
export function listenForAlerts(device: DeviceServices, token: string): () => void {
  const startedAt = performance.now();
  const heard = new Set<string>();
  let isStarting = true;
  const lateStart = setTimeout(() => {
    isStarting = false;
    void invalidateQueries('alerts');
  }, PROMPT_START_MS);

  function cameSinceStart({ createdAt }: Alert): boolean {
    const ageMs = serverNow().getTime() - Date.parse(createdAt);
    return ageMs < performance.now() - startedAt + COMMIT_MARGIN_MS;
  }

  function invalidateFor(alerts: Alert[]): void {
    const unheard = alerts.filter(({ id }) => !heard.has(id));
    if (unheard.length === 0) return;
    for (const { id } of unheard) heard.add(id);
    const resources = new Set(unheard.flatMap(({ type }) => alertRule(type).refreshes));
    void invalidateQueries('alerts', ...resources);
  }

  function onReady(): void {
    device.push.register().catch(untilNextReady);
    void shareLanguage();
    clearTimeout(lateStart);
    if (!isStarting) void invalidateQueries('alerts', 'requests');
    isStarting = false;
  }

  function onEvent(event: RealtimeEvent): void {
    switch (event.type) {
      case 'ready':
        onReady();
        break;
      case 'notification.created':
        invalidateFor([event.notification]);
        break;
      case 'application.updated':
        void invalidateQueries('requests');
        break;
      case 'revoked':
        void expireSession(device, token);
    }
  }

  function onAlerts(alerts: Alert[]): void {
    learnFromAlerts(alerts);
    invalidateFor(alerts.filter(cameSinceStart));
    readThoseOnScreen(alerts);
    presentAlerts(device.notifications, alerts).catch(untilNextReady);
  }

  const stops = [
    keepAssignmentsSaved(),
    device.realtime.onEvent(onEvent),
    device.push.onMessage(onAlerts),
    device.realtime.open(token),
  ];
  return () => {
    clearTimeout(lateStart);
    for (const stop of stops) stop();
  };
}
