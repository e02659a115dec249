import { LIMITS } from '@racord/domain/limits';
import type { Alert, AlertPage } from '@racord/domain/schemas/notifications';

import { type Change, type PagedRead, useChange, usePages, useRead } from './cache';
import { call } from './client';

export function useAlerts(): PagedRead<Alert> {
  return usePages('notifications', '/notifications');
}

export function useUnreadCount(): number {
  return (
    useRead<AlertPage>('notifications', '/notifications', { query: { limit: 1 } }).data
      ?.unreadCount ?? 0
  );
}

/** Without ids, marks them all. */
export function useMarkRead(): Change<{ ids?: string[] }> {
  return useChange((body) => call('POST', '/notifications/read', { body }), {
    refreshes: ['notifications'],
  });
}

export function fetchUnseenAlerts(cursor?: string): Promise<AlertPage> {
  return call('GET', '/notifications', { query: { unseen: true, limit: LIMITS.page.max, cursor } });
}

export function reportShown(ids: string[]): Promise<void> {
  return call('POST', '/notifications/delivered', { body: { ids } });
}
