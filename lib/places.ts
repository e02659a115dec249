/** Pins and places as screens need them. */
import { countyName } from '@racord/domain/places/register';
import type { Pin } from '@racord/domain/schemas/location';
import { placeName } from '@racord/domain/wording/format';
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

interface Named extends Pick<Pin, 'city' | 'countyCode'> {
  locality?: string | null;
}

/** "Luna de Sus, Florești, Cluj", but just "Brașov". */
export const cityLabel = ({ locality, city, countyCode }: Named): string =>
  placeName(locality, city, countyName(countyCode));

export const fullAddress = (place: Named & { address?: string }): string =>
  placeName(place.address, cityLabel(place));
