/** The picker's search as you type. */

import { haversineKm, type Point } from '../geo';
import { LIMITS } from '../limits';
import {
  type Area,
  type Hit,
  indexCounties,
  isExact,
  type Match,
  namesMistypedAs,
  namesStartingWith,
} from './name-index';
import { bestReading, DOUBT, type Mention, type Reading, type Text } from './readings';
import { countyName, type Place } from './register';
import {
  isStartOfFiller,
  type Phrase,
  phrasesOf,
  properName,
  readWords,
  type Word,
} from './typed-text';

/** A county, for the person to choose whole or to look into. */
export interface CountyResult {
  kind: 'county';
  name: string;
  countyCode: string;
  /** A village that was typed without its commune. */
  locality?: string;
}

export type PlaceResult = Place | CountyResult;

export function countyResult(countyCode: string, locality?: string): CountyResult {
  return { kind: 'county', name: countyName(countyCode), countyCode, locality };
}

export interface PlaceSearchOptions {
  /** This county's places come first. */
  countyCode?: string;
  /** Where the person is, to choose among equal names. */
  near?: Point;
  limit?: number;
}

const DEFAULT_LIMIT = 30;

/** A reading this much more doubtful than the best is not worth a row. */
const DOUBT_SHOWN = 15;

/** A name can stand for the village, the commune and the county. More would only cost time. */
const MOST_MENTIONS = 3;

/** Only a namesake nearer than this comes before a town: in Cluj, "Galați" is still the city. */
const NEARBY_KM = 30;

/** The order of equally good readings. "cluj" is the city first, and "timis" the county. */
const TIERS: Record<'town' | 'county' | 'other', Partial<Record<Match, number>>> = {
  town: { whole: 0, mistyped: 0, firstWords: 1, start: 3, laterWord: 4 },
  county: { whole: 2, mistyped: 2, code: 5, firstWords: 5, start: 7, laterWord: 7 },
  other: { whole: 6, mistyped: 6, firstWords: 8, start: 8, laterWord: 9 },
};

const KINDS: Area['kind'][] = ['county', 'town', 'sector', 'neighbourhood', 'commune', 'village'];

const longestFirst = (a: Mention, b: Mention): number =>
  b.phrase.spelling.length - a.phrase.spelling.length;

function addMentions(text: Text, find: (phrase: Phrase) => Hit[]): void {
  for (const phrase of phrasesOf(text.words)) {
    for (const { area, match } of find(phrase)) {
      if (area.kind === 'county' && isExact(match)) text.countyPhrases.push(phrase);
      const mentions = text.mentions.get(area) ?? [];
      text.mentions.set(area, mentions);
      if (mentions.push({ phrase, match }) > MOST_MENTIONS) mentions.sort(longestFirst).pop();
    }
  }
}

function likelyReadings(text: Text): Reading[] {
  const readings = [...text.mentions.keys()].map((area) => bestReading(text, area));
  const least = readings.reduce((doubt, reading) => Math.min(doubt, reading.doubt), Infinity);
  return readings.filter(({ doubt }) => doubt < least + DOUBT_SHOWN);
}

/** Mistakes are looked for only when no reading explains every word. */
function readingsOf(words: Word[]): Reading[] {
  const text: Text = { words, mentions: new Map(), countyPhrases: [] };
  addMentions(text, namesStartingWith);
  const asTyped = likelyReadings(text);
  if (asTyped.some(({ doubt }) => doubt < DOUBT.labelledLocality)) return asTyped;
  addMentions(text, namesMistypedAs);
  return likelyReadings(text);
}

function ranked(readings: Reading[], countyCode: string | undefined): Reading[] {
  const keyed = readings.map((reading) => {
    const { kind, county, place } = reading.area;
    const tier = TIERS[kind === 'town' || kind === 'county' ? kind : 'other'][reading.match] ?? 0;
    // A town's whole name is not pushed down by the chosen county's names that only start alike.
    const isChosen = county.code === countyCode;
    const group = isChosen ? (reading.match === 'whole' ? 0 : 2) : tier === 0 ? 1 : 3;
    // Sectors read best by number.
    const size = kind === 'sector' ? 0 : (place ?? county.seat).population;
    return { reading, group, tier, kind: KINDS.indexOf(kind), size };
  });
  keyed.sort(
    (a, b) =>
      a.reading.doubt - b.reading.doubt ||
      a.group - b.group ||
      a.tier - b.tier ||
      a.kind - b.kind ||
      b.size - a.size,
  );
  return keyed.map(({ reading }) => reading);
}

/** Equally good readings of one name swap their rows, so that the nearest has the first. */
function nearestOfNamesakes(readings: Reading[], near: Point, countyCode?: string): Reading[] {
  const keyOf = ({ area, doubt }: Reading): string =>
    [area.name, doubt, area.kind === 'county', area.county.code === countyCode].join();
  const remoteness = ({ area }: Reading): number =>
    Math.min(haversineKm(near, area.place ?? near), area.kind === 'town' ? NEARBY_KM : Infinity);
  const namesakes = new Map<string, Reading[]>();
  const groups = readings.map((reading) => {
    const key = keyOf(reading);
    const group = namesakes.get(key) ?? [];
    group.push(reading);
    namesakes.set(key, group);
    return group;
  });
  for (const group of namesakes.values()) group.sort((a, b) => remoteness(a) - remoteness(b));
  return groups.flatMap((group) => group.shift() ?? []);
}

function typedLocality(words: Word[], { locality }: Reading): string | undefined {
  if (!locality) return undefined;
  const isStillTyped = locality.from === words.length - 1;
  if (isStillTyped && isStartOfFiller(words[locality.from]?.plain ?? '')) return undefined;
  const name = properName(words.slice(locality.from, locality.to));
  return name.length <= LIMITS.name ? name : undefined;
}

function toResults(words: Word[], reading: Reading): PlaceResult[] {
  const { place, county } = reading.area;
  const locality = typedLocality(words, reading);
  if (place) return [locality ? { ...place, locality } : place];
  // Bucharest is its own county, and is chosen by sector.
  if (county.sectors.length > 0) return locality ? [] : county.sectors;
  return [countyResult(county.code, locality)];
}

/**
 * Indexes some counties ahead of the first keystroke, which would otherwise wait for all of them.
 * Tells whether the index is complete.
 */
export const preparePlaceSearch = indexCounties;

/** The places and counties that the text may mean, the likeliest first. Blank text finds nothing. */
export function searchPlaces(
  typed: string,
  { countyCode, near, limit = DEFAULT_LIMIT }: PlaceSearchOptions = {},
): PlaceResult[] {
  indexCounties();
  const words = readWords(typed);
  const readings = ranked(readingsOf(words), countyCode);
  const shownNames = new Set(readings.slice(0, limit).map(({ area }) => area.name));
  const shortlist = readings.filter(({ area }) => shownNames.has(area.name));
  const ordered = near ? nearestOfNamesakes(shortlist, near, countyCode) : shortlist;
  const results = ordered.slice(0, limit).flatMap((reading) => toResults(words, reading));
  return [...new Set(results)].slice(0, limit);
}
