import { countyName } from '@racord/domain/places/register';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { SectionTitle } from '@/components/ui/labels';
import { Column } from '@/components/ui/layout';
import { ActionRow, RowGroup } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { useGo } from '@/hooks/use-go';
import { useWords } from '@/hooks/use-words';
import { useTopRated } from '@/lib/api/installers';
import { useOrigin, useOwnCountyCode } from '@/lib/search/state';
import { space } from '@/lib/theme';

import { Rating } from './installer-facts';

const SHOWN = 8;

/**
 * The best of the person's own county, or of the country if it has none.
 * Under filters only the link shows, since these cards do not obey them.
 */
export function TopRatedRow({ withCards }: { withCards: boolean }): ReactNode {
  const { t } = useWords();
  const go = useGo();
  const origin = useOrigin();
  const countyCode = useOwnCountyCode();
  const inCounty = useTopRated(origin, countyCode, withCards).data;
  const hasNone = inCounty?.length === 0;
  const nationwide = useTopRated(origin, undefined, withCards && hasNone).data;
  const best = (hasNone ? nationwide : inCounty) ?? [];
  const title =
    countyCode && !hasNone
      ? t('topRated.inCounty', { county: countyName(countyCode) })
      : t('topRated.inCountry');
  const seeAll = { label: t('topRated.seeAll'), onPress: () => go.navigate('TopRated') };
  if (!withCards || best.length === 0) {
    return (
      <RowGroup>
        <ActionRow
          icon="star-outline"
          tone="warning"
          label={t('topRated.title')}
          onPress={seeAll.onPress}
        />
      </RowGroup>
    );
  }
  return (
    <Column>
      <SectionTitle title={title} action={seeAll} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.bleed}
        contentContainerStyle={styles.row}
      >
        {best.slice(0, SHOWN).map((installer) => (
          <Card
            key={installer.id}
            style={styles.card}
            onPress={() => go.navigate('Installer', { id: installer.id })}
          >
            <Avatar person={installer} size={64} />
            <Text variant="strong" centred numberOfLines={2}>
              {installer.displayName}
            </Text>
            <Rating installer={installer} />
            <Text variant="meta" color="secondary" centred>
              {installer.city}
            </Text>
          </Card>
        ))}
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  bleed: { marginHorizontal: -space.lg },
  row: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.md },
  card: {
    width: 153,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.xs,
    padding: space.md,
  },
});
