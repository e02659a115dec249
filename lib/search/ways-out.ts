/** The ways to loosen a search that found nobody, gentlest first. */
import { haversineKm } from '@racord/domain/geo';
import type { InstallerCard } from '@racord/domain/schemas/installers';

import {
  ANY_PLACE,
  countFilters,
  DISTANCE_CAPS_KM,
  type Filters,
  impliedRadiusKm,
  NO_FILTERS,
  type Origin,
  originOf,
  radiusOf,
  type Search,
} from './filters';

export interface WayOut extends Search {
  step:
    | 'fromCity'
    | 'wider'
    | 'wholeCounty'
    | 'anyTime'
    | 'anyArea'
    | 'anyPlace'
    | 'anyCategory'
    | 'noFilters';
}

/** "Best rated" would bring a cap of its own, so it gives way to the nearest. */
function atAnyDistance(filters: Filters): Partial<Filters> {
  return { radiusKm: undefined, sort: impliedRadiusKm(filters) ? 'distance' : filters.sort };
}

/** Each way is measured from where the search would be once it is taken. */
export function waysOut({ origin, filters }: Search, own: Origin | undefined): WayOut[] {
  const { radiusKm, place, countyCode, categories, availableNow, coversOrigin } = filters;
  const ways: WayOut[] = [];
  const offer = (step: WayOut['step'], changes: Partial<Filters>, base = filters): void => {
    const loosened = { ...base, ...changes };
    ways.push({ step, origin: originOf(own, loosened) ?? origin, filters: loosened });
  };
  if (place && origin.fromDevice && (radiusKm ?? coversOrigin))
    offer('fromCity', { fromPlace: true });
  if (radiusOf(filters)) offer('wider', atAnyDistance(filters));
  if (place) offer('wholeCounty', { ...ANY_PLACE, countyCode, radiusKm: undefined });
  if (availableNow) offer('anyTime', { availableNow: undefined });
  if (coversOrigin) offer('anyArea', { coversOrigin: undefined });
  if (countyCode) offer('anyPlace', ANY_PLACE);
  if (categories.length > 0) offer('anyCategory', { categories: [] });
  if (countFilters(filters) > 1) offer('noFilters', {}, NO_FILTERS);
  return ways;
}

/** Keeps the ways that found someone. A wider distance becomes the smallest cap that reaches them. */
export function worthOffering(
  ways: WayOut[],
  nearestOfEach: (InstallerCard | undefined)[],
  { sort }: Filters,
): WayOut[] {
  const working = ways.flatMap((way, index) => {
    const nearest = nearestOfEach[index];
    if (!nearest) return [];
    const radiusKm = DISTANCE_CAPS_KM.find((cap) => cap > haversineKm(way.origin, nearest));
    return way.step === 'wider' && radiusKm
      ? { ...way, filters: { ...way.filters, radiusKm, sort } }
      : way;
  });
  return working.length > 1 ? working.filter(({ step }) => step !== 'noFilters') : working;
}
