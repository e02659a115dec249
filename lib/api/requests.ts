import { roundPin } from '@racord/domain/geo';
import type { Page } from '@racord/domain/schemas/envelopes';
import type { InstallerCard } from '@racord/domain/schemas/installers';
import type { ClientRequest, InstallerRequest } from '@racord/domain/schemas/requests';
import type { RequestStatus } from '@racord/domain/standing';
import type { InfiniteData, UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import { queryClient, queryKey } from './cache';
import { call } from './client';
import { useApiInfiniteQuery, useApiQuery } from './queries';

export type AnyRequest = ClientRequest | InstallerRequest;

/** Late matches, openings and declines come with no event of their own. */
const OPEN_REQUEST_POLL_MS = 10_000;

export const OWN_REQUESTS_PATH = '/requests/mine';
export const OPPORTUNITIES_PATH = '/requests/open';

export const requestKey = (id: string): unknown[] => queryKey('requests', `/requests/${id}`);

export function cacheRequest<View extends AnyRequest>(request: View): View {
  queryClient.setQueryData(requestKey(request.id), request);
  return request;
}

/** For a change whose reply is not the whole request. The rest comes with the next refetch. */
export function patchRequest(id: string, changes: Partial<AnyRequest>): void {
  queryClient.setQueryData<object>(requestKey(id), (cached) => cached && { ...cached, ...changes });
}

/** Settles a lost reply: gives the request if it shows that the change was made after all. */
export async function requestIf<View extends AnyRequest>(
  id: string,
  showsChange: (request: View) => boolean,
): Promise<View | undefined> {
  const cached = queryClient.getQueryData<View>(requestKey(id));
  if (cached && showsChange(cached)) return cached;
  const latest = cacheRequest(await call<View>('GET', `/requests/${id}`));
  return showsChange(latest) ? latest : undefined;
}

function findInLists(id: string): AnyRequest | undefined {
  return [OWN_REQUESTS_PATH, OPPORTUNITIES_PATH]
    .flatMap((path) =>
      queryClient.getQueriesData<InfiniteData<Page<AnyRequest>>>({
        queryKey: ['requests', path],
        type: 'active',
        predicate: ({ queryKey: key }) => key.at(-1) === 'pages',
      }),
    )
    .flatMap(([, list]) => list?.pages.flatMap(({ items }) => items) ?? [])
    .find((request) => request.id === id);
}

/** Until it has loaded, the list's copy stands in, so that a card opens at once. */
export function useRequest<View extends AnyRequest>(
  id: string,
  watching: boolean,
): UseQueryResult<View> {
  return useApiQuery<AnyRequest>('requests', `/requests/${id}`, {
    staleTime: 0,
    placeholderData: () => findInLists(id),
    refetchInterval: ({ state }) =>
      watching && state.data?.status === 'open' && OPEN_REQUEST_POLL_MS,
  }) as UseQueryResult<View>;
}

export function useOwnRequests(
  status?: readonly RequestStatus[],
): UseInfiniteQueryResult<ClientRequest[]> {
  return useApiInfiniteQuery('requests', OWN_REQUESTS_PATH, { status });
}

export function useOpportunities(): UseInfiniteQueryResult<InstallerRequest[]> {
  return useApiInfiniteQuery('requests', OPPORTUNITIES_PATH);
}

/** The nearest installers of a request's category. `onDuty` keeps those who could come there now. */
export function useInstallersNear(
  request: ClientRequest,
  { limit, onDuty }: { limit: number; onDuty?: true },
): UseQueryResult<Page<InstallerCard>> {
  const filters = { category: request.category, availableNow: onDuty, coversOrigin: onDuty };
  return useApiQuery('installers', '/installers', {
    query: { ...roundPin(request), ...filters, limit },
  });
}
