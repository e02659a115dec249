import { LIMITS } from '@racord/domain/limits';
import type { Alert, AlertPage, ReadInput } from '@racord/domain/schemas/alerts';
import type { UseInfiniteQueryResult, UseMutationResult } from '@tanstack/react-query';

import { invalidateQueries, queryClient, queryKey } from './cache';
import { call } from './client';
import { useApiMutation } from './mutations';
import { useApiInfiniteQuery, useApiQuery } from './queries';

export const ALERTS_PATH = '/notifications';

type Count = Pick<AlertPage, 'unreadCount'>;
const COUNT_QUERY = { limit: 1 };

export function useAlerts(): UseInfiniteQueryResult<Alert[]> {
  return useApiInfiniteQuery('alerts', ALERTS_PATH);
}

/** It makes no call at a start: the first count comes with `fetchUnseenAlerts`. */
export function useUnreadCount(): number {
  const { data } = useApiQuery<Count>('alerts', ALERTS_PATH, {
    query: COUNT_QUERY,
    initialData: { unreadCount: 0 },
  });
  return data?.unreadCount ?? 0;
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

export async function fetchUnseenAlerts(cursor?: string): Promise<AlertPage> {
  const page = await call<AlertPage>('GET', ALERTS_PATH, {
    query: { unseen: true, limit: LIMITS.page.max, cursor },
  });
  const countKey = queryKey('alerts', ALERTS_PATH, COUNT_QUERY);
  // A count that the bell has loaded by itself may be the newer one.
  if (!queryClient.getQueryState(countKey)?.dataUpdateCount)
    queryClient.setQueryData<Count>(countKey, { unreadCount: page.unreadCount });
  return page;
}

export function reportShown(ids: string[]): Promise<void> {
  return call('POST', '/notifications/delivered', { body: { ids } });
}
