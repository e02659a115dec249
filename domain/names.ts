/** People's names, shortened without breaking letters such as Ș and Ț. */

const isLetter = (character: string): boolean =>
  character.toLowerCase() !== character.toUpperCase();

const wordsOf = (name: string): string[] => name.normalize('NFC').trim().split(/\s+/);

const initialsOfWords = (words: string[]): string[] =>
  words.flatMap((word) => Array.from(word).find(isLetter)?.toUpperCase() ?? []);

export function firstName(name: string): string {
  return wordsOf(name)[0] ?? '';
}

/** Up to two letters for an avatar. */
export function monogram(name: string): string {
  return initialsOfWords(wordsOf(name)).slice(0, 2).join('') || (Array.from(name)[0] ?? '');
}

/** How a review names its author: "Ștefan Ț." */
export function reviewSignature(name: string): string {
  const initial = initialsOfWords(wordsOf(name).slice(1)).at(-1);
  return initial ? `${firstName(name)} ${initial}.` : firstName(name);
}
