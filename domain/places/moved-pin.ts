/** Which town and village a pin belongs to after it is moved on the map. */

import { haversineKm, type Point } from '../geo';
import { LIMITS } from '../limits';
import { suggestPlace } from './nearest';
import { findCity, findCounty, type Place } from './register';

export type NamedPin = Pick<Place, 'lat' | 'lng' | 'countyCode' | 'city' | 'locality'>;

/** A move this short only finds the house within the place that was chosen. */
const NUDGE_KM = 3;

/** A locality that is not bundled starts at its town's centre, and 99% lie within this of it. */
const OUTSKIRTS_KM = 12;

function hasUnknownPosition({ countyCode, city, locality }: NamedPin): boolean {
  const isBundled = (place: Place): boolean => place.city === city && place.name === locality;
  return Boolean(locality) && !findCounty(countyCode)?.aliases.some(isBundled);
}

function staysInPlace(from: NamedPin, to: Point): boolean {
  const city = findCity(from.countyCode, from.city);
  const fromCentreKm = city ? haversineKm(city, to) : Infinity;
  if (hasUnknownPosition(from) && fromCentreKm <= OUTSKIRTS_KM) return true;
  return haversineKm(from, to) <= NUDGE_KM && fromCentreKm <= LIMITS.pinToCityKm;
}

/** What the person chose outweighs a guess from centres, unless the pin has clearly left it. */
export function movePin(from: NamedPin | undefined, to: Point): NamedPin {
  const { countyCode, city, locality } = from && staysInPlace(from, to) ? from : suggestPlace(to);
  return { lat: to.lat, lng: to.lng, countyCode, city, locality };
}
