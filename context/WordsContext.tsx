import { type Formats, formatsFor } from '@racord/domain/wording/format';
import type { Language } from '@racord/domain/wording/languages';
import type { TFunction } from 'i18next';
import { createContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export interface Words {
  t: TFunction;
  format: Formats;
  language: Language;
}

export const WordsContext = createContext<Words | undefined>(undefined);

/** `useTranslation` is called once, here, because it copies the whole i18n instance for each caller. */
export function WordsProvider({ children }: { children: ReactNode }): ReactNode {
  const { t, i18n } = useTranslation();
  const language = i18n.language as Language;
  return (
    <WordsContext value={{ t, format: formatsFor(language), language }}>{children}</WordsContext>
  );
}
