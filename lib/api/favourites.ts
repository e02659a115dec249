import type { Point } from '@racord/domain/geo';
import type { FavouriteState, InstallerCard } from '@racord/domain/schemas/installers';
import type {
  UseInfiniteQueryResult,
  UseMutationResult,
  UseQueryResult,
} from '@tanstack/react-query';

import { useAccount } from '../session';
import { setQueryData } from './cache';
import { call } from './client';
import { originQuery } from './installers';
import { useApiMutation } from './mutations';
import { useApiInfiniteQuery, useApiQuery } from './queries';

export function useFavourites(origin: Point | undefined): UseInfiniteQueryResult<InstallerCard[]> {
  return useApiInfiniteQuery('favourites', '/favourites', originQuery(origin));
}

export function useFavourite(installerId: string): UseQueryResult<FavouriteState> {
  return useApiQuery('favourites', `/favourites/${installerId}`, {
    enabled: useAccount()?.role === 'client',
  });
}

export function useSetFavourite(installerId: string): UseMutationResult<unknown, Error, boolean> {
  const path = `/favourites/${installerId}`;
  return useApiMutation({
    mutationFn: async (saved) => {
      await call(saved ? 'PUT' : 'DELETE', path);
      setQueryData('favourites', path, { saved });
    },
    invalidates: ['favourites'],
  });
}
