/** Splits text such as "com. Florești, jud. Cluj" into a kind, a name and a county. */

import counties from './counties.json';
import type { PlaceKind } from './packed';
import { plainWords, spellings } from './spelling';

export interface Reading {
  /** Plain words run together, to compare with a name's spellings. */
  name: string;
  kinds?: PlaceKind[];
  countyCodes?: string[];
}

const KIND_WORDS: { words: string[]; kinds: PlaceKind[] }[] = [
  { words: ['mun', 'municipiu', 'municipiul', 'or', 'oras', 'orasul'], kinds: ['town'] },
  { words: ['com', 'comuna'], kinds: ['commune'] },
  // A commune also stands for the village that bears its name.
  { words: ['sat', 'satul'], kinds: ['commune', 'village'] },
];

const COUNTY_WORDS = ['jud', 'judet', 'judetul'];

/** As in "jud. Satu Mare". */
const MOST_COUNTY_WORDS = 3;

let countySpellings: { code: string; names: string[] }[] | undefined;

/** The start of a county's name is enough, so that results stay while it is being typed. */
function countiesMeant(words: string[]): string[] {
  countySpellings ??= counties.map(({ code, name }) => ({ code, names: spellings(name) }));
  const typed = words.filter((word) => !COUNTY_WORDS.includes(word)).join('');
  const typedCode = typed.toUpperCase();
  return countySpellings
    .filter(({ code, names }) => code === typedCode || names.some((name) => name.startsWith(typed)))
    .map(({ code }) => code);
}

function withAndWithoutCounty(words: string[]): Reading[] {
  if (words.length === 0) return [];
  const found: Reading[] = [{ name: words.join('') }];
  for (let count = 1; count <= MOST_COUNTY_WORDS && count < words.length; count++) {
    const countyCodes = countiesMeant(words.slice(-count));
    if (countyCodes.length > 0) found.push({ name: words.slice(0, -count).join(''), countyCodes });
  }
  return found;
}

/** Only in the capital is the larger place written first, as in "București, sector 3". */
function withSectorFirst(words: string[]): string[] {
  const [city = '', ...sector] = words;
  const isCapital = spellings('București').includes(city);
  return isCapital && sector[0]?.startsWith('s') ? [...sector, city] : words;
}

/** What the text may mean, the most literal first: Vânători-Neamț is a whole name. */
export function readings(typed: string): Reading[] {
  const words = withSectorFirst(plainWords(typed));
  const [first = '', ...rest] = words;
  const literal = withAndWithoutCounty(words);
  const kinds = KIND_WORDS.find((kind) => kind.words.includes(first))?.kinds;
  if (!kinds) return literal;
  // The kind is a preference, since people still call a young town a commune.
  const ofAnyKind = withAndWithoutCounty(rest);
  return [...literal, ...ofAnyKind.map((reading) => ({ ...reading, kinds })), ...ofAnyKind];
}
