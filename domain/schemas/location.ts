/** Points and places as calls give them. */
import { z } from 'zod';

import { haversineKm, type Point } from '../geo';
import { LIMITS } from '../limits';
import { isInRomania } from '../places/border';
import { findCity, findCounty, type Place } from '../places/register';
import { flag, queryNumber, requiredText } from './fields';

/** A point with the town or commune that it belongs to. */
export interface Pin extends Point {
  countyCode: string;
  city: string;
}

/** A vanishingly small angle would underflow in PostgreSQL's trigonometry. */
const degrees = (bound: number): z.ZodNumber =>
  z
    .number()
    .min(-bound)
    .max(bound)
    .overwrite((angle) => (Math.abs(angle) < 1e-9 ? 0 : angle));

const lat = degrees(90);
const lng = degrees(180);

export const point = z.object({ lat, lng });
export const pointQuery = z.object({ lat: queryNumber(lat), lng: queryNumber(lng) });

export const pinFields = {
  lat,
  lng,
  countyCode: z
    .string()
    .trim()
    .toUpperCase()
    .refine((code) => findCounty(code) !== undefined, 'unknown_county'),
  city: requiredText(LIMITS.name),
};

export function knownCity(
  countyCode: string,
  typed: string,
  context: z.RefinementCtx,
): Place | undefined {
  const city = findCity(countyCode, typed);
  if (!city) flag(context, 'city', 'unknown_city', typed);
  return city;
}

/** Refuses a pin abroad or far from its city, and gives the city its official spelling. */
export function settlePin<Input extends Pin>(input: Input, context: z.RefinementCtx): Input {
  const city = knownCity(input.countyCode, input.city, context);
  if (!city) return z.NEVER;
  if (!isInRomania(input)) flag(context, 'lat', 'outside_romania');
  else if (haversineKm(input, city) > LIMITS.pinToCityKm)
    flag(context, 'city', 'far_from_city', city.name);
  return { ...input, city: city.name };
}

export const pinInput = z.object(pinFields).transform(settlePin);

/** An optional point: half of one is an error. */
export function givenPoint(
  { lat, lng }: Partial<Point>,
  context: z.RefinementCtx,
): Point | undefined {
  if (lat !== undefined && lng !== undefined) return { lat, lng };
  if (lat !== undefined) flag(context, 'lng', 'required');
  if (lng !== undefined) flag(context, 'lat', 'required');
  return undefined;
}
