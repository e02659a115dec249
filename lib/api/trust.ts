import type {
  Block,
  Notice,
  ReportInput,
  SharedRequests,
  Target,
} from '@racord/domain/schemas/trust';
import type {
  UseInfiniteQueryResult,
  UseMutationResult,
  UseQueryResult,
} from '@tanstack/react-query';

import { invalidateQueries, type Resource } from './cache';
import { call } from './client';
import { codeOf } from './failure';
import { useApiMutation } from './mutations';
import { useApiInfiniteQuery, useApiQuery } from './queries';

const CHANGED_BY_BLOCKS: Resource[] = ['blocks', 'installers', 'favourites', 'requests', 'alerts'];

export function useSendReport(
  target: Target,
): UseMutationResult<unknown, Error, Omit<ReportInput, keyof Target>> {
  return useApiMutation({
    mutationFn: (fields) => call('POST', '/reports', { body: { ...target, ...fields } }),
  });
}

export function useBlocks(): UseInfiniteQueryResult<Block[]> {
  return useApiInfiniteQuery('blocks', '/blocks');
}

export function useSharedRequests(target: Target): UseQueryResult<SharedRequests> {
  return useApiQuery('requests', '/blocks/assigned', { query: target, gcTime: 0 });
}

export function useBlock(
  target: Target,
): UseMutationResult<unknown, Error, { endAssigned: boolean }> {
  return useApiMutation({
    mutationFn: (choice) => call('POST', '/blocks', { body: { ...target, ...choice } }),
    invalidates: CHANGED_BY_BLOCKS,
  });
}

export function useUnblock(id: string): UseMutationResult<unknown, Error, void> {
  return useApiMutation<unknown>({
    mutationFn: () => call('DELETE', `/blocks/${id}`),
    recover: async (_, failure) => codeOf(failure) === 'not_found' || undefined,
    invalidates: CHANGED_BY_BLOCKS,
  });
}

export function useNotices(): UseInfiniteQueryResult<Notice[]> {
  return useApiInfiniteQuery('reports', '/notices');
}

/** Nobody asked for this, so a failure is silent: the notice just stays unread. */
export function markNoticeRead(id: string): void {
  call('POST', '/notices/read', { body: { ids: [id] } }).then(
    () => invalidateQueries('reports'),
    () => undefined,
  );
}
