/** The last search's cards, which are public: the only server data that goes to disk. */
import { haversineKm, measureFrom } from '@racord/domain/geo';
import { LIMITS } from '@racord/domain/limits';
import type { InstallerCard } from '@racord/domain/schemas/installers';

import { createSavedStore } from '../saved-state';
import type { Search } from './state';

export const useLastResults = createSavedStore<{ cards: InstallerCard[] }>(
  { name: 'last-results', personal: true },
  { cards: [] },
);

export function rememberResults(cards: InstallerCard[]): void {
  if (cards.length > 0) useLastResults.setState({ cards: cards.slice(0, LIMITS.page.max) });
}

/** Distances are worked out afresh, since the phone may have moved. "Available now" cannot be. */
export function remeasure(cards: InstallerCard[], { origin, filters }: Search): InstallerCard[] {
  const measured = cards.map((card) => ({
    ...card,
    ...measureFrom(origin, card),
    availableNow: false,
  }));
  return filters.sort === 'rating'
    ? measured
    : measured.sort((a, b) => haversineKm(origin, a) - haversineKm(origin, b));
}
