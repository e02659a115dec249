import type { InstallerCard } from '@racord/domain/schemas/installers';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { useInstallerSearch, useVisitingInstallers } from '@/lib/api/installers';
import { isAvailableAt } from '@/lib/search/availability';
import type { Search } from '@/lib/search/filters';
import { localListing, visitorListing } from '@/lib/search/listings';

import { useListing } from './use-listing';
import { useNow } from './use-now';

export interface SearchResults {
  /** The list that is being paged: the locals, and after their last page the visitors. */
  query: UseInfiniteQueryResult<InstallerCard[]>;
  locals: InstallerCard[] | undefined;
  /** Based elsewhere, with a radius that covers the filter's city. */
  visitors: InstallerCard[];
  /** The server has said that there are no locals. */
  isEmpty: boolean;
  /** These are saved cards, and the search cannot be made. */
  isUnanswered: boolean;
  visitorsFailed: boolean;
}

export function useSearchResults(search: Search): SearchResults {
  const now = useNow();
  const { place, availableNow } = search.filters;
  const localQuery = useInstallerSearch(search);
  const visitorQuery = useVisitingInstallers(search);
  const local = useListing(localQuery, localListing(search));
  const visiting = useListing(visitorQuery, visitorListing(search));

  // Hours end while the list is on screen, also with no network to say so.
  const stillFitting = (cards: InstallerCard[] | undefined): InstallerCard[] | undefined =>
    availableNow ? cards?.filter((card) => isAvailableAt(card, now)) : cards;
  const locals = stillFitting(local.cards);
  const visitors = localQuery.hasNextPage ? undefined : stillFitting(visiting.cards);

  const visitorsFollow = place && localQuery.data && !localQuery.hasNextPage;
  const refetch: SearchResults['query']['refetch'] = () =>
    localQuery.refetch().then(() => visitorQuery.refetch());
  return {
    query: visitorsFollow ? { ...visitorQuery, refetch } : localQuery,
    locals: locals ?? (local.isUnanswered && visitors?.length ? [] : undefined),
    visitors: visitors ?? [],
    isEmpty: localQuery.data !== undefined && locals?.length === 0,
    isUnanswered: local.isUnanswered,
    visitorsFailed: Boolean(visitorsFollow) && visiting.isUnanswered,
  };
}
