import type { Point } from '@racord/domain/geo';
import type { Page } from '@racord/domain/schemas/envelopes';
import type { InstallerCard, InstallerProfile } from '@racord/domain/schemas/installers';
import type { Review } from '@racord/domain/schemas/reviews';
import { useQueries } from '@tanstack/react-query';

import { type PagedRead, type Read, readOptions, usePages, useRead } from './cache';
import type { Query } from './client';
import type { Search } from '../search/state';
import { useAccount } from '../session';

export const originQuery = (origin: Point | undefined): Query => ({
  lat: origin?.lat,
  lng: origin?.lng,
});

function searchQuery({ origin, filters }: Search): Query {
  const { radiusKm, categories, countyCode, place, sort } = filters;
  return {
    ...originQuery(origin),
    radiusKm,
    category: categories,
    countyCode,
    city: place?.city,
    sort,
  };
}

export function useInstallerSearch(search: Search): PagedRead<InstallerCard> {
  return usePages('installers', '/installers', searchQuery(search));
}

/** Those based elsewhere whose radius covers the filter's city. */
export function useVisitingInstallers(search: Search): PagedRead<InstallerCard> {
  const query = { ...searchQuery(search), based: 'elsewhere' };
  return usePages('installers', '/installers', query, search.filters.place !== undefined);
}

/** The nearest result of each search, to learn which have any. */
export function useNearestOfEach(searches: Search[]): Read<Page<InstallerCard>>[] {
  return useQueries({
    queries: searches.map((search) =>
      readOptions<Page<InstallerCard>>('installers', '/installers', {
        query: { ...searchQuery(search), sort: 'distance', limit: 1 },
      }),
    ),
  });
}

export function useTopRated(origin: Point | undefined): PagedRead<InstallerCard> {
  return usePages('installers', '/installers/top', originQuery(origin));
}

export function useInstaller(id: string, origin?: Point): Read<InstallerProfile> {
  return useRead('installers', `/installers/${id}`, { query: originQuery(origin) });
}

export function useOwnInstaller(): Read<InstallerProfile> {
  const account = useAccount();
  return useRead('installers', `/installers/${account?.id ?? ''}`, {
    enabled: account?.isPublished === true,
  });
}

export function useReviews(installerId: string): PagedRead<Review> {
  return usePages('installers', `/installers/${installerId}/reviews`);
}
