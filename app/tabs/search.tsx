import { firstName } from '@racord/domain/names';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TabHeader } from '@/components/navigation/tab-header';
import { PlacePicker } from '@/components/places/place-picker';
import { PositionOffer } from '@/components/search/position-offer';
import { SearchBody } from '@/components/search/search-body';
import { BAR_TEXT_SCALE } from '@/components/ui/header';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { Scroller } from '@/components/ui/scroller';
import { EmptyState } from '@/components/ui/states';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useOriginChoice } from '@/hooks/use-origin-choice';
import { useWords } from '@/hooks/use-words';
import { useProfile } from '@/lib/api/account';
import { useFavourites } from '@/lib/api/favourites';
import type { Origin } from '@/lib/search/filters';
import { choosePlace, useOrigin, useSearch } from '@/lib/search/state';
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
            : t('places.title')}
        </Text>
        <Icon name="chevron-down" size={18} />
      </Row>
    </Tappable>
  );
}

export default function SearchTab(): ReactNode {
  const { t } = useWords();
  const name = useProfile().data?.displayName;
  const origin = useOrigin();
  const filters = useSearch((search) => search.filters);
  const { locating, problem, asking, setAsking } = useOriginChoice();
  const ask = (): void => setAsking(true);
  const stopAsking = (): void => setAsking(false);
  // Fetched here too, so that they are saved even if their tab is first opened with no network.
  useFavourites();

  const header = (
    <TabHeader title={name ? t('search.greeting', { name: firstName(name) }) : t('search.title')}>
      <OriginButton origin={origin} onPress={ask} />
    </TabHeader>
  );
  return (
    <Screen header={header}>
      {origin ? (
        <SearchBody search={{ origin, filters }} />
      ) : (
        <Scroller>
          <EmptyState
            drawing="search"
            title={t(locating ? 'search.locating' : 'search.whereAreYou')}
            hint={t('search.whereAreYouHint')}
            action={{ label: t('places.title'), onPress: ask }}
          />
        </Scroller>
      )}
      {asking && (
        <PlacePicker
          lead={<PositionOffer earlierProblem={problem} onChosen={stopAsking} />}
          onPick={choosePlace}
          onClose={stopAsking}
        />
      )}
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
