/** Guesses which place a pin is in. */

import { haversineKm, type Point } from '../geo';
import { allPlaces, type Place } from './register';

const PEOPLE_PER_KM2 = 10_000;

const kmFromEdge = (pin: Point, place: Place): number =>
  haversineKm(pin, place) - Math.sqrt(place.population / PEOPLE_PER_KM2 / Math.PI);

/** The best guess for a pin. It may be a village or sector, whose `city` is its unit. */
export function suggestPlace(pin: Point): Place {
  return allPlaces()
    .map((place) => ({ place, km: kmFromEdge(pin, place) }))
    .reduce((best, next) => (next.km < best.km ? next : best)).place;
}
