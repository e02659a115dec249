/** Where distances are measured from, and the filters. Both are remembered. */
import { type Point, roundPin } from '@racord/domain/geo';
import { suggestPlace } from '@racord/domain/places/nearest';
import { PLACE_KINDS } from '@racord/domain/places/packed';
import type { Place } from '@racord/domain/places/register';
import { category } from '@racord/domain/schemas/fields';
import { point } from '@racord/domain/schemas/location';
import { type Sort, SORTS } from '@racord/domain/schemas/search';
import { z } from 'zod';

import { savedPin } from '../places';
import { createSavedStore } from '../saved-state';

const savedOrigin = point.extend({ name: z.string(), fromDevice: z.boolean() });
export type Origin = z.output<typeof savedOrigin>;

const savedFilters = z.object({
  radiusKm: z.number().optional(),
  categories: z.array(category),
  countyCode: z.string().optional(),
  /** A town, commune or village of that county. */
  place: savedPin
    .extend({ name: z.string(), kind: z.enum(PLACE_KINDS), population: z.number() })
    .optional(),
  sort: z.enum(SORTS),
});
export type Filters = z.output<typeof savedFilters>;

export interface Search {
  origin: Origin;
  filters: Filters;
}

export const DISTANCE_CAPS_KM = [5, 10, 25, 50, 100];

export const NO_FILTERS: Filters = { categories: [], sort: 'distance' };

export const useSearch = createSavedStore(
  {
    name: 'search',
    personal: true,
    version: 1,
    schema: z.object({ origin: savedOrigin.optional(), filters: savedFilters }),
  },
  { filters: NO_FILTERS },
);

export const useOrigin = (): Origin | undefined => useSearch(({ origin }) => origin);

export const originAt = ({ lat, lng, name }: Place): Origin => ({
  lat,
  lng,
  name,
  fromDevice: false,
});

export function measureFromPlace(place: Place): void {
  useSearch.setState({ origin: originAt(place) });
}

/** Rounded, so that the exact position never leaves the phone for a search. */
export function measureFromDevice(position: Point): void {
  useSearch.setState({
    origin: { ...roundPin(position), name: suggestPlace(position).name, fromDevice: true },
  });
}

/** Without a device position, a newly chosen city also becomes the origin. */
export function applyFilters(filters: Filters): void {
  const { origin, filters: before } = useSearch.getState();
  if (filters.place && filters.place !== before.place && !origin?.fromDevice)
    measureFromPlace(filters.place);
  useSearch.setState({ filters });
}

export function isFiltered({ radiusKm, categories, countyCode }: Filters): boolean {
  return radiusKm !== undefined || categories.length > 0 || countyCode !== undefined;
}

/** "Best rated" with no bound would list the whole country, so it brings a distance cap along. */
export function sortedBy(filters: Filters, sort: Sort): Filters {
  const unbounded = filters.radiusKm === undefined && filters.countyCode === undefined;
  return { ...filters, sort, ...(sort === 'rating' && unbounded && { radiusKm: 50 }) };
}
