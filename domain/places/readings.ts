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
function countiesMeant(
  words: string[],
  fits = (name: string, typed: string): boolean => name.startsWith(typed),
): string[] {
  countySpellings ??= counties.map(({ code, name }) => ({ code, names: spellings(name) }));
  const typed = words.filter((word) => !COUNTY_WORDS.includes(word)).join('');
  const typedCode = typed.toUpperCase();
  return countySpellings
    .filter(({ code, names }) => code === typedCode || names.some((name) => fits(name, typed)))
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

function withAndWithoutKind(words: string[]): Reading[] {
  const [first = '', ...rest] = words;
  const literal = withAndWithoutCounty(words);
  const kinds = KIND_WORDS.find((kind) => kind.words.includes(first))?.kinds;
  if (!kinds) return literal;
  // The kind is a preference, since people still call a young town a commune.
  const ofAnyKind = withAndWithoutCounty(rest);
  return [...literal, ...ofAnyKind.map((reading) => ({ ...reading, kinds })), ...ofAnyKind];
}

/** As in "jud. Cluj, Florești" or "București, sector 3". Here the county must be typed in full. */
function withCountyFirst(words: string[]): Reading[] {
  return words.slice(1, MOST_COUNTY_WORDS + 1).flatMap((_, last) => {
    const countyCodes = countiesMeant(words.slice(0, last + 1), (name, typed) => name === typed);
    const rest = countyCodes.length > 0 ? withAndWithoutKind(words.slice(last + 1)) : [];
    return rest
      .filter((reading) => !reading.countyCodes)
      .map((reading) => ({ ...reading, countyCodes }));
  });
}

/** What the text may mean, the most literal first: Vânători-Neamț is a whole name. */
export function readings(typed: string): Reading[] {
  const words = plainWords(typed);
  return [...withAndWithoutKind(words), ...withCountyFirst(words)];
}
