/** The ways people write a place's name. */

import { withoutAccents } from '../visible-text';

/** What lies between spaces, dots, commas, brackets and dashes of any length. */
const WORD = /[^\s.,()\u2010-\u2015-]+/g;

/** Abbreviations, forms with the article and foreign names, by the official word. */
const OTHER_FORMS = new Map([
  ['București', ['bucharest', 'bucarest', 'bukarest']],
  ['Câmpulung', ['clung']],
  ['Drobeta', ['dr']],
  ['Râmnicu', ['rm', 'ramnicul', 'rimnicul']],
  ['Sectorul', ['sector', 'sect', 'sec', 's']],
  ['Sfânta', ['sf']],
  ['Sfântu', ['sf', 'sfantul', 'sfintul']],
  ['Târgu', ['tg', 'targul', 'tirgul']],
  ['Turnu', ['tr']],
]);

/** What older keyboards give for Romanian letters. */
const LOOK_ALIKES = { ş: 'ș', Ş: 'Ș', ţ: 'ț', Ţ: 'Ț', ã: 'ă' };

/** Without case or accents. */
export const plain = (text: string): string => withoutAccents(text).toLowerCase();

/** Gives a name its proper letters, and its linking words their small initials. */
export function mendSpelling(name: string): string {
  return Object.entries(LOOK_ALIKES)
    .reduce((text, [wrong, right]) => text.replaceAll(wrong, right), name)
    .replace(/ (De|Din|Cel|Cu|La|Lui|Pe|Sub)(?= )/g, (word) => word.toLowerCase());
}

/**
 * Inside a word, â was written î until 1993, so people type either a or i for it. Only those
 * letters vary: taking every a for an i would confuse Mara with Mira.
 */
function withEitherVowel(word: string): string[] {
  if (!/[âî]/.test(word)) return [plain(word)];
  return ['a', 'i'].flatMap((vowel) => withEitherVowel(word.replace(/[âî]/, vowel)));
}

/**
 * Every accepted spelling of an official name, its plain words run together. The first list
 * spells the whole name, the second starts at its second word, and so on.
 */
export function spellingsByWord(name: string): string[][] {
  const words: string[] = name.match(WORD) ?? [];
  return words.reduceRight<string[][]>((later, word) => {
    const endings = later[0] ?? [''];
    const forms = withEitherVowel(word).concat(OTHER_FORMS.get(word) ?? []);
    return [forms.flatMap((form) => endings.map((ending) => form + ending)), ...later];
  }, []);
}

/** Every accepted spelling of a whole name. */
export function spellings(name: string): string[] {
  return spellingsByWord(name)[0] ?? [];
}
