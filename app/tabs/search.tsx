import { firstName } from '@racord/domain/names';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TabHeader } from '@/components/navigation/tab-header';
import { PlacePicker } from '@/components/places/place-picker';
import { SearchBody } from '@/components/search/search-body';
import { Button } from '@/components/ui/button';
import { BAR_TEXT_SCALE } from '@/components/ui/header';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Scroller } from '@/components/ui/scroller';
import { EmptyState } from '@/components/ui/states';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useOriginChoice } from '@/hooks/use-origin-choice';
import { useWords } from '@/hooks/use-words';
import { useProfile } from '@/lib/api/account';
import { type Origin, useSearch } from '@/lib/search/state';
import { space } from '@/lib/theme';

function OriginButton({
  origin,
  onPress,
}: {
  origin: Origin | undefined;
  onPress: () => void;
}): ReactNode {
  const { t } = useWords();
  return (
    <Tappable onPress={onPress} style={styles.origin}>
      <Row gap="xs">
        <Icon name={origin?.fromDevice ? 'crosshairs-gps' : 'map-marker'} size={18} color="brand" />
        <Text
          variant="medium"
          color="secondary"
          numberOfLines={2}
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
        >
          {origin
            ? t(origin.fromDevice ? 'search.fromDevice' : 'search.fromPlace', {
                place: origin.name,
              })
            : t('search.noOrigin')}
        </Text>
        <Icon name="chevron-down" size={18} />
      </Row>
    </Tappable>
  );
}

export default function SearchTab(): ReactNode {
  const { t } = useWords();
  const name = useProfile().data?.displayName;
  const { origin, filters } = useSearch();
  const { locator, asking, ask, stopAsking, choose } = useOriginChoice();

  const header = (
    <TabHeader title={name ? t('search.greeting', { name: firstName(name) }) : t('search.title')}>
      <OriginButton origin={origin} onPress={ask} />
    </TabHeader>
  );
  const positionOffer = (
    <Column gap="sm">
      {locator.problem && (
        <Notice
          tone="warning"
          icon="crosshairs-off"
          text={t(`places.problem.${locator.problem}`)}
        />
      )}
      <Button
        kind="secondary"
        icon="crosshairs-gps"
        label={t('places.usePosition')}
        busy={locator.locating}
        onPress={() => {
          ask();
          locator.start();
        }}
      />
    </Column>
  );
  return (
    <Screen header={header}>
      {origin ? (
        <SearchBody search={{ origin, filters }} />
      ) : (
        <Scroller>
          <EmptyState
            drawing="search"
            title={t(locator.locating ? 'search.locating' : 'search.whereAreYou')}
            hint={t('search.whereAreYouHint')}
            action={{ label: t('places.title'), onPress: ask }}
          />
        </Scroller>
      )}
      {asking && <PlacePicker lead={positionOffer} onPick={choose} onClose={stopAsking} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  origin: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginTop: -space.sm,
    marginBottom: -space.xs,
  },
});
