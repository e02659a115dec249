/** Local notifications only: nothing here talks to a push service. */
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationResponse,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';

import { i18n } from '../i18n';
import type { SystemNotifications } from './types';

const CHANNEL = 'alerts';

/** Android shows neither the permission prompt nor a notification without one. iOS ignores it. */
async function ensureChannel(): Promise<void> {
  await setNotificationChannelAsync(CHANNEL, {
    name: i18n.t('alerts.title'),
    importance: AndroidImportance.HIGH,
  });
}

export const phoneNotifications: SystemNotifications = {
  async permission() {
    const { granted, canAskAgain } = await getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'askable' : 'blocked';
  },
  async askPermission() {
    await ensureChannel();
    await requestPermissionsAsync();
  },
  async show({ id, title, body, link }) {
    await ensureChannel();
    await scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { link } },
      trigger: { channelId: CHANNEL },
    });
  },
  onTap(listener) {
    const report = ({ notification: { request } }: NotificationResponse): void => {
      clearLastNotificationResponse();
      listener({ id: request.identifier, link: String(request.content.data?.link) });
    };
    const launchTap = getLastNotificationResponse();
    if (launchTap) report(launchTap);
    const subscription = addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },
  dismissAll: dismissAllNotificationsAsync,
};
