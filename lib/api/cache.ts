/** The query cache, and the two shapes that every resource's hooks are made from. */
import type { Page } from '@racord/domain/schemas/envelopes';
import {
  MutationCache,
  QueryCache,
  QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { dismissToast } from '../toasts';
import { call, type Query } from './client';
import { codeOf, isRefusal, isWorthRetrying, toastFailure } from './failure';

/** A key is its resource, then the call's path and query. A change refreshes whole resources. */
export type Resource = 'account' | 'installers' | 'favourites' | 'requests' | 'notifications';

export type Read<Data> = UseQueryResult<Data>;
export type PagedRead<Item> = UseInfiniteQueryResult<Item[]>;
export type Change<Input = void, Result = unknown> = UseMutationResult<Result, Error, Input>;

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 30_000,
      retry: (failures, error) => failures < 1 && isWorthRetrying(error),
    },
    // A change made offline fails at once with a toast, instead of waiting unseen.
    mutations: { networkMode: 'always' },
  },
  queryCache: new QueryCache({
    onError(error) {
      if (!isWorthRetrying(error)) return;
      toastFailure(error, () => {
        void queryClient.refetchQueries({
          type: 'active',
          predicate: ({ state }) => state.status === 'error',
        });
      });
    },
  }),
  mutationCache: new MutationCache({
    // An old toast's Retry would send values that this change has replaced.
    onMutate: () => dismissToast(),
    onError(error, input, _result, mutation) {
      const formShowsIt = mutation.meta?.inForm && isRefusal(error);
      if (!formShowsIt)
        toastFailure(error, () => void mutation.execute(input).catch(() => undefined));
    },
  }),
});

/** A first load that is still under way may predate the change, so it is started again too. */
export async function refresh(...resources: Resource[]): Promise<void> {
  await Promise.all(
    resources.map(async (resource) => {
      await queryClient.cancelQueries({ queryKey: [resource] });
      await queryClient.invalidateQueries({ queryKey: [resource] });
    }),
  );
}

/** Reloads what is not loading already. */
export function recheck(resource: Resource): void {
  void queryClient.invalidateQueries({ queryKey: [resource] }, { cancelRefetch: false });
}

type ReadOptions<Data> = Omit<UseQueryOptions<Data>, 'queryKey'> & { query?: Query };

export function readOptions<Data>(
  resource: Resource,
  path: string,
  { query, ...options }: ReadOptions<Data> = {},
): UseQueryOptions<Data> {
  return {
    queryKey: [resource, path, query],
    queryFn: ({ signal }) => call<Data>('GET', path, { query, signal }),
    ...options,
  };
}

export function useRead<Data>(
  resource: Resource,
  path: string,
  options?: ReadOptions<Data>,
): Read<Data> {
  return useQuery(readOptions(resource, path, options));
}

/** A read's data, unless the thing has since been deleted. */
export function stillThere<Data>({ data, error }: Read<Data>): Data | undefined {
  return codeOf(error) === 'not_found' ? undefined : data;
}

export function usePages<Item>(
  resource: Resource,
  path: string,
  query?: Query,
  enabled = true,
): PagedRead<Item> {
  return useInfiniteQuery({
    queryKey: [resource, path, query, 'pages'],
    queryFn: ({ pageParam, signal }) =>
      call<Page<Item>>('GET', path, { query: { ...query, cursor: pageParam }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    enabled,
  });
}

/** Stores a reply that a change brought, so that the screen shows it without waiting for a read. */
export function remember(resource: Resource, path: string, data: object): void {
  queryClient.setQueryData(readOptions(resource, path).queryKey, data);
}

interface ChangeOptions {
  /** Refreshed after a failure too: it may mean that the screen was out of date. */
  refreshes?: Resource[];
  /** The form shows the server's refusals itself. */
  inForm?: boolean;
}

export function useChange<Result, Input = void>(
  mutationFn: (input: Input) => Promise<Result>,
  { refreshes = [], inForm }: ChangeOptions = {},
): Change<Input, Result> {
  return useMutation({ mutationFn, meta: { inForm }, onSettled: () => void refresh(...refreshes) });
}
