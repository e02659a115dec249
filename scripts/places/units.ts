/** Joins GeoNames' records and our corrections into towns and communes with their villages. */

import type { Point } from '@racord/domain/geo';
import type { PlaceKind } from '@racord/domain/places/packed';
import { spellings } from '@racord/domain/places/spelling';

import {
  LOCALITY_NAMES,
  PLACED,
  STRAY_LOCALITIES,
  UNIT_KINDS,
  UNIT_NAMES,
  UNIT_POPULATIONS,
} from './corrections';
import { readLocalities, readUnits, type LocalityRecord, type UnitRecord } from './geonames';

export interface Settlement extends Point {
  name: string;
  kind: PlaceKind;
  population: number;
}

export interface Unit extends Settlement {
  admin1: string;
  aliases: Settlement[];
}

type Locality = Required<LocalityRecord>;

/** Typical sizes, for the few places that GeoNames gives none. */
const TYPICAL_POPULATION = { commune: 2_000, village: 1_000 };

function isSameName(one: string, other: string): boolean {
  const known = spellings(one);
  return spellings(other).some((spelling) => known.includes(spelling));
}

/** One locality for each name, spelt and placed as its first record has it. */
function merge(records: LocalityRecord[]): Locality[] {
  const localities: Locality[] = [];
  for (const { population = 0, isSeat = false, ...record } of records) {
    const known = localities.find(({ name }) => isSameName(name, record.name));
    if (known) {
      known.population = Math.max(known.population, population);
      known.isSeat ||= isSeat;
    } else {
      localities.push({ ...record, population, isSeat });
    }
  }
  return localities;
}

/** GeoNames mostly gives one locality the whole unit's figure, so a sum would count people twice. */
function wholePopulation(bySize: Locality[]): number {
  const [largest = 0, ...others] = bySize.map(({ population }) => population);
  const othersTogether = others.reduce((sum, population) => sum + population, 0);
  return Math.max(largest, othersTogether) || TYPICAL_POPULATION.commune;
}

function toAlias(locality: Locality): Settlement {
  return {
    ...locality,
    kind: locality.name.startsWith('Sectorul ') ? 'sector' : 'village',
    population: locality.population || TYPICAL_POPULATION.village,
  };
}

function toUnit({ siruta, admin1, ...record }: UnitRecord, localities: Locality[]): Unit {
  const name = UNIT_NAMES[siruta] ?? record.name;
  const bySize = localities.toSorted((a, b) => b.population - a.population);
  const namesake = bySize.find((locality) => isSameName(locality.name, name));
  const centre = namesake ?? bySize.find(({ isSeat }) => isSeat) ?? bySize[0];
  if (!centre) throw new Error(`${name} (${siruta}) has no coordinates: add it to PLACED`);
  return {
    name,
    kind: UNIT_KINDS[siruta] ?? (record.isTown ? 'town' : 'commune'),
    admin1,
    lat: centre.lat,
    lng: centre.lng,
    population: UNIT_POPULATIONS[siruta] ?? wholePopulation(bySize),
    aliases: localities
      .filter((locality) => locality !== namesake && locality.name !== STRAY_LOCALITIES[siruta])
      .map(toAlias),
  };
}

export function buildUnits(): Unit[] {
  const records: LocalityRecord[] = [
    ...PLACED.map(([unit, name, lat, lng]) => ({ unit, name, lat, lng })),
    ...readLocalities().map((record) => ({
      ...record,
      name: LOCALITY_NAMES[record.name] ?? record.name,
    })),
  ];
  return readUnits().map((record) =>
    toUnit(record, merge(records.filter(({ unit }) => unit === record.siruta))),
  );
}
