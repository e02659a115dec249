import { type Formats, formatsFor } from '@racord/domain/wording/format';
import type { Language } from '@racord/domain/wording/languages';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

/** The catalogue, and the date and number formats, of the language in use. */
export function useWords(): { t: TFunction; format: Formats; language: Language } {
  const { t, i18n } = useTranslation();
  const language = i18n.language as Language;
  return { t, format: formatsFor(language), language };
}
