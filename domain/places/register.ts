/** Romania's counties, towns, communes and larger villages, unpacked a county at a time. */

import type { Point } from '../geo';
import packedCounties from './counties.json';
import { PLACE_KINDS, STEPS_PER_DEGREE, type PackedCounty, type PlaceKind } from './packed';
import { spellings } from './spelling';
import { type Phrase, phrasesOf, readWords } from './typed-text';

export interface Place extends Point {
  name: string;
  kind: PlaceKind;
  /** The official name of its town or commune; for those, the same as `name`. */
  city: string;
  countyCode: string;
  /** The village, sector or neighbourhood within `city`. One that is not bundled is as it was typed. */
  locality?: string;
  /** Approximate. For a town or commune it includes the villages. */
  population: number;
}

export interface County {
  code: string;
  name: string;
  seat: Place;
  /** Towns by size, then communes alphabetically. */
  cities: Place[];
  /** Villages and sectors. */
  aliases: Place[];
  /** Only Bucharest has any. */
  sectors: Place[];
}

const unpacked = new Map<string, County>();
const citiesBySpelling = new Map<County, Map<string, Place>>();
let everyCounty: County[] | undefined;
let everyPlace: Place[] | undefined;

function unpack(packed: PackedCounty): County {
  const cities: Place[] = [];
  const aliases: Place[] = [];
  let city = '';
  packed.names.forEach((name, row) => {
    const kind = PLACE_KINDS[Number(packed.kinds[row])] ?? 'village';
    const isCity = kind === 'town' || kind === 'commune';
    if (isCity) city = name;
    (isCity ? cities : aliases).push({
      name,
      kind,
      city,
      countyCode: packed.code,
      locality: isCity ? undefined : name,
      lat: Number(packed.lats[row]) / STEPS_PER_DEGREE,
      lng: Number(packed.lngs[row]) / STEPS_PER_DEGREE,
      population: Number(packed.populations[row]),
    });
  });
  const seat = cities.find(({ name }) => name === packed.seat);
  if (!seat) throw new Error(`counties.json lacks the seat of ${packed.name}`);
  const sectors = aliases.filter(({ kind }) => kind === 'sector');
  return { code: packed.code, name: packed.name, seat, cities, aliases, sectors };
}

function countyOf(packed: PackedCounty): County {
  const county = unpacked.get(packed.code) ?? unpack(packed);
  unpacked.set(packed.code, county);
  return county;
}

function findPacked(code: string): PackedCounty | undefined {
  return packedCounties.find((county) => county.code === code);
}

function spelledCities(county: County): Map<string, Place> {
  const cities =
    citiesBySpelling.get(county) ??
    new Map(county.cities.flatMap((city) => spellings(city.name).map((key) => [key, city])));
  citiesBySpelling.set(county, cities);
  return cities;
}

/** The 41 counties and Bucharest, in Romanian alphabetical order. */
export function allCounties(): County[] {
  return (everyCounty ??= packedCounties.map(countyOf));
}

/** Every town, commune, village and sector. */
export function allPlaces(): Place[] {
  return (everyPlace ??= allCounties().flatMap(({ cities, aliases }) => cities.concat(aliases)));
}

export function findCounty(code: string): County | undefined {
  const packed = findPacked(code);
  return packed && countyOf(packed);
}

/** An unknown code is given back, so that a screen always has something to show. */
export function countyName(code: string): string {
  return findPacked(code)?.name ?? code;
}

/** The town or commune with this whole name, however it is spelt. Its county may stand beside it. */
export function findCity(countyCode: string, typed: string): Place | undefined {
  const county = findCounty(countyCode);
  if (!county) return undefined;
  const cities = spelledCities(county);
  const words = readWords(typed);
  const leavesOnlyCounty = ({ from, to }: Phrase): boolean => {
    const others = words.filter(({ isFiller }, at) => !isFiller && (at < from || at >= to));
    const rest = others.map((word) => word.plain).join('');
    if (rest === '' || rest.toUpperCase() === countyCode) return true;
    return spellings(county.name).some((name) => name.startsWith(rest));
  };
  const name = phrasesOf(words).findLast(
    (phrase) =>
      cities.has(phrase.spelling) && phrase.label !== 'county' && leavesOnlyCounty(phrase),
  );
  return name && cities.get(name.spelling);
}
