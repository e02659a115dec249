import { LIMITS } from '@racord/domain/limits';
import type { Alert, AlertPage, ReadInput } from '@racord/domain/schemas/alerts';

import { type Change, type PagedRead, refresh, useChange, usePages, useRead } from './cache';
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

export function useMarkRead(): Change<ReadInput> {
  return useChange((body) => call('POST', '/notifications/read', { body }), {
    refreshes: ['notifications'],
  });
}

/** Nobody asked for this, so a failure shows no toast: the alerts just stay unread. */
export function markRequestRead(requestId: string): void {
  call('POST', '/notifications/read', { body: { requestId } }).then(
    () => refresh('notifications'),
    () => undefined,
  );
}

export function fetchUnseenAlerts(cursor?: string): Promise<AlertPage> {
  return call('GET', '/notifications', { query: { unseen: true, limit: LIMITS.page.max, cursor } });
}

export function reportShown(ids: string[]): Promise<void> {
  return call('POST', '/notifications/delivered', { body: { ids } });
}
