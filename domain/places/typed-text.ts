/** Splits text such as "Sat Roșu, Com. Chiajna [IF]" into words, and the words into phrases. */

import { mendSpelling, plain } from './spelling';

export type Label = 'street' | 'village' | 'commune' | 'town' | 'county';

export interface Word {
  plain: string;
  /** As it was typed, with the space or hyphen before it. */
  typed: string;
  /** Words share a part until a comma, bracket, label or number comes between them. */
  part: number;
  /** The label that its part follows. */
  label?: Label;
  /** A label, a number or the country. It needs no explaining, yet may belong to a name. */
  isFiller: boolean;
}

/** The words from `from` up to, and not including, `to`. */
export interface Span {
  from: number;
  to: number;
}

export interface Phrase extends Span {
  /** Its plain words run together, to compare with a name's spellings. */
  spelling: string;
  /** The label right before it, or the street that it is in. */
  label?: Label;
  /** No name follows, so it may still be unfinished. */
  isLast: boolean;
}

const LABEL_WORDS: Record<Label, string> = {
  street:
    'str strada bd bld blvd bdul bulevardul calea aleea sos soseaua splaiul piata intrarea ' +
    'nr numarul bl bloc sc scara et etaj ap apartament',
  village: 'sat satul cart cartier cartierul zona',
  commune: 'com comuna',
  town: 'mun municipiu municipiul or ors oras orasul',
  county: 'jud judet judetul',
};

const LABELS = new Map(
  Object.entries(LABEL_WORDS).flatMap(([label, words]) =>
    words.split(' ').map((word) => [word, label as Label]),
  ),
);

const FILLERS = (
  'loc localitate localitatea adresa cod postal cp tara romania rumania ro rou ' +
  'county city town commune village municipality megye'
).split(' ');

const TOKEN = /([^\da-zÀ-ɏ]*)([\da-zÀ-ɏ]+)/gi;
const SECTOR = /^s(ec(t(or(ul)?)?)?)?[1-6]$/;
const SEPARATOR = /[,;:()[\]{}/|>\n]|\s[\u2010-\u2015-]|[\u2010-\u2015-]\s/;

/** A whole postal address has about 30 words. */
const MOST_WORDS = 40;
const MOST_CHARACTERS = 400;
const MOST_WORDS_IN_NAME = 5;

function isFillerWord(word: string, previous: string, gap: string): boolean {
  // In "Abrud-Sat" the hyphen makes the label part of the name.
  if (gap === '-' && word === 'sat') return false;
  if (SECTOR.test(word) || SECTOR.test(previous + word)) return false;
  return LABELS.has(word) || FILLERS.includes(word) || /\d/.test(word);
}

/** Such a word stands inside a name, never at its start or end. */
export const isLink = (word: Word | undefined): boolean =>
  word !== undefined && ['de', 'din', 'cel', 'cu', 'lui'].includes(word.plain);

/** As "ju" is, on the way to "jud. Cluj". */
export function isStartOfFiller(word: string): boolean {
  return [...LABELS.keys(), ...FILLERS].some((filler) => filler.startsWith(word));
}

/** Text too long to be an address has no words. */
export function readWords(text: string): Word[] {
  if (text.length > MOST_CHARACTERS) return [];
  const tokens = [...text.normalize('NFC').matchAll(TOKEN)];
  if (tokens.length > MOST_WORDS) return [];
  let part = 0;
  let label: Label | undefined;
  let followsLabel = false;
  let previous = '';
  return tokens.map(([, gap = '', letters = '']) => {
    const word = plain(letters);
    const isFiller = isFillerWord(word, previous, gap);
    previous = word;
    if (isFiller || (SEPARATOR.test(gap) && !followsLabel)) {
      part++;
      label = isFiller ? LABELS.get(word) : undefined;
    }
    followsLabel = isFiller && label !== undefined;
    return { plain: word, typed: (gap === '-' ? gap : ' ') + letters, part, label, isFiller };
  });
}

/** Every run of words that could be a name. */
export function phrasesOf(words: Word[]): Phrase[] {
  const namesEnd = words.findLastIndex(({ isFiller, label }) => !isFiller && label !== 'street');
  return words.flatMap((first, from) => {
    if (from > 0 && from < words.length - 1 && isLink(first)) return [];
    const label = words[from - 1]?.isFiller ? words[from - 1]?.label : undefined;
    let spelling = '';
    return words.slice(from, from + MOST_WORDS_IN_NAME).flatMap((word, count) => {
      spelling += word.plain;
      const to = from + count + 1;
      // Alone, "com" is the start of Comănești. Beside a name it is only a label.
      if (count === 0 && first.isFiller && words.length > 1) return [];
      // With no comma or number after a street, its last words may be the town.
      const isInStreet = first.label === 'street' && !first.isFiller && to < words.length;
      return { from, to, spelling, label: isInStreet ? 'street' : label, isLast: to > namesEnd };
    });
  });
}

/** The words as a name is written: "luna DE SUS" gives "Luna de Sus". */
export function properName(words: Word[]): string {
  const capitalised = words.map(
    ({ typed }) => typed.slice(0, 2).toUpperCase() + typed.slice(2).toLowerCase(),
  );
  return mendSpelling(capitalised.join('').slice(1));
}
