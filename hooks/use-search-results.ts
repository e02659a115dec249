import type { InstallerCard } from '@racord/domain/schemas/installers';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useInstallerSearch, useVisitingInstallers } from '@/lib/api/installers';
import { rememberResults, searchAmong, useLastResults } from '@/lib/search/last-results';
import type { Search } from '@/lib/search/state';

import { useOnline } from './use-online';

export interface SearchResults {
  /** The list that is being paged: the locals, and after their last page the visitors. */
  query: UseInfiniteQueryResult<InstallerCard[]>;
  locals: InstallerCard[] | undefined;
  /** Based elsewhere, with a radius that covers the filter's city. */
  visitors: InstallerCard[];
  /** These are the last search's results, because this one cannot be made. */
  saved: boolean;
}

export function useSearchResults(search: Search): SearchResults {
  const online = useOnline();
  const { cards } = useLastResults();
  const localQuery = useInstallerSearch(search);
  const visitorQuery = useVisitingInstallers(search);
  const visitorsFollow =
    search.filters.place !== undefined && localQuery.isSuccess && !localQuery.hasNextPage;
  const locals = localQuery.data;
  const visitors = visitorsFollow ? visitorQuery.data : undefined;

  useEffect(() => {
    if (locals) rememberResults([...locals, ...(visitors ?? [])]);
  }, [locals, visitors]);

  const fallback = !locals && (!online || localQuery.isError) ? searchAmong(cards, search) : [];
  const saved = fallback.length > 0;
  const refetch: UseInfiniteQueryResult<InstallerCard[]>['refetch'] = () =>
    localQuery.refetch().then(() => visitorQuery.refetch());
  return {
    query: visitorsFollow ? { ...visitorQuery, refetch } : localQuery,
    locals: saved ? fallback : locals,
    visitors: visitors ?? [],
    saved,
  };
}
