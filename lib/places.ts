/** Pins and places as screens need them. */
import type { Point } from '@racord/domain/geo';
import { suggestPlace } from '@racord/domain/places/nearest';
import { countyName } from '@racord/domain/places/register';
import type { Pin } from '@racord/domain/schemas/location';
import { z } from 'zod';

export const ROMANIA = { centre: { lat: 45.9, lng: 25 }, radiusKm: 330 };

/** Unlike `pinInput` it takes a pin that is not valid yet, which the person has still to correct. */
export const savedPin = z.object({
  lat: z.number(),
  lng: z.number(),
  countyCode: z.string(),
  city: z.string(),
});

export const pinOf = ({ lat, lng, countyCode, city }: Pin): Pin => ({ lat, lng, countyCode, city });

/** A point with the county and city that it most likely belongs to. */
export const pinAt = ({ lat, lng }: Point): Pin =>
  pinOf({ ...suggestPlace({ lat, lng }), lat, lng });

/** "Florești, Cluj", but just "Brașov". */
export function cityLabel({ city, countyCode }: Pick<Pin, 'city' | 'countyCode'>): string {
  return [...new Set([city, countyName(countyCode)])].join(', ');
}

export function fullAddress(
  place: Pick<Pin, 'city' | 'countyCode'> & { address?: string },
): string {
  return [place.address, cityLabel(place)].filter(Boolean).join(', ');
}
