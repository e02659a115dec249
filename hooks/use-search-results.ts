import type { InstallerCard } from '@racord/domain/schemas/installers';
import { useEffect } from 'react';

import type { PagedRead } from '@/lib/api/cache';
import { useInstallerSearch, useVisitingInstallers } from '@/lib/api/installers';
import { rememberResults, searchAmong, useLastResults } from '@/lib/search/last-results';
import type { Search } from '@/lib/search/state';

import { useOnline } from './use-online';

export interface SearchResults {
  /** The list that is being paged: the locals, and after their last page the visitors. */
  read: PagedRead<InstallerCard>;
  locals: InstallerCard[] | undefined;
  /** Based elsewhere, with a radius that covers the filter's city. */
  visitors: InstallerCard[];
  /** These are the last search's results, because this one cannot be made. */
  saved: boolean;
}

export function useSearchResults(search: Search): SearchResults {
  const online = useOnline();
  const { cards } = useLastResults();
  const localRead = useInstallerSearch(search);
  const visitorRead = useVisitingInstallers(search);
  const visitorsFollow =
    search.filters.place !== undefined && localRead.isSuccess && !localRead.hasNextPage;
  const locals = localRead.data;
  const visitors = visitorsFollow ? visitorRead.data : undefined;

  useEffect(() => {
    if (locals) rememberResults([...locals, ...(visitors ?? [])]);
  }, [locals, visitors]);

  const fallback = !locals && (!online || localRead.isError) ? searchAmong(cards, search) : [];
  const saved = fallback.length > 0;
  const refetch: PagedRead<InstallerCard>['refetch'] = () =>
    localRead.refetch().then(() => visitorRead.refetch());
  return {
    read: visitorsFollow ? { ...visitorRead, refetch } : localRead,
    locals: saved ? fallback : locals,
    visitors: visitors ?? [],
    saved,
  };
}
