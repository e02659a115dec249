import type { Point } from '@racord/domain/geo';
import type { Page } from '@racord/domain/schemas/envelopes';
import type { InstallerCard, InstallerProfile } from '@racord/domain/schemas/installers';
import type { Review } from '@racord/domain/schemas/reviews';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';

import { originQuery, type Search, searchQuery } from '../search/filters';
import { replaceSavedCard } from '../search/saved-cards';
import { useAccount } from '../session';
import { codeOf } from './failure';
import { apiQueryOptions, useApiInfiniteQuery, useApiQuery } from './queries';

export function useInstallerSearch(search: Search): UseInfiniteQueryResult<InstallerCard[]> {
  return useApiInfiniteQuery('installers', '/installers', searchQuery(search));
}

/** Those based elsewhere whose radius covers the filter's city. */
export function useVisitingInstallers(search: Search): UseInfiniteQueryResult<InstallerCard[]> {
  const query = { ...searchQuery(search), based: 'elsewhere' };
  return useApiInfiniteQuery(
    'installers',
    '/installers',
    query,
    search.filters.place !== undefined,
  );
}

/** The nearest result of each search, to learn which have any. */
export function useNearestOfEach(searches: Search[]): UseQueryResult<Page<InstallerCard>>[] {
  return useQueries({
    queries: searches.map((search) =>
      apiQueryOptions<Page<InstallerCard>>('installers', '/installers', {
        query: { ...searchQuery(search), sort: 'distance', limit: 1 },
      }),
    ),
  });
}

export function useTopRated(
  origin: Point | undefined,
  countyCode: string | undefined,
  enabled = true,
): UseInfiniteQueryResult<InstallerCard[]> {
  return useApiInfiniteQuery(
    'installers',
    '/installers/top',
    { ...originQuery(origin), countyCode },
    enabled,
  );
}

export function useInstaller(id: string, origin?: Point): UseQueryResult<InstallerProfile> {
  const query = useApiQuery<InstallerProfile>('installers', `/installers/${id}`, {
    query: originQuery(origin),
  });
  const { data } = query;
  const isGone = codeOf(query.error) === 'not_found';
  useEffect(() => {
    if (isGone) replaceSavedCard(id);
    else if (data) replaceSavedCard(id, data);
  }, [id, data, isGone]);
  return query;
}

export function useOwnInstaller(): UseQueryResult<InstallerProfile> {
  const account = useAccount();
  return useApiQuery('installers', `/installers/${account?.id ?? ''}`, {
    enabled: account?.isPublished === true,
  });
}

export function useReviews(installerId: string): UseInfiniteQueryResult<Review[]> {
  return useApiInfiniteQuery('installers', `/installers/${installerId}/reviews`);
}
