/** The ways of writing a locality that the picker is measured on. */

import { plain } from '@racord/domain/places/spelling';

export interface Locality {
  name: string;
  unit: string;
  unitKind: 'municipiu' | 'oras' | 'comuna';
  county: string;
  code: string;
}

type Way = (locality: Locality) => string;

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
const tuned: Way[] = [
  (l) => `${label(l)} ${l.name}, ${TITLE[l.unitKind]} ${l.unit}, Județul ${l.county}`,
  (l) => `Jud.${l.code} ${label(l)} ${l.name} (${SHORT_TITLE[l.unitKind]}${l.unit})`,
  (l) => [...names(l), l.county].join(', '),
  (l) => plain([...names(l), l.county].join(' ')),
  (l) => [l.county, ...names(l).reverse()].join(', '),
  (l) => plain([l.county, ...names(l).reverse()].join(' ')),
];

/** No weight was chosen for these. */
const others: Way[] = [
  (l) => `jud. ${l.county}, ${SHORT_TITLE[l.unitKind]} ${l.unit}, ${label(l)} ${l.name}`,
  (l) =>
    plain(`${label(l)} ${l.name} ${SHORT_TITLE[l.unitKind]} ${l.unit} ${l.code}`).toUpperCase(),
  (l) => `${l.name} (${l.unit}) [${l.code}]`,
  (l) => `Str. Mihai Eminescu nr. 12, ${names(l).join(', ')}, ${l.county}, 407280, România`,
  (l) => `Localitate: ${l.name}; ${TITLE[l.unitKind]}: ${l.unit}; Județ: ${l.county}`,
  (l) => `${TITLE[l.unitKind]} ${l.unit} - ${l.name} / ${l.county}`,
  (l) => `${names(l).join(', ')}, ${l.county} County, Romania`,
  (l) => [...names(l), l.county].join(', ').replaceAll('â', 'î').replaceAll('ș', 'ş'),
  (l) => [...names(l).reverse(), l.county].join(', '),
  (l) => `${label(l)} ${l.name}, ${SHORT_TITLE[l.unitKind]} ${mistyped(l.unit)}, ${l.county}`,
  (l) => `${label(l)} ${l.name}, ${TITLE[l.unitKind]} ${l.unit}`,
];

export const WAYS = { tuned, others };
