import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { Card } from '@/components/ui/card';
import { Wordmark } from '@/components/ui/drawings';
import { BackHeader } from '@/components/ui/header';
import { ActionRow, RowGroup } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import { Scroller } from '@/components/ui/scroller';
import { Text } from '@/components/ui/text';
import { useWords } from '@/hooks/use-words';

const CREDITS = [
  {
    name: 'places',
    icon: 'map-marker-multiple-outline',
    url: 'https://creativecommons.org/licenses/by/4.0/',
  },
  { name: 'border', icon: 'vector-polygon', url: 'https://github.com/rapideditor/country-coder' },
  { name: 'font', icon: 'format-font', url: 'https://openfontlicense.org' },
] as const;

export default function AboutScreen(): ReactNode {
  const { t } = useWords();
  return (
    <Screen header={<BackHeader title={t('about.title')} />}>
      <Scroller>
        <Card>
          <Wordmark />
          <Text>{t('about.text')}</Text>
          <Text variant="meta" color="secondary">
            {t('about.version', { version: Constants.expoConfig?.version })}
          </Text>
        </Card>
        <RowGroup caption={t('about.credits')}>
          {CREDITS.map(({ name, icon, url }) => (
            <ActionRow
              key={name}
              icon={icon}
              label={t(`about.${name}.title`)}
              detail={t(`about.${name}.text`)}
              onPress={() => void Linking.openURL(url)}
            />
          ))}
        </RowGroup>
      </Scroller>
    </Screen>
  );
}
