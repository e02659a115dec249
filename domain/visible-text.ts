/** Text as people read it, whatever characters it is made of. */

/** These draw nothing. Chat and contact apps wrap them around what is copied. */
const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\u2800]/gu;
/** Unlike joiners, which emoji and some scripts need, these only move or turn what is around them. */
const STRAY_MARKS = /[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

export const withoutInvisibles = (text: string): string => text.replace(INVISIBLE, '');

export const withoutAccents = (text: string): string =>
  text.normalize('NFKD').replace(/[\u0300-\u036f]/g, '');

export const singleSpaced = (text: string): string => text.replace(/\s+/g, ' ');

/** Text as its writer saw it, a line break being one character. It is empty if they saw nothing. */
export function asSeen(text: string): string {
  return withoutInvisibles(text).trim()
    ? text.replace(STRAY_MARKS, '').replace(/\r\n/g, '\n').trim()
    : '';
}

/**
 * Keeps text in Arabic or Hebrew letters from turning around the sentence that quotes it. The mark
 * before the isolate is for browsers, which take a line's direction from its first letter.
 */
export function isolated(text: string): string {
  return RIGHT_TO_LEFT_LETTER.test(text) ? `\u200e\u2068${text}\u2069` : text;
}
