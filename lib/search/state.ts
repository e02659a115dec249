/** The person's own place, and the filters. Both are remembered. */
import type { Category } from '@racord/domain/categories';
import { haversineKm, type Point, roundPin } from '@racord/domain/geo';
import { suggestPlace } from '@racord/domain/places/nearest';
import type { Place } from '@racord/domain/places/register';
import { z } from 'zod';

import { createSavedStore } from '../saved-state';
import {
  ANY_PLACE,
  type Filters,
  NO_FILTERS,
  type Origin,
  originAt,
  originOf,
  savedFilters,
  savedOrigin,
} from './filters';

/** A phone that lies still reports positions this far apart, which is no reason to search again. */
const DRIFT_KM = 0.15;

export const useSearch = createSavedStore(
  {
    name: 'search',
    personal: true,
    version: 1,
    schema: z.object({ origin: savedOrigin.optional(), filters: savedFilters }),
  },
  { filters: NO_FILTERS },
);

/** Where distances are measured from. */
export function useOrigin(): Origin | undefined {
  const own = useSearch(({ origin }) => origin);
  const place = useSearch(({ filters }) => filters.place);
  const fromPlace = useSearch(({ filters }) => filters.fromPlace);
  return originOf(own, { place, fromPlace });
}

/** The county of the person's own place, whatever town they filter by. */
export function useOwnCountyCode(): string | undefined {
  const own = useSearch(({ origin }) => origin);
  const place = own && suggestPlace(own);
  return place?.countyCode;
}

export function applyFilters(filters: Filters): void {
  useSearch.setState({ filters });
}

/** A place that the person chooses ends the filter by another town or county. */
function chooseOrigin(origin: Origin, countyCode: string): void {
  const { filters } = useSearch.getState();
  const stillFits = !filters.place && filters.countyCode === countyCode;
  useSearch.setState({ origin, filters: stillFits ? filters : { ...filters, ...ANY_PLACE } });
}

/** Rounded, so that the exact position never leaves the phone for a search. */
const deviceOrigin = (position: Point, { name }: Place): Origin => ({
  ...roundPin(position),
  name,
  fromDevice: true,
});

export function choosePlace(place: Place): void {
  chooseOrigin(originAt(place), place.countyCode);
}

export function choosePosition(position: Point): void {
  const place = suggestPlace(position);
  chooseOrigin(deviceOrigin(position, place), place.countyCode);
}

export const isChosen = (origin: Origin | undefined): boolean =>
  origin !== undefined && !origin.fromDevice && !origin.isLastPosition;

/** For a position that nobody asked for. It never replaces a chosen place. */
export function followPosition(position: Point): void {
  const { origin } = useSearch.getState();
  if (isChosen(origin) || (origin?.fromDevice && haversineKm(origin, position) < DRIFT_KM)) return;
  useSearch.setState({ origin: deviceOrigin(position, suggestPlace(position)) });
}

/** The last position stays, as a place that no longer claims to be where the phone is. */
export function losePosition(): void {
  const { origin } = useSearch.getState();
  if (origin?.fromDevice)
    useSearch.setState({ origin: { ...origin, fromDevice: false, isLastPosition: true } });
}

/** What a new request can start from. A device position is not a chosen place. */
export function chosenInSearch(): { category?: Category; place?: Place } {
  const { origin, filters } = useSearch.getState();
  const [only, another] = filters.categories;
  const own = origin && isChosen(origin) ? suggestPlace(origin) : undefined;
  return {
    category: another ? undefined : only,
    place: filters.place ?? (own && { ...own, locality: origin?.locality ?? own.locality }),
  };
}
