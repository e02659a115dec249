/** The one county and city picker. It reads only the bundled list, so it works offline. */
import {
  allCounties,
  type County,
  countyName,
  findCounty,
  type Place,
} from '@racord/domain/places/register';
import { preparePlaceSearch, searchPlaces } from '@racord/domain/places/search';
import { type ReactNode, useEffect, useState } from 'react';
import { FlatList } from 'react-native';
import { Divider } from 'react-native-paper';

import { Chip, Chips } from '@/components/ui/chip';
import type { IconName } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { FullOverlay } from '@/components/ui/overlay';
import { ActionRow } from '@/components/ui/rows';
import { EmptyState } from '@/components/ui/states';
import { TextBox } from '@/components/ui/text-box';
import { makeStyles } from '@/hooks/use-theme';
import { useWords } from '@/hooks/use-words';
import { space } from '@/lib/theme';

const ICONS: Record<Place['kind'], IconName> = {
  town: 'city-variant-outline',
  sector: 'city-variant-outline',
  commune: 'home-group',
  village: 'home-outline',
};

interface Props {
  /** The county to start in. */
  countyCode?: string;
  /** Shown above the list of counties. */
  lead?: ReactNode;
  onPick: (place: Place) => void;
  /** Offers a whole county as an answer. */
  onPickCounty?: (county: County) => void;
  onClose: () => void;
}

function PlaceList({ countyCode, lead, onPick, onPickCounty, onClose }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  const [typed, setTyped] = useState('');
  const [county, setCounty] = useState(() => findCounty(countyCode ?? ''));
  useEffect(() => preparePlaceSearch(), []);
  const searching = typed.trim() !== '';
  const rows: (Place | County)[] = searching
    ? searchPlaces(typed, { countyCode: county?.code })
    : (county?.cities ?? allCounties());

  function answer(give: () => void): void {
    give();
    onClose();
  }

  const wholeCounty = county && county.cities.length > 1 && onPickCounty && (
    <ActionRow
      icon="map-outline"
      label={t('places.wholeCounty', { county: county.name })}
      onPress={() => answer(() => onPickCounty(county))}
    />
  );

  return (
    <>
      <Column gap="xs" style={styles.search}>
        <TextBox
          label={t('places.search')}
          placeholder={t('places.search')}
          value={typed}
          onChangeText={setTyped}
          autoCorrect={false}
        />
        {county && (
          <Chips>
            <Chip
              selected
              label={county.name}
              removeLabel={t('filters.remove', { filter: county.name })}
              onPress={() => setCounty(undefined)}
            />
          </Chips>
        )}
      </Column>
      <FlatList
        key={county?.code}
        data={rows}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={15}
        contentContainerStyle={styles.list}
        ItemSeparatorComponent={Separator}
        ListHeaderComponent={searching ? null : <>{county ? wholeCounty : lead}</>}
        ListEmptyComponent={
          <EmptyState drawing="search" title={t('places.noMatch')} hint={t('places.noMatchHint')} />
        }
        renderItem={({ item }) =>
          'kind' in item ? (
            <ActionRow
              icon={ICONS[item.kind]}
              tone="neutral"
              label={item.name}
              detail={t(`places.kind.${item.kind}`, {
                city: item.city,
                county: countyName(item.countyCode),
              })}
              onPress={() => answer(() => onPick(item))}
            />
          ) : (
            <ActionRow
              icon="map-outline"
              tone="neutral"
              label={item.name}
              onPress={() => setCounty(item)}
            />
          )
        }
      />
    </>
  );
}

const Separator = (): ReactNode => <Divider />;

export function PlacePicker(props: Props): ReactNode {
  const { t } = useWords();
  return (
    <FullOverlay title={t('places.title')} onClose={props.onClose}>
      <PlaceList {...props} />
    </FullOverlay>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  search: { paddingHorizontal: space.lg, paddingBottom: space.md, backgroundColor: colors.surface },
  list: { paddingHorizontal: space.lg, paddingVertical: space.sm },
}));
