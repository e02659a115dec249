/** What a search is: a place to measure from, and filters. */
import type { Point } from '@racord/domain/geo';
import { PLACE_KINDS } from '@racord/domain/places/packed';
import type { Place } from '@racord/domain/places/register';
import { category } from '@racord/domain/schemas/fields';
import { point } from '@racord/domain/schemas/location';
import { SORTS } from '@racord/domain/schemas/search';
import { z } from 'zod';

import { savedPin } from '../places';

export const savedOrigin = point.extend({
  name: z.string(),
  locality: z.string().optional(),
  fromDevice: z.boolean(),
  /** It is where the phone last was, and stands in until the phone can be located again. */
  isLastPosition: z.boolean().optional(),
});
export type Origin = z.output<typeof savedOrigin>;

export const savedFilters = z.object({
  radiusKm: z.number().optional(),
  categories: z.array(category),
  countyCode: z.string().optional(),
  /** A town, commune or village of that county. */
  place: savedPin
    .extend({
      name: z.string(),
      kind: z.enum(PLACE_KINDS),
      locality: z.string().optional(),
      population: z.number(),
    })
    .optional(),
  /** The person asked to measure from `place`, though the phone has a position. */
  fromPlace: z.literal(true).optional(),
  availableNow: z.literal(true).optional(),
  coversOrigin: z.literal(true).optional(),
  sort: z.enum(SORTS),
});
export type Filters = z.output<typeof savedFilters>;

export interface Search {
  origin: Origin;
  filters: Filters;
}

export const DISTANCE_CAPS_KM = [5, 10, 25, 50, 100];

/** With no bound at all, "Best rated" would list the whole country. */
const BEST_RATED_KM = 50;

export const NO_FILTERS: Filters = { categories: [], sort: 'distance' };

export const ANY_PLACE: Partial<Filters> = {
  countyCode: undefined,
  place: undefined,
  fromPlace: undefined,
};

export const originAt = ({ lat, lng, name, locality }: Place): Origin => ({
  lat,
  lng,
  name,
  locality,
  fromDevice: false,
});

/** Without a device position, a town filter measures from that town for as long as it is on. */
export function originOf(
  own: Origin | undefined,
  { place, fromPlace }: Pick<Filters, 'place' | 'fromPlace'>,
): Origin | undefined {
  return place && (fromPlace ?? !own?.fromDevice) ? originAt(place) : own;
}

/** The cap that applies while none is chosen. It is never stored, so it goes with its cause. */
export function impliedRadiusKm({ sort, countyCode }: Filters): number | undefined {
  return sort === 'rating' && !countyCode ? BEST_RATED_KM : undefined;
}

export const radiusOf = (filters: Filters): number | undefined =>
  filters.radiusKm ?? impliedRadiusKm(filters);

export function countFilters(filters: Filters): number {
  const { countyCode, categories, availableNow, coversOrigin } = filters;
  return [radiusOf(filters), countyCode, categories[0], availableNow, coversOrigin].filter(Boolean)
    .length;
}

export const originQuery = (origin: Point | undefined): { lat?: number; lng?: number } => ({
  lat: origin?.lat,
  lng: origin?.lng,
});

export function searchQuery({
  origin,
  filters,
}: Search): Record<string, string | number | boolean | string[] | undefined> {
  const { categories, countyCode, place, availableNow, coversOrigin, sort } = filters;
  return {
    ...originQuery(origin),
    radiusKm: radiusOf(filters),
    category: categories,
    countyCode,
    city: place?.city,
    availableNow,
    coversOrigin,
    sort,
  };
}
