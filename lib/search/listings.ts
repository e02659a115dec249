/** Who is on each of the server's lists and in what order, for answering from saved cards. */
import { haversineKm, measureFrom, type Point } from '@racord/domain/geo';
import { LIMITS } from '@racord/domain/limits';
import { findCity } from '@racord/domain/places/register';
import { byRating } from '@racord/domain/rating';
import type { InstallerCard } from '@racord/domain/schemas/installers';
import type { Sort } from '@racord/domain/schemas/search';

import { isAvailableAt, isListedAt } from './availability';
import { type Filters, radiusOf, type Search } from './filters';

export interface Listing {
  origin: Point | undefined;
  sort: Sort;
  includes: (card: InstallerCard, now: Date) => boolean;
}

function passesFilters(card: InstallerCard, { origin, filters }: Search, now: Date): boolean {
  const { categories, availableNow, coversOrigin } = filters;
  return (
    (categories.length === 0 || categories.some((one) => card.categories.includes(one))) &&
    haversineKm(origin, card) <= (radiusOf(filters) ?? Infinity) &&
    (!availableNow || isAvailableAt(card, now)) &&
    (!coversOrigin || measureFrom(origin, card).coversOrigin === true)
  );
}

function isBasedIn(
  card: InstallerCard,
  { countyCode = card.countyCode, place }: Pick<Filters, 'countyCode' | 'place'>,
): boolean {
  return card.countyCode === countyCode && (!place || card.city === place.city);
}

export function localListing(search: Search): Listing {
  return {
    origin: search.origin,
    sort: search.filters.sort,
    includes: (card, now) => isBasedIn(card, search.filters) && passesFilters(card, search, now),
  };
}

/** Those based elsewhere whose radius covers the centre of the filter's town or commune. */
export function visitorListing(search: Search): Listing {
  const { place } = search.filters;
  const centre = place && findCity(place.countyCode, place.city);
  return {
    ...localListing(search),
    includes: (card, now) =>
      !isBasedIn(card, search.filters) &&
      measureFrom(centre, card).coversOrigin === true &&
      passesFilters(card, search, now),
  };
}

export function topRatedListing(origin: Point | undefined, countyCode?: string): Listing {
  return {
    origin,
    sort: 'rating',
    includes: (card) =>
      card.ratingCount >= LIMITS.topRatedReviews && isBasedIn(card, { countyCode }),
  };
}

function compare({ origin, sort }: Listing, a: InstallerCard, b: InstallerCard): number {
  if (sort === 'rating' && byRating(a, b) !== 0) return byRating(a, b);
  const byPlace = origin
    ? haversineKm(origin, a) - haversineKm(origin, b) || a.lat - b.lat || a.lng - b.lng
    : 0;
  return byPlace || (a.id < b.id ? -1 : 1);
}

/** The distance is worked out afresh, since the phone may have moved. */
export function seenFrom(origin: Point | undefined, card: InstallerCard): InstallerCard {
  return { ...card, ...measureFrom(origin, card) };
}

/** What the server would list, if it had only these installers. */
export function listAmong(cards: InstallerCard[], listing: Listing, now: Date): InstallerCard[] {
  return cards
    .filter((card) => isListedAt(card, now) && listing.includes(card, now))
    .sort((a, b) => compare(listing, a, b))
    .map((card) => seenFrom(listing.origin, card));
}

/** The server's list so far. */
export interface Answer {
  cards: InstallerCard[];
  isComplete: boolean;
}

/** Those who should have been in the answer and are not. They have left, moved or been blocked. */
export function missingFrom(
  { cards, isComplete }: Answer,
  saved: InstallerCard[],
  listing: Listing,
  now: Date,
): InstallerCard[] {
  const answered = new Set(cards.map(({ id }) => id));
  const last = cards.at(-1);
  return listAmong(saved, listing, now).filter(
    (card) => !answered.has(card.id) && (isComplete || (last && compare(listing, card, last) < 0)),
  );
}
