import { LANGUAGES } from '@racord/domain/wording/languages';
import type { ReactNode } from 'react';

import { Segments } from '@/components/ui/segments';
import { useWords } from '@/hooks/use-words';
import { chooseMailLanguage } from '@/lib/auth/mail-language';
import { chooseLanguage } from '@/lib/i18n';

export function LanguageSwitch(): ReactNode {
  const { t, language } = useWords();
  return (
    <Segments
      options={LANGUAGES}
      value={language}
      labelOf={(option) => t(`account.languageName.${option}`)}
      onChange={(option) => void Promise.all([chooseLanguage(option), chooseMailLanguage(option)])}
    />
  );
}
