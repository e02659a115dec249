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

import {
  type Change,
  type PagedRead,
  type Read,
  remember,
  useChange,
  usePages,
  useRead,
} from './cache';
import { call } from './client';

/** Late matches, openings and the end of the window come with no event of their own. */
const OPEN_REQUEST_POLL_MS = 10_000;

function remembered(request: ClientRequest): ClientRequest {
  remember('requests', `/requests/${request.id}`, request);
  return request;
}

export function useRequest<View extends ClientRequest | InstallerRequest>(
  id: string,
  watching: boolean,
): Read<View> {
  return useRead<View>('requests', `/requests/${id}`, {
    refetchInterval: ({ state }) =>
      watching && state.data?.status === 'open' && OPEN_REQUEST_POLL_MS,
  });
}

export function useOwnRequests(status?: readonly RequestStatus[]): PagedRead<ClientRequest> {
  return usePages('requests', '/requests/mine', { status });
}

export function useOpportunities(): PagedRead<InstallerRequest> {
  return usePages('requests', '/requests/open');
}

export function useReach({ category, windowStart, windowEnd, ...pin }: ReachQuery): Read<Reach> {
  return useRead('requests', '/requests/reach', {
    query: { ...roundPin(pin), category, windowStart, windowEnd },
    staleTime: 0,
  });
}

export function postRequest(body: RequestInput, key: string): Promise<ClientRequest> {
  return call<ClientRequest>('POST', '/requests', {
    body,
    headers: { 'Idempotency-Key': key },
  }).then(remembered);
}

export function editRequest(id: string, body: RequestInput): Promise<ClientRequest> {
  return call<ClientRequest>('PUT', `/requests/${id}`, { body }).then(remembered);
}

export function useRequestAction(
  id: string,
  action: 'accept' | 'complete' | 'cancel',
  body?: object,
): Change {
  return useChange(
    () => call<ClientRequest>('POST', `/requests/${id}/${action}`, { body }).then(remembered),
    {
      refreshes: ['requests'],
    },
  );
}

export function useWriteReview(requestId: string): Change<ReviewInput> {
  return useChange((body) => call('POST', `/requests/${requestId}/review`, { body }), {
    inForm: true,
    refreshes: ['requests', 'installers', 'favourites'],
  });
}
