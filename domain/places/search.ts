/** The picker's search as you type. */

import { PLACE_KINDS } from './packed';
import { readings, type Reading } from './readings';
import { allPlaces, type Place } from './register';
import { spellingsByWord } from './spelling';

export interface PlaceSearchOptions {
  countyCode?: string;
  limit?: number;
}

/** One spelling of a place's name, from one of its words to the end. */
interface Entry {
  spelling: string;
  isWholeName: boolean;
  place: Place;
}

const DEFAULT_LIMIT = 30;

/** Entries by their first letter, each list in order of importance, so a search never sorts. */
let index: Map<string, Entry[]> | undefined;

function byImportance(): Place[] {
  return PLACE_KINDS.flatMap((kind) => {
    const places = allPlaces().filter((place) => place.kind === kind);
    // Sectors read best by number.
    return kind === 'sector' ? places : places.sort((a, b) => b.population - a.population);
  });
}

function buildIndex(): Map<string, Entry[]> {
  const byInitial = new Map<string, Entry[]>();
  for (const place of byImportance()) {
    spellingsByWord(place.name).forEach((spellings, word) => {
      for (const spelling of spellings) {
        const entries = byInitial.get(spelling.charAt(0)) ?? [];
        entries.push({ spelling, isWholeName: word === 0, place });
        byInitial.set(spelling.charAt(0), entries);
      }
    });
  }
  return byInitial;
}

function matches({ name, kinds, countyCodes }: Reading): Place[] {
  index ??= buildIndex();
  const exact: Place[] = [];
  const byStart: Place[] = [];
  const byLaterWord: Place[] = [];
  for (const { spelling, isWholeName, place } of index.get(name.charAt(0)) ?? []) {
    if (!spelling.startsWith(name)) continue;
    if (kinds && !kinds.includes(place.kind)) continue;
    if (countyCodes && !countyCodes.includes(place.countyCode)) continue;
    if (!isWholeName) byLaterWord.push(place);
    else if (spelling === name) exact.push(place);
    else byStart.push(place);
  }
  const places = exact.concat(byStart, byLaterWord);
  const towns = places.filter(({ kind }) => kind === 'town');
  return towns.concat(places.filter(({ kind }) => kind !== 'town'));
}

/** Builds the index ahead of the first keystroke, which would otherwise wait for it. */
export function preparePlaceSearch(): void {
  index ??= buildIndex();
}

/**
 * Places with a word that starts with the text. Towns come first; then whole names come before
 * their beginnings, communes before villages and large before small. Blank text finds nothing.
 */
export function searchPlaces(
  typed: string,
  { countyCode, limit = DEFAULT_LIMIT }: PlaceSearchOptions = {},
): Place[] {
  const found = new Set<Place>();
  for (const reading of readings(typed)) {
    for (const place of matches(reading)) {
      if (found.size >= limit) return [...found];
      if (!countyCode || place.countyCode === countyCode) found.add(place);
    }
  }
  return [...found];
}
