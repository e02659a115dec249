/** Installers' cards that are kept on the phone, so that they show at once and with no network. */
import type { Category } from '@racord/domain/categories';
import { type InstallerCard, installerCard } from '@racord/domain/schemas/installers';
import { replaceEqualDeep } from '@tanstack/react-query';
import { z } from 'zod';

import { serverNow } from '../clock';
import { createSavedStore } from '../saved-state';
import { type Answer, type Listing, missingFrom } from './listings';

/** One list fills half at most, so it never pushes out all that earlier searches found. */
const MOST_CARDS = { fromOneList: 100, inAll: 200 };

/** Release 1.0.0 saved neither of the last two fields, and a newer server may add a category. */
const savedCard = installerCard.extend({
  categories: z.array(z.custom<Category>((value) => typeof value === 'string')),
  isPublished: z.boolean().default(true),
  availableUntil: installerCard.shape.availableUntil.default(null),
});

const options = { personal: true, version: 1, schema: z.object({ cards: z.array(savedCard) }) };

export const useLastResults = createSavedStore({ ...options, name: 'last-results' }, { cards: [] });

export const useSavedFavourites = createSavedStore(
  { ...options, name: 'favourites' },
  { cards: [] },
);

export function saveAnswer(answer: Answer, listing: Listing): void {
  const { cards: saved } = useLastResults.getState();
  const fresh = answer.cards.slice(0, MOST_CARDS.fromOneList);
  const outdated = [...fresh, ...missingFrom(answer, saved, listing, serverNow())];
  const outdatedIds = new Set(outdated.map(({ id }) => id));
  const kept = saved.filter(({ id }) => !outdatedIds.has(id));
  useLastResults.setState({ cards: [...fresh, ...kept].slice(0, MOST_CARDS.inAll) });
}

export function saveFavourite(card: InstallerCard, isFavourite: boolean): void {
  const others = useSavedFavourites.getState().cards.filter(({ id }) => id !== card.id);
  useSavedFavourites.setState({ cards: isFavourite ? [card, ...others] : others });
}

/** Brings every saved card of this installer up to date, or removes them if none is given. */
export function replaceSavedCard(id: string, fresh?: InstallerCard): void {
  const replacement = savedCard.safeParse(fresh).data ?? [];
  for (const store of [useLastResults, useSavedFavourites]) {
    const { cards } = store.getState();
    const replaced = cards.flatMap((card) => (card.id === id ? replacement : card));
    if (replaceEqualDeep(cards, replaced) !== cards) store.setState({ cards: replaced });
  }
}

export function useSavedCard(id: string): InstallerCard | undefined {
  const find = ({ cards }: { cards: InstallerCard[] }): InstallerCard | undefined =>
    cards.find((card) => card.id === id);
  const favourite = useSavedFavourites(find);
  const result = useLastResults(find);
  return favourite ?? result;
}
