/** Finds obscenities and slurs, in Romanian and English. Only a whole word counts. */
import { withoutAccents, withoutInvisibles } from './visible-text';

/**
 * Each pattern is a word with its inflections, without accents. Left out are the words that are
 * innocent in the other language ("cum", "fag", "slut", "spic") or in the trade ("cock", "curve").
 */
const PATTERNS = [
  'bozgor(i|ii|ilor|ul|ule|ului)?',
  'bozgoa(ica|ice)',
  'bulangi(i|ii|ilor|u|ul|ule|ului)',
  'cacat(i|ii|ilor|ul|ule|ului|uri|urile)?',
  'coaie(le|lor)?',
  'curv(a|ei|ele|elor|o)',
  'fut(a|ai|e|em|eti|i|u|ut|uta|ute|uti)?',
  'jidan(ca|i|ii|ilor|ul|ule|ului)?',
  'labagi(i|ii|ilor|u|ul|ule|ului)',
  'muie',
  'muist(a|e|i|ii|ilor|o|ul|ule)?',
  'piz(da|de|dei|dele|delor|dii|do)',
  'poponar(i|ii|ilor|ul|ule|ului)?',
  'pul(a|e|ele|i|ii)',
  't[ai]rf(a|e|ei|ele|elor|o)',

  '(arse|ass)holes?',
  'bitch(es)?',
  '(bull)?shit(s|head|heads|hole|ty)?',
  'cocksuckers?',
  'cunts?',
  'dickheads?',
  'faggots?',
  '(mother)?fuck(s|ed|er|ers|in|ing)?',
  'kikes?',
  'nigg(a|as|er|ers)',
  'twats?',
  'wankers?',
  'whores?',
];

const OFFENSIVE = new RegExp(`^(${PATTERNS.join('|')})$`);
const STRETCHED_LETTER = /([a-z])\1{2,}/g;
/** With its digits, so that a part number is one word. */
const LATIN_WORD = /[a-z\d\u00df-\u024f]+/g;

export function hasOffensiveWord(text: string): boolean {
  const plain = withoutAccents(withoutInvisibles(text)).toLowerCase();
  const words: string[] = plain.replace(STRETCHED_LETTER, '$1').match(LATIN_WORD) ?? [];
  return words.some((word) => OFFENSIVE.test(word));
}
