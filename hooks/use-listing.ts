import type { InstallerCard } from '@racord/domain/schemas/installers';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { listAmong, type Listing } from '@/lib/search/listings';
import { saveAnswer, useLastResults } from '@/lib/search/saved-cards';

import { useNow } from './use-now';
import { useOnline } from './use-online';

export interface Listed {
  /** The server's list or, until it comes, the saved cards that fit. Undefined with neither. */
  cards: InstallerCard[] | undefined;
  /** The server's list has not come, and is not on its way. */
  isUnanswered: boolean;
}

export function useListing(
  { data, hasNextPage, isError }: UseInfiniteQueryResult<InstallerCard[]>,
  listing: Listing,
): Listed {
  const now = useNow();
  const online = useOnline();
  const saved = useLastResults(({ cards }) => (data ? undefined : cards));

  const save = useEffectEvent((cards: InstallerCard[]) =>
    saveAnswer({ cards, isComplete: !hasNextPage }, listing),
  );
  useEffect(() => {
    if (data) save(data);
  }, [data]);

  const fitting = saved ? listAmong(saved, listing, now) : [];
  return {
    cards: fitting.length > 0 ? fitting : data,
    isUnanswered: !data && (isError || !online),
  };
}
