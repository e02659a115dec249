import { reconnectDelayMs } from '@racord/domain/connection';
import type { Alert } from '@racord/domain/schemas/alerts';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { registerDevice } from '../api/account';
import { fetchUnseenAlerts } from '../api/alerts';
import { isWorthRetrying } from '../api/failure';
import type { PushGateway, Realtime } from '../device/realtime';
import { usePreferences } from '../preferences';

function receiveAlerts(realtime: Realtime, listener: (alerts: Alert[]) => void): () => void {
  let listening = true;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function catchUp(failures = 0, cursor?: string): Promise<void> {
    clearTimeout(retry);
    try {
      const { items, nextCursor } = await fetchUnseenAlerts(cursor);
      if (listening && items.length > 0) listener(items);
      if (listening && nextCursor) await catchUp(0, nextCursor);
    } catch (error) {
      if (!listening || !isWorthRetrying(error)) return;
      retry = setTimeout(
        () => void catchUp(failures + 1, cursor),
        reconnectDelayMs(failures, Math.random()),
      );
    }
  }

  const unsubscribe = realtime.onEvent((event) => {
    if (event.type === 'ready') void catchUp();
    if (event.type === 'notification.created') listener([event.notification]);
  });
  return () => {
    listening = false;
    clearTimeout(retry);
    unsubscribe();
  };
}

/** Push with no vendor: live alerts come over the socket, and missed ones from the list. */
export function socketPushGateway(realtime: Realtime): PushGateway {
  return {
    register() {
      const { installationId = randomUUID() } = usePreferences.getState();
      usePreferences.setState({ installationId });
      return registerDevice({
        token: installationId,
        platform: Platform.OS === 'ios' ? 'ios' : 'android',
      });
    },
    onMessage: (listener) => receiveAlerts(realtime, listener),
  };
}
