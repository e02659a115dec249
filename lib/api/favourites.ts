import type { Point } from '@racord/domain/geo';
import type { FavouriteState, InstallerCard } from '@racord/domain/schemas/installers';

import { useAccount } from '../session';
import {
  type Change,
  type PagedRead,
  type Read,
  remember,
  useChange,
  usePages,
  useRead,
} from './cache';
import { call } from './client';
import { originQuery } from './installers';

export function useFavourites(origin: Point | undefined): PagedRead<InstallerCard> {
  return usePages('favourites', '/favourites', originQuery(origin));
}

export function useFavourite(installerId: string): Read<FavouriteState> {
  return useRead('favourites', `/favourites/${installerId}`, {
    enabled: useAccount()?.role === 'client',
  });
}

export function useSetFavourite(installerId: string): Change<boolean> {
  const path = `/favourites/${installerId}`;
  return useChange(
    async (saved) => {
      await call(saved ? 'PUT' : 'DELETE', path);
      remember('favourites', path, { saved });
    },
    { refreshes: ['favourites'] },
  );
}
