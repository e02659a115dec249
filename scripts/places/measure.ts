/**
 * `npm run places:measure -- localities.csv`: how often the picker leads with the right town or
 * commune. The file needs the columns name, county_code, unit_name and unit_kind, with no quoting.
 */

import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { countyName, findCity } from '@racord/domain/places/register';
import { preparePlaceSearch, searchPlaces } from '@racord/domain/places/search';
import { plain } from '@racord/domain/places/spelling';

import { type Locality, otherWays, tunedWays } from './ways-of-writing';

const EXAMPLE: Locality = {
  name: 'Sălicea',
  unit: 'Ciurila',
  unitKind: 'comuna',
  county: 'Cluj',
  code: 'CJ',
};

function readRegister(path: string): Locality[] {
  const [header = [], ...rows] = readFileSync(path, 'utf8')
    .trim()
    .split(/\r?\n/)
    .map((line) => line.split(','));
  return rows.map((cells) => {
    const cell = (column: string): string => cells[header.indexOf(column)] ?? '';
    return {
      name: cell('name'),
      unit: cell('unit_name'),
      unitKind: cell('unit_kind') as Locality['unitKind'],
      county: countyName(cell('county_code')),
      code: cell('county_code'),
    };
  });
}

const letters = (name: string): string =>
  plain(name)
    .replace(/[^a-z\d]/g, '')
    .replaceAll('i', 'a');

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { misses: { type: 'boolean' } },
});
if (!positionals[0]) throw new Error('Give the path of the register: a CSV file of localities');
const register = readRegister(positionals[0]);
const share = (count: number): string => `${((100 * count) / register.length).toFixed(2)}%`;

function measure(write: (locality: Locality) => string): Record<string, string> {
  let rightCity = 0;
  let rightLocality = 0;
  for (const locality of register) {
    const [first] = searchPlaces(write(locality));
    const city = findCity(locality.code, locality.unit)?.name;
    if (
      first &&
      first.kind !== 'county' &&
      first.countyCode === locality.code &&
      first.city === city
    ) {
      rightCity++;
      if (letters(first.locality ?? first.name) === letters(locality.name)) rightLocality++;
    } else if (values.misses) {
      console.log(`${write(locality)} → ${JSON.stringify(first)}`);
    }
  }
  return { written: write(EXAMPLE), city: share(rightCity), locality: share(rightLocality) };
}

preparePlaceSearch();
for (const ways of [tunedWays, otherWays])
  console.table(ways(EXAMPLE).map((_, way) => measure((row) => ways(row)[way] ?? '')));
