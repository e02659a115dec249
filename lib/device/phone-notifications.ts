/** Local notifications only: nothing here talks to a push service. */
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getLastNotificationResponse,
  getNotificationChannelAsync,
  getPermissionsAsync,
  type NotificationResponse,
  PermissionStatus,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '../i18n';
import type { SystemNotifications } from './types';

const CHANNEL = 'alerts';

// Without a handler, a notification sent just as the app returns to the front is dropped unseen.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android shows neither the permission prompt nor a notification without one. */
async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL, {
    name: i18n.t('alerts.title'),
    importance: AndroidImportance.HIGH,
  });
}

/** Android lets a person turn the channel off while the app keeps its permission. */
async function isChannelOff(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  return (await getNotificationChannelAsync(CHANNEL))?.importance === AndroidImportance.NONE;
}

export const phoneNotifications: SystemNotifications = {
  async permission() {
    const { status, canAskAgain } = await getPermissionsAsync();
    if (status === PermissionStatus.GRANTED) return (await isChannelOff()) ? 'blocked' : 'granted';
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
