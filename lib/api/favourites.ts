import { LIMITS } from '@racord/domain/limits';
import type { FavouriteState, InstallerCard } from '@racord/domain/schemas/installers';
import type {
  UseInfiniteQueryResult,
  UseMutationResult,
  UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { saveFavourite, useSavedFavourites } from '../search/saved-cards';
import { useAccount } from '../session';
import { setQueryData } from './cache';
import { call } from './client';
import { useApiMutation } from './mutations';
import { useApiInfiniteQuery, useApiQuery } from './queries';

/** The cards come without distances, and are saved for a start with no network. */
export function useFavourites(): UseInfiniteQueryResult<InstallerCard[]> {
  const query = useApiInfiniteQuery<InstallerCard>(
    'favourites',
    '/favourites',
    { limit: LIMITS.page.max },
    useAccount()?.role === 'client',
  );
  const { data: cards } = query;
  useEffect(() => {
    if (cards) useSavedFavourites.setState({ cards });
  }, [cards]);
  return query;
}

export function useFavourite(installerId: string): UseQueryResult<FavouriteState> {
  return useApiQuery('favourites', `/favourites/${installerId}`, {
    enabled: useAccount()?.role === 'client',
  });
}

export function useSetFavourite(
  installer: InstallerCard,
): UseMutationResult<unknown, Error, boolean> {
  const path = `/favourites/${installer.id}`;
  return useApiMutation({
    mutationFn: async (saved) => {
      await call(saved ? 'PUT' : 'DELETE', path);
      setQueryData('favourites', path, { saved });
      saveFavourite(installer, saved);
    },
    invalidates: ['favourites'],
  });
}
