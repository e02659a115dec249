import type { Permission, SystemNotifications } from '@/lib/device/types';

const PERMISSIONS: Record<NotificationPermission, Permission> = {
  granted: 'granted',
  default: 'askable',
  denied: 'blocked',
};

const shown: Notification[] = [];
let reportTap: Parameters<SystemNotifications['onTap']>[0] | undefined;

/** The browser's own notifications. A hidden tab is a phone with the app in the background. */
export const browserNotifications: SystemNotifications = {
  permission: async () => PERMISSIONS[Notification.permission],
  async askPermission() {
    await Notification.requestPermission();
  },
  async show({ id, title, body, link }) {
    const notification = new Notification(title, { body });
    notification.onclick = () => {
      window.focus();
      reportTap?.({ id, link });
    };
    shown.push(notification);
  },
  onTap(listener) {
    reportTap = listener;
    return () => (reportTap = undefined);
  },
  async dismissAll() {
    for (const notification of shown.splice(0)) notification.close();
  },
};
