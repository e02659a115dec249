import { use } from 'react';

import { type Words, WordsContext } from '@/context/WordsContext';

/** The catalogue, and the date and number formats, of the language in use. */
export function useWords(): Words {
  const words = use(WordsContext);
  if (!words) throw new Error('The app root provides no words.');
  return words;
}
