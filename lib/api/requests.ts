import { roundPin } from '@racord/domain/geo';
import type {
  ClientRequest,
  InstallerRequest,
  Reach,
  ReachQuery,
  RequestInput,
} from '@racord/domain/schemas/requests';
import type { ReviewInput } from '@racord/domain/schemas/reviews';
import type { RequestStatus } from '@racord/domain/standing';
import type {
  UseInfiniteQueryResult,
  UseMutationResult,
  UseQueryResult,
} from '@tanstack/react-query';

import { setQueryData } from './cache';
import { call } from './client';
import { useApiMutation } from './mutations';
import { useApiInfiniteQuery, useApiQuery } from './queries';

/** Late matches, openings and the end of the window come with no event of their own. */
const OPEN_REQUEST_POLL_MS = 10_000;

export function cacheRequest(request: ClientRequest): ClientRequest {
  setQueryData('requests', `/requests/${request.id}`, request);
  return request;
}

export function useRequest<View extends ClientRequest | InstallerRequest>(
  id: string,
  watching: boolean,
): UseQueryResult<View> {
  return useApiQuery<View>('requests', `/requests/${id}`, {
    refetchInterval: ({ state }) =>
      watching && state.data?.status === 'open' && OPEN_REQUEST_POLL_MS,
  });
}

export function useOwnRequests(
  status?: readonly RequestStatus[],
): UseInfiniteQueryResult<ClientRequest[]> {
  return useApiInfiniteQuery('requests', '/requests/mine', { status });
}

export function useOpportunities(): UseInfiniteQueryResult<InstallerRequest[]> {
  return useApiInfiniteQuery('requests', '/requests/open');
}

export function useReach({
  category,
  windowStart,
  windowEnd,
  ...pin
}: ReachQuery): UseQueryResult<Reach> {
  return useApiQuery('requests', '/requests/reach', {
    query: { ...roundPin(pin), category, windowStart, windowEnd },
    staleTime: 0,
  });
}

export function postRequest(body: RequestInput, key: string): Promise<ClientRequest> {
  return call<ClientRequest>('POST', '/requests', {
    body,
    headers: { 'Idempotency-Key': key },
  }).then(cacheRequest);
}

export function editRequest(id: string, body: RequestInput): Promise<ClientRequest> {
  return call<ClientRequest>('PUT', `/requests/${id}`, { body }).then(cacheRequest);
}

export function useRequestAction(
  id: string,
  action: 'accept' | 'complete' | 'cancel',
  body?: object,
): UseMutationResult<unknown, Error, void> {
  return useApiMutation({
    mutationFn: () =>
      call<ClientRequest>('POST', `/requests/${id}/${action}`, { body }).then(cacheRequest),
    invalidates: ['requests'],
  });
}

export function useWriteReview(requestId: string): UseMutationResult<unknown, Error, ReviewInput> {
  return useApiMutation({
    mutationFn: (body) => call('POST', `/requests/${requestId}/review`, { body }),
    invalidates: ['requests', 'installers', 'favourites'],
  });
}
