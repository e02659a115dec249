/** The ways of writing a locality that the picker is measured on. */

import { plain } from '@racord/domain/places/spelling';

export interface Locality {
  name: string;
  unit: string;
  unitKind: 'municipiu' | 'oras' | 'comuna';
  county: string;
  code: string;
}

const TITLE = { municipiu: 'Municipiul', oras: 'Oraș', comuna: 'Comuna' };
const SHORT_TITLE = { municipiu: 'Mun.', oras: 'Or.', comuna: 'Com.' };

const label = ({ unitKind }: Locality): string => (unitKind === 'comuna' ? 'Sat' : 'Loc.');

/** A seat that bears its commune's name is written once. */
const names = ({ name, unit }: Locality): string[] => [...new Set([name, unit])];

/** Swaps two letters in the middle. */
function mistyped(name: string): string {
  const at = Math.floor(name.length / 2);
  return name.slice(0, at - 1) + name.charAt(at) + name.charAt(at - 1) + name.slice(at + 1);
}

/** The picker's weights were chosen while looking at these. */
export const tunedWays = (row: Locality): string[] => [
  `${label(row)} ${row.name}, ${TITLE[row.unitKind]} ${row.unit}, Județul ${row.county}`,
  `Jud.${row.code} ${label(row)} ${row.name} (${SHORT_TITLE[row.unitKind]}${row.unit})`,
  [...names(row), row.county].join(', '),
  plain([...names(row), row.county].join(' ')),
  [row.county, ...names(row).reverse()].join(', '),
  plain([row.county, ...names(row).reverse()].join(' ')),
];

/** No weight was chosen for these. */
export const otherWays = (row: Locality): string[] => [
  `jud. ${row.county}, ${SHORT_TITLE[row.unitKind]} ${row.unit}, ${label(row)} ${row.name}`,
  plain(
    `${label(row)} ${row.name} ${SHORT_TITLE[row.unitKind]} ${row.unit} ${row.code}`,
  ).toUpperCase(),
  `${row.name} (${row.unit}) [${row.code}]`,
  `Str. Mihai Eminescu nr. 12, ${names(row).join(', ')}, ${row.county}, 407280, România`,
  `Localitate: ${row.name}; ${TITLE[row.unitKind]}: ${row.unit}; Județ: ${row.county}`,
  `${TITLE[row.unitKind]} ${row.unit} - ${row.name} / ${row.county}`,
  `${names(row).join(', ')}, ${row.county} County, Romania`,
  [...names(row), row.county].join(', ').replaceAll('â', 'î').replaceAll('ș', 'ş'),
  [...names(row).reverse(), row.county].join(', '),
  `${label(row)} ${row.name}, ${SHORT_TITLE[row.unitKind]} ${mistyped(row.unit)}, ${row.county}`,
  `${label(row)} ${row.name}, ${TITLE[row.unitKind]} ${row.unit}`,
];
