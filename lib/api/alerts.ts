import { LIMITS } from '@racord/domain/limits';
import type { Alert, AlertPage, ReadInput } from '@racord/domain/schemas/alerts';
import type { UseInfiniteQueryResult, UseMutationResult } from '@tanstack/react-query';

import { invalidateQueries } from './cache';
import { call } from './client';
import { useApiMutation } from './mutations';
import { useApiInfiniteQuery, useApiQuery } from './queries';

export function useAlerts(): UseInfiniteQueryResult<Alert[]> {
  return useApiInfiniteQuery('alerts', '/notifications');
}

export function useUnreadCount(): number {
  return (
    useApiQuery<AlertPage>('alerts', '/notifications', { query: { limit: 1 } }).data?.unreadCount ??
    0
  );
}

export function useMarkRead(): UseMutationResult<unknown, Error, ReadInput> {
  return useApiMutation({
    mutationFn: (body) => call('POST', '/notifications/read', { body }),
    invalidates: ['alerts'],
  });
}

/** Nobody asked for this, so a failure shows no toast: the alerts just stay unread. */
export function markRequestRead(requestId: string): void {
  call('POST', '/notifications/read', { body: { requestId } }).then(
    () => invalidateQueries('alerts'),
    () => undefined,
  );
}

export function fetchUnseenAlerts(cursor?: string): Promise<AlertPage> {
  return call('GET', '/notifications', { query: { unseen: true, limit: LIMITS.page.max, cursor } });
}

export function reportShown(ids: string[]): Promise<void> {
  return call('POST', '/notifications/delivered', { body: { ids } });
}
