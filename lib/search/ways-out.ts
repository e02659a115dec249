/** The ways to loosen a search that found nobody, gentlest first. */
import { haversineKm } from '@racord/domain/geo';
import type { InstallerCard } from '@racord/domain/schemas/installers';

import { DISTANCE_CAPS_KM, NO_FILTERS, originAt, type Search } from './state';

export interface WayOut extends Search {
  step: 'fromCity' | 'wider' | 'wholeCounty' | 'anyPlace' | 'anyCategory' | 'noFilters';
}

export function waysOut({ origin, filters }: Search): WayOut[] {
  const { radiusKm, place, countyCode, categories } = filters;
  const ways: WayOut[] = [];
  if (radiusKm && place) ways.push({ step: 'fromCity', origin: originAt(place), filters });
  if (radiusKm) ways.push({ step: 'wider', origin, filters: { ...filters, radiusKm: undefined } });
  if (place) ways.push({ step: 'wholeCounty', origin, filters: { ...filters, place: undefined } });
  if (countyCode)
    ways.push({
      step: 'anyPlace',
      origin,
      filters: { ...filters, place: undefined, countyCode: undefined },
    });
  if (categories.length > 0)
    ways.push({ step: 'anyCategory', origin, filters: { ...filters, categories: [] } });
  if ([radiusKm, countyCode, categories[0]].filter(Boolean).length > 1)
    ways.push({ step: 'noFilters', origin, filters: NO_FILTERS });
  return ways;
}

/** Keeps the ways that found someone. A wider distance becomes the smallest cap that reaches them. */
export function worthOffering(
  ways: WayOut[],
  nearestOfEach: (InstallerCard | undefined)[],
): WayOut[] {
  const working = ways.flatMap((way, index) => {
    const nearest = nearestOfEach[index];
    if (!nearest) return [];
    const radiusKm = DISTANCE_CAPS_KM.find((cap) => cap > haversineKm(way.origin, nearest));
    return way.step === 'wider' ? { ...way, filters: { ...way.filters, radiusKm } } : way;
  });
  return working.length > 1 ? working.filter(({ step }) => step !== 'noFilters') : working;
}
