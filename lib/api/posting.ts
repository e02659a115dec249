/** The calls that turn a draft into a request. */
import { roundPin } from '@racord/domain/geo';
import type { Page } from '@racord/domain/schemas/envelopes';
import type {
  ClientRequest,
  PostInput,
  Reach,
  ReachQuery,
  RequestInput,
} from '@racord/domain/schemas/requests';
import type { UseQueryResult } from '@tanstack/react-query';

import { call } from './client';
import { useApiQuery } from './queries';
import { cacheRequest, OWN_REQUESTS_PATH } from './requests';

export function useReach({ lat, lng, ...query }: ReachQuery): UseQueryResult<Reach> {
  return useApiQuery('requests', '/requests/reach', {
    query: { ...roundPin({ lat, lng }), ...query },
    staleTime: 0,
    // A window that counts from now changes each minute, which should not blank the count.
    placeholderData: (previous) => previous,
  });
}

/** Two, since the latest may be the one that is being edited. */
export function useLatestRequests(): ClientRequest[] | undefined {
  const options = { query: { limit: 2 } };
  return useApiQuery<Page<ClientRequest>>('requests', OWN_REQUESTS_PATH, options).data?.items;
}

/** The request that a draft changes or repeats, if it has one. */
export function useSourceRequest(id: string | undefined): ClientRequest | undefined {
  const enabled = id !== undefined;
  return useApiQuery<ClientRequest>('requests', `/requests/${id ?? ''}`, { enabled }).data;
}

export const fetchOwnRequest = (id: string): Promise<ClientRequest> =>
  call<ClientRequest>('GET', `/requests/${id}`).then(cacheRequest);

/** The request that was posted with this key, if one was. */
export async function fetchPosted(
  idempotencyKey: string,
  signal?: AbortSignal,
): Promise<ClientRequest | undefined> {
  const query = { idempotencyKey };
  const { items } = await call<Page<ClientRequest>>('GET', OWN_REQUESTS_PATH, { query, signal });
  return items[0] && cacheRequest(items[0]);
}

export function postRequest(body: PostInput, key: string): Promise<ClientRequest> {
  const headers = { 'Idempotency-Key': key };
  return call<ClientRequest>('POST', '/requests', { body, headers }).then(cacheRequest);
}

export const editRequest = (id: string, body: RequestInput): Promise<ClientRequest> =>
  call<ClientRequest>('PUT', `/requests/${id}`, { body }).then(cacheRequest);
