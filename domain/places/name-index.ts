/** Finds the counties and places that a phrase could name. */

import distance from 'damerau-levenshtein';

import { hungarianName, neighbourhoodsOf } from './aliases';
import type { PlaceKind } from './packed';
import { allCounties, type County, type Place } from './register';
import { spellingsByWord } from './spelling';
import type { Phrase } from './typed-text';

/** Something that has a name, with what it lies in. */
export interface Area {
  name: string;
  kind: PlaceKind | 'neighbourhood' | 'county';
  county: County;
  /** A county has none. */
  place?: Place;
  /** A locality's town or commune. */
  cityArea?: Area;
  countyArea?: Area;
}

/** How much of a name a phrase is. A county is also named by its `code`, and by its `seat`. */
export type Match = 'whole' | 'firstWords' | 'start' | 'laterWord' | 'mistyped' | 'code' | 'seat';

export const isExact = (match: Match): boolean => match === 'whole' || match === 'code';

export const isPartial = (match: Match): boolean =>
  match === 'firstWords' || match === 'start' || match === 'laterWord';

/** Fewer letters of a name fit too many places to count beside other words. */
export const SHORTEST_PART = 3;

export interface Hit {
  area: Area;
  match: Match;
}

/** One spelling of a name, from one of its words to the end. */
interface Entry extends Hit {
  spelling: string;
  /** The spellings that start at its later words. */
  endings: string[];
  letterSet: number;
}

/** In a shorter name, one wrong letter is as likely to be another name. */
const SHORTEST_MISTYPED = 4;

const byInitial = new Map<string, Entry[]>();
const wholeByLength = new Map<number, Entry[]>();
let indexedCounties = 0;

/** A bit for each letter that occurs. */
function letterSetOf(spelling: string): number {
  let bits = 0;
  for (let at = 0; at < spelling.length; at++) bits |= 1 << (spelling.charCodeAt(at) % 32);
  return bits;
}

const withoutLowestBit = (bits: number): number => bits & (bits - 1);

function append<Key>(lists: Map<Key, Entry[]>, key: Key, entry: Entry): void {
  const list = lists.get(key);
  if (list) list.push(entry);
  else lists.set(key, [entry]);
}

function addEntry(area: Area, match: Match, spelling: string, endings: string[] = []): void {
  const entry = { area, match, spelling, endings, letterSet: letterSetOf(spelling) };
  append(byInitial, spelling.charAt(0), entry);
  if (match === 'whole') append(wholeByLength, spelling.length, entry);
}

function addName(area: Area, name = area.name): string[] {
  const [whole = [], ...later] = spellingsByWord(name);
  const endings = later.flat();
  for (const spelling of whole) addEntry(area, 'whole', spelling, endings);
  for (const spelling of endings) addEntry(area, 'laterWord', spelling);
  return whole;
}

function addCounty(county: County): void {
  const countyArea: Area = { name: county.name, kind: 'county', county };
  addName(countyArea);
  addEntry(countyArea, 'code', county.code.toLowerCase());

  const cityAreas = new Map<string, Area>();
  for (const place of county.cities) {
    const area: Area = { name: place.name, kind: place.kind, county, place, countyArea };
    cityAreas.set(place.name, area);
    const spellings = addName(area);
    const inHungarian = hungarianName(place);
    if (inHungarian) addName(area, inHungarian);
    if (place === county.seat) spellings.forEach((seat) => addEntry(countyArea, 'seat', seat));
  }

  const addLocality = (name: string, kind: Area['kind'], place: Place): unknown =>
    addName({ name, kind, county, place, countyArea, cityArea: cityAreas.get(place.city) });
  for (const place of county.aliases) addLocality(place.name, place.kind, place);
  for (const locality of neighbourhoodsOf(county.seat))
    addLocality(locality, 'neighbourhood', { ...county.seat, locality });
}

/** Indexes that many more counties, and tells whether all now are. */
export function indexCounties(count = Infinity): boolean {
  const next = allCounties().slice(indexedCounties, indexedCounties + count);
  next.forEach(addCounty);
  indexedCounties += next.length;
  return indexedCounties === allCounties().length;
}

function matchOf({ match, spelling, endings }: Entry, typed: string): Match | undefined {
  if (spelling === typed || match === 'laterWord') return match;
  if (match !== 'whole') return undefined;
  return endings.includes(spelling.slice(typed.length)) ? 'firstWords' : 'start';
}

/** Only the last name may be cut anywhere. Earlier, "de" or "Mare" would fit hundreds of villages. */
function isUsualShortening({ kind }: Area, match: Match, typed: string): boolean {
  if (!isPartial(match)) return true;
  return (
    typed.length >= SHORTEST_PART && (match === 'start' || kind === 'town' || kind === 'county')
  );
}

/** The names with a word that starts with this spelling. */
export function namesStartingWith({ spelling: typed, isLast }: Phrase): Hit[] {
  const hits: Hit[] = [];
  for (const entry of byInitial.get(typed.charAt(0)) ?? []) {
    const match = entry.spelling.startsWith(typed) && matchOf(entry, typed);
    if (match && (isLast || isUsualShortening(entry.area, match, typed)))
      hits.push({ area: entry.area, match });
  }
  return hits;
}

/** The names that differ by one letter, or by two neighbours swapped. */
export function namesMistypedAs({ spelling: typed }: Phrase): Hit[] {
  if (typed.length < SHORTEST_MISTYPED) return [];
  // One mistake brings or takes two letters at most, which is far cheaper to test than the distance.
  const typedLetters = letterSetOf(typed);
  const isOneAway = ({ spelling, letterSet }: Entry): boolean =>
    withoutLowestBit(withoutLowestBit(letterSet ^ typedLetters)) === 0 &&
    distance(typed, spelling).steps === 1;
  return [-1, 0, 1]
    .flatMap((longer) => wholeByLength.get(typed.length + longer)?.filter(isOneAway) ?? [])
    .map(({ area }) => ({ area, match: 'mistyped' }));
}
