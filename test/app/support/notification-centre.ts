/** The phone's side of expo-notifications: its settings, its tray and taps on it. */
import { PermissionStatus } from 'expo';

const listeners = new Set();
let lastTap = null;

export const notificationCentre = {
  status: 'granted',
  channel: null,
  tray: [],
  reset() {
    Object.assign(this, { status: 'granted', channel: null, tray: [] });
    lastTap = null;
  },
  tap(request) {
    lastTap = { notification: { request } };
    for (const listener of listeners) listener(lastTap);
  },
};

export const expoNotifications = {
  AndroidImportance: { NONE: 2, HIGH: 6 },
  PermissionStatus,
  setNotificationHandler: () => undefined,
  getPermissionsAsync: async () => ({ status: notificationCentre.status, canAskAgain: false }),
  getNotificationChannelAsync: async () => notificationCentre.channel,
  setNotificationChannelAsync: async (id, channel) =>
    (notificationCentre.channel ??= { id, ...channel }),
  scheduleNotificationAsync: async (request) => void notificationCentre.tray.push(request),
  dismissAllNotificationsAsync: async () => void (notificationCentre.tray = []),
  getLastNotificationResponse: () => lastTap,
  clearLastNotificationResponse: () => void (lastTap = null),
  addNotificationResponseReceivedListener(listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};
