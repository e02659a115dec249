/** Joins GeoNames' records and our corrections into towns and communes with their villages. */

import type { Point } from '@racord/domain/geo';
import type { PlaceKind } from '@racord/domain/places/packed';
import { spellings } from '@racord/domain/places/spelling';

import { DROPPED, LOCALITY_NAMES, PLACED, UNIT_KINDS, UNIT_NAMES } from './corrections';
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

function toUnit(record: UnitRecord, localities: Locality[]): Unit {
  const name = UNIT_NAMES[record.siruta] ?? record.name;
  const bySize = localities.toSorted((a, b) => b.population - a.population);
  const namesake = bySize.find((locality) => isSameName(locality.name, name));
  const centre = namesake ?? bySize.find(({ isSeat }) => isSeat) ?? bySize[0];
  if (!centre) throw new Error(`${name} (${record.siruta}) has no coordinates: add it to PLACED`);
  const aliases = localities
    .filter((locality) => locality !== namesake)
    .map((alias): Settlement => ({
      ...alias,
      kind: alias.name.startsWith('Sectorul ') ? 'sector' : 'village',
    }));
  return {
    name,
    kind: UNIT_KINDS[record.siruta] ?? (record.isTown ? 'town' : 'commune'),
    admin1: record.admin1,
    lat: centre.lat,
    lng: centre.lng,
    population: aliases
      .filter(({ kind }) => kind === 'village')
      .reduce((sum, { population }) => sum + population, namesake?.population ?? 0),
    aliases,
  };
}

export function buildUnits(): Unit[] {
  const records: LocalityRecord[] = [...PLACED, ...readLocalities()]
    .filter(({ unit, name }) => !DROPPED.some((junk) => junk.unit === unit && junk.name === name))
    .map((record) => ({ ...record, name: LOCALITY_NAMES[record.name] ?? record.name }));
  return readUnits().map((record) =>
    toUnit(record, merge(records.filter(({ unit }) => unit === record.siruta))),
  );
}
