/** Guesses which place a pin is in. */

import { haversineKm, type Point } from '../geo';
import { allPlaces, type Place } from './register';

/**
 * A city's outskirts are often nearer to a village than to its own centre, so distance is divided
 * by this power of the population. With more, Bucharest swallows villages of Ilfov.
 */
const SIZE_EXPONENT = 0.25;

/** The best guess for a pin. It may be a village or sector, whose `city` is its town or commune. */
export function suggestPlace(pin: Point): Place {
  let least = Infinity;
  let best: Place | undefined;
  for (const place of allPlaces()) {
    const remoteness = haversineKm(pin, place) / place.population ** SIZE_EXPONENT;
    if (remoteness < least) {
      least = remoteness;
      best = place;
    }
  }
  if (!best) throw new RangeError('A pin needs finite coordinates');
  return best;
}
