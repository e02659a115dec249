import { invalidateQueries } from '../api/cache';
import { expireSession } from '../auth/lifecycle';
import { shareLanguage } from '../auth/mail-language';
import type { RealtimeEvent } from '../device/realtime';
import type { DeviceServices } from '../device/types';
import { presentAlerts } from './present';

/** What fails here is tried again at the next `ready`, and e-mail covers the time between. */
const untilNextReady = (): void => undefined;

/** Keeps a signed-in phone's screens and alerts current, until the returned function is called. */
export function listenForAlerts(device: DeviceServices, token: string): () => void {
  function onEvent(event: RealtimeEvent): void {
    switch (event.type) {
      case 'ready':
        device.push.register().catch(untilNextReady);
        void shareLanguage();
        return void invalidateQueries('alerts', 'requests');
      case 'notification.created':
        if (event.notification.type === 'review_received') void invalidateQueries('installers');
        return void invalidateQueries('alerts', 'requests');
      case 'application.updated':
        return void invalidateQueries('requests');
      case 'revoked':
        return void expireSession(device, token);
    }
  }

  const stops = [
    device.realtime.onEvent(onEvent),
    device.push.onMessage(
      (alerts) => void presentAlerts(device.notifications, alerts).catch(untilNextReady),
    ),
    device.realtime.open(token),
  ];
  return () => {
    for (const stop of stops) stop();
  };
}
