import type { ReactNode } from 'react';

import { useWords } from '@/hooks/use-words';
import { THEME_CHOICES, usePreferences, useThemeChoice } from '@/lib/preferences';

import { Segments } from './segments';

export function ThemeSwitch(): ReactNode {
  const { t } = useWords();
  return (
    <Segments
      options={THEME_CHOICES}
      value={useThemeChoice()}
      labelOf={(option) => t(`theme.${option}`)}
      onChange={(theme) => usePreferences.setState({ theme })}
    />
  );
}
