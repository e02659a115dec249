import { presentAlerts } from './present';
import { refresh } from '../api/cache';
import { expireSession } from '../auth/lifecycle';
import { shareLanguage } from '../auth/mail-language';
import type { RealtimeEvent } from '../device/realtime';
import type { DeviceServices } from '../device/types';

/** What fails here is tried again at the next `ready`, and e-mail covers the time between. */
const untilNextReady = (): void => undefined;

/** Keeps a signed-in phone's screens and alerts current, until the returned function is called. */
export function listenForAlerts(device: DeviceServices, token: string): () => void {
  function onEvent(event: RealtimeEvent): void {
    switch (event.type) {
      case 'ready':
        device.push.register().catch(untilNextReady);
        void shareLanguage();
        return void refresh('notifications', 'requests');
      case 'notification.created':
        if (event.notification.type === 'review_received') void refresh('installers');
        return void refresh('notifications', 'requests');
      case 'application.updated':
        return void refresh('requests');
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
