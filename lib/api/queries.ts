/** What every resource's query hooks are made from. */
import type { Page } from '@racord/domain/schemas/envelopes';
import { NavigationContext } from '@react-navigation/native';
import {
  focusManager,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { use, useEffect, useEffectEvent } from 'react';

import { queryClient, queryKey, type Resource } from './cache';
import { call, type Query } from './client';
import { codeOf } from './failure';

const REFETCH_MS = 60_000;

type ApiQueryOptions<Data> = Omit<UseQueryOptions<Data>, 'queryKey'> & { query?: Query };

/**
 * Tabs and covered screens stay mounted, and most changes by other people send this account no
 * event. So a screen refetches when the person comes back to it, and each minute that they stay.
 */
function useRefetchOnScreen(key: QueryKey): void {
  const screen = use(NavigationContext);
  const refetch = useEffectEvent(() => {
    const { data, dataUpdatedAt = 0 } = queryClient.getQueryState<{ pages?: unknown[] }>(key) ?? {};
    // Each page is a call, so a list that was scrolled far is left alone for longer.
    const laterPages = (data?.pages?.length ?? 1) - 1;
    if (Date.now() - dataUpdatedAt < laterPages * REFETCH_MS) return;
    void queryClient.refetchQueries(
      { queryKey: key, exact: true, type: 'active' },
      { cancelRefetch: false },
    );
  });
  useEffect(() => {
    if (!screen) return;
    let wasLeft = false;
    const stops = [
      screen.addListener('blur', () => void (wasLeft = true)),
      screen.addListener('focus', () => {
        if (wasLeft) refetch();
      }),
    ];
    const timer = setInterval(() => {
      if (screen.isFocused() && focusManager.isFocused()) refetch();
    }, REFETCH_MS);
    return () => {
      clearInterval(timer);
      for (const stop of stops) stop();
    };
  }, [screen]);
}

export function apiQueryOptions<Data>(
  resource: Resource,
  path: string,
  { query, ...options }: ApiQueryOptions<Data> = {},
): UseQueryOptions<Data> {
  return {
    queryKey: queryKey(resource, path, query),
    queryFn: ({ signal }) => call<Data>('GET', path, { query, signal }),
    ...options,
  };
}

export function useApiQuery<Data>(
  resource: Resource,
  path: string,
  options?: ApiQueryOptions<Data>,
): UseQueryResult<Data> {
  useRefetchOnScreen(queryKey(resource, path, options?.query));
  return useQuery(apiQueryOptions(resource, path, options));
}

const allItems = <Item>({ pages }: { pages: Page<Item>[] }): Item[] =>
  pages.flatMap(({ items }) => items);

export function useApiInfiniteQuery<Item>(
  resource: Resource,
  path: string,
  query?: Query,
  enabled = true,
): UseInfiniteQueryResult<Item[]> {
  const key = [...queryKey(resource, path, query), 'pages'];
  useRefetchOnScreen(key);
  return useInfiniteQuery({
    queryKey: key,
    queryFn: ({ pageParam, signal }) =>
      call<Page<Item>>('GET', path, { query: { ...query, cursor: pageParam }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: allItems,
    enabled,
  });
}

/** A query's data, unless the thing has since been deleted. */
export function stillThere<Data>({ data, error }: UseQueryResult<Data>): Data | undefined {
  return codeOf(error) === 'not_found' ? undefined : data;
}
