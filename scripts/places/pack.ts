/** Orders the places and lays them out as counties.json, so the phone needs no collator. */

import { PLACE_KINDS, STEPS_PER_DEGREE, type PackedCounty } from '@racord/domain/places/packed';

import { COUNTIES, type CountyFacts } from './counties';
import type { Unit } from './units';

const romanian = new Intl.Collator('ro');
const byName = (a: { name: string }, b: { name: string }): number =>
  romanian.compare(a.name, b.name);

function packCounty({ code, name, seat }: CountyFacts, units: Unit[]): PackedCounty {
  const towns = units
    .filter(({ kind }) => kind === 'town')
    .sort((a, b) => b.population - a.population || byName(a, b));
  const communes = units.filter(({ kind }) => kind === 'commune').sort(byName);
  const places = [...towns, ...communes].flatMap((unit) => [
    unit,
    ...unit.aliases.toSorted(byName),
  ]);
  return {
    code,
    name,
    seat,
    names: places.map((place) => place.name),
    kinds: places.map(({ kind }) => PLACE_KINDS.indexOf(kind)).join(''),
    lats: places.map(({ lat }) => Math.round(lat * STEPS_PER_DEGREE)),
    lngs: places.map(({ lng }) => Math.round(lng * STEPS_PER_DEGREE)),
    populations: places.map(({ population }) => population),
  };
}

export function packCounties(units: Unit[]): PackedCounty[] {
  return COUNTIES.toSorted(byName).map((county) =>
    packCounty(
      county,
      units.filter(({ admin1 }) => admin1 === county.admin1),
    ),
  );
}
