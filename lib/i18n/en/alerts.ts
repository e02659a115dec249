import type { Translated } from '../catalogue';
import type { alerts as romanian } from '../ro/alerts';

export const alerts: Translated<typeof romanian> = {
  alerts: {
    title: 'Notifications',
    unread_one: 'Notifications, 1 unread',
    unread_other: 'Notifications, {{count}} unread',
    isUnread: 'Unread',
    markAll: 'Mark all as read',
    more_one: 'and 1 more',
    more_other: 'and {{count}} more',
    empty: 'No notifications yet',
    emptyHint: 'Requests, applications and reviews show up here as they happen.',
    notPermitted: 'This phone is not allowed to show Racord’s notifications.',
    permit: 'Allow notifications',
    mailOff: 'E-mail alerts are off, so you hear of no requests while the app is closed.',
    turnMailOn: 'Turn e-mail alerts on',
    obstacle: {
      inactive: 'You are inactive and get no requests',
      mailboxMissing: 'Your mailbox does not exist',
      unconfirmed: 'Your e-mail is not confirmed',
      mailOff: 'E-mail alerts are off',
      notPermitted: 'Notifications are off',
    },
  },
  age: {
    justNow: 'just now',
    minutes: '{{minutes}} min ago',
    hours_one: '1 hour ago',
    hours_other: '{{count}} hours ago',
    days_one: '1 day ago',
    days_other: '{{count}} days ago',
  },
};
