/** People's names, shortened without breaking letters such as Ș and Ț. */

const WORD = /\p{L}[\p{L}\p{M}\d'’-]*/gu;
const TITLE = /^(arh|av|d-?l|d-?na|d-?ra|doamna|domnul|dr|ec|ing|miss|mr|mrs|ms|pr|prof|sing)$/i;

/** Without emoji, and without the titles that come before the name itself. */
function wordsOf(name: string): string[] {
  const words: string[] = name.normalize('NFC').match(WORD) ?? [];
  const start = words.findIndex((word) => !TITLE.test(word));
  return words.slice(Math.max(start, 0));
}

const initialOf = (word: string): string => (Array.from(word)[0] ?? '').toUpperCase();

export function firstName(name: string): string {
  return wordsOf(name)[0] ?? name;
}

/** Up to two letters for an avatar. */
export function monogram(name: string): string {
  return wordsOf(name).slice(0, 2).map(initialOf).join('') || initialOf(name);
}

/** How a review names its author: "Ștefan Ț." */
export function reviewSignature(name: string): string {
  const surname = wordsOf(name).slice(1).at(-1);
  return surname ? `${firstName(name)} ${initialOf(surname)}.` : firstName(name);
}
