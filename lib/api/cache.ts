/** The query cache. A key is its resource, then the call's path and query. */
import { QueryCache, QueryClient } from '@tanstack/react-query';

import type { Query } from './client';
import { isWorthRetrying, toastFailure } from './failure';

export type Resource =
  'account' | 'installers' | 'favourites' | 'requests' | 'alerts' | 'blocks' | 'reports';

export const queryKey = (resource: Resource, path: string, query?: Query): unknown[] => [
  resource,
  path,
  query,
];

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 30_000,
      refetchOnWindowFocus: 'always',
      refetchOnReconnect: 'always',
      retry: (failures, error) => failures < 1 && isWorthRetrying(error),
    },
    // Offline, a mutation fails at once with a toast, instead of waiting unseen.
    mutations: { networkMode: 'always' },
  },
  queryCache: new QueryCache({
    onError(error, { state }) {
      // What was loaded before is still on screen, and will be refetched unasked.
      if (!isWorthRetrying(error) || state.data !== undefined) return;
      toastFailure(error, () => {
        void queryClient.refetchQueries({
          type: 'active',
          predicate: (query) => query.state.status === 'error',
        });
      });
    },
  }),
});

/** A first load that is still under way may predate the change, so it is started again too. */
export async function invalidateQueries(...resources: Resource[]): Promise<void> {
  await Promise.all(
    resources.map(async (resource) => {
      await queryClient.cancelQueries({ queryKey: [resource] });
      await queryClient.invalidateQueries({ queryKey: [resource] });
    }),
  );
}

/** Stores a reply that a mutation brought, so that the screen shows it without another call. */
export function setQueryData(resource: Resource, path: string, data: object): void {
  queryClient.setQueryData(queryKey(resource, path), data);
}
