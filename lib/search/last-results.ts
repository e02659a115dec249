/** The last search's cards, which are public: the only server data that goes to disk. */
import { haversineKm, measureFrom, type Point } from '@racord/domain/geo';
import { LIMITS } from '@racord/domain/limits';
import { installerCard, type InstallerCard } from '@racord/domain/schemas/installers';
import { z } from 'zod';

import { createSavedStore } from '../saved-state';
import type { Search } from './state';

export const useLastResults = createSavedStore(
  {
    name: 'last-results',
    personal: true,
    version: 1,
    schema: z.object({ cards: z.array(installerCard) }),
  },
  { cards: [] },
);

export function rememberResults(cards: InstallerCard[]): void {
  if (cards.length > 0) useLastResults.setState({ cards: cards.slice(0, LIMITS.page.max) });
}

function passes(card: InstallerCard, { origin, filters }: Search): boolean {
  const { categories, radiusKm = Infinity, countyCode = card.countyCode, place } = filters;
  const isBasedThere = card.countyCode === countyCode && (!place || card.city === place.city);
  return (
    (categories.length === 0 || categories.some((one) => card.categories.includes(one))) &&
    haversineKm(origin, card) <= radiusKm &&
    (isBasedThere || measureFrom(place, card).coversOrigin === true)
  );
}

/** The distance is worked out afresh, since the phone may have moved. "Available now" cannot be. */
export function seenFrom(origin: Point | undefined, card: InstallerCard): InstallerCard {
  return { ...card, ...measureFrom(origin, card), availableNow: false };
}

/** Answers a search from saved cards alone. */
export function searchAmong(cards: InstallerCard[], search: Search): InstallerCard[] {
  const { origin, filters } = search;
  const found = cards.filter((card) => passes(card, search)).map((card) => seenFrom(origin, card));
  return filters.sort === 'rating'
    ? found
    : found.sort((a, b) => haversineKm(origin, a) - haversineKm(origin, b));
}
