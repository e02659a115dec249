/** The one county and city picker. It reads only the bundled list, so it works offline. */
import type { Point } from '@racord/domain/geo';
import { allCounties, findCounty, type Place } from '@racord/domain/places/register';
import {
  type CountyResult,
  countyResult,
  type PlaceResult,
  preparePlaceSearch,
  searchPlaces,
} from '@racord/domain/places/search';
import { type ReactNode, useDeferredValue, useEffect, useRef, useState } from 'react';
import { FlatList } from 'react-native';

import { PlaceRow } from '@/components/search/place-row';
import { Chip, Chips } from '@/components/ui/chip';
import { Column } from '@/components/ui/layout';
import { FullOverlay } from '@/components/ui/overlay';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { TextBox } from '@/components/ui/text-box';
import { makeStyles } from '@/hooks/use-theme';
import { useWords } from '@/hooks/use-words';
import { useSearch } from '@/lib/search/state';
import { space } from '@/lib/theme';

const MOST_RESULTS = 20;
const COUNTIES_INDEXED_AT_ONCE = 2;

interface Props {
  /** The county to start in. */
  countyCode?: string;
  /** Decides among equal names. By default it is the person's own place in Search. */
  near?: Point;
  /** Shown above the list of counties. */
  lead?: ReactNode;
  /** Without it only counties are answers, and a place stands for its county. */
  onPick?: (place: Place) => void;
  /** Offers a whole county as an answer. */
  onPickCounty?: (countyCode: string) => void;
  onClose: () => void;
}

/** Builds the search index in slices, so that it holds up neither the opening nor a keystroke. */
function usePreparedSearch(): void {
  useEffect(() => {
    const timer = setInterval(() => {
      if (preparePlaceSearch(COUNTIES_INDEXED_AT_ONCE)) clearInterval(timer);
    }, 16);
    return () => clearInterval(timer);
  }, []);
}

function rowsToBrowse(countyCode: string | undefined): PlaceResult[] {
  const county = findCounty(countyCode ?? '');
  return county
    ? [...county.cities, ...county.sectors]
    : allCounties().map(({ code }) => countyResult(code));
}

function PlaceList({ countyCode, near, lead, onPick, onPickCounty, onClose }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  const list = useRef<FlatList<PlaceResult>>(null);
  // A position that comes while the person types must not shuffle the rows under their finger.
  const [home] = useState(() => near ?? useSearch.getState().origin);
  const [county, setCounty] = useState(() => (countyCode ? countyResult(countyCode) : undefined));
  const [typed, setTyped] = useState('');
  const searched = useDeferredValue(typed.trim());
  usePreparedSearch();
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [searched, county]);

  const rows = searched
    ? searchPlaces(searched, { countyCode: county?.countyCode, near: home, limit: MOST_RESULTS })
    : rowsToBrowse(county?.countyCode);

  const isAnswer = (result: CountyResult): boolean =>
    onPickCounty !== undefined &&
    (!onPick || result === county || (!!searched && !result.locality));

  function labelOf(result: PlaceResult): string {
    if (result.kind !== 'county') return result.locality ?? result.name;
    if (!searched && result !== county) return result.name;
    return t(isAnswer(result) ? 'places.wholeCounty' : 'places.county', { county: result.name });
  }

  function choose(result: PlaceResult): void {
    if (result.kind === 'county' && !isAnswer(result)) {
      setCounty(result);
      setTyped('');
      return;
    }
    if (result.kind === 'county' || !onPick) onPickCounty?.(result.countyCode);
    else if (result.countyCode !== county?.countyCode) onPick(result);
    else onPick({ ...result, locality: result.locality ?? county.locality });
    onClose();
  }

  const isOneCity = findCounty(county?.countyCode ?? '')?.cities.length === 1;
  const countyLead = county && (
    <>
      {county.locality && (
        <Text color="secondary" style={styles.hint}>
          {t('places.chooseCommune', { village: county.locality })}
        </Text>
      )}
      {isAnswer(county) && !isOneCity && (
        <PlaceRow result={county} label={labelOf(county)} onPress={choose} />
      )}
    </>
  );
  const villageHint = (
    <Text variant="meta" color="secondary" style={styles.hint}>
      {t('places.noMatchHint')}
    </Text>
  );

  return (
    <>
      <Column gap="xs" style={styles.search}>
        <TextBox
          label={t('places.search')}
          placeholder={t('places.searchHint')}
          value={typed}
          onChangeText={setTyped}
          autoCorrect={false}
          enterKeyHint="search"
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
        ref={list}
        data={rows}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={12}
        maxToRenderPerBatch={6}
        windowSize={5}
        contentContainerStyle={styles.list}
        ListHeaderComponent={searched ? null : <>{countyLead ?? lead}</>}
        ListFooterComponent={searched && onPick && rows.length > 0 ? villageHint : null}
        ListEmptyComponent={
          <EmptyState drawing="search" title={t('places.noMatch')} hint={t('places.noMatchHint')} />
        }
        renderItem={({ item }) => <PlaceRow result={item} label={labelOf(item)} onPress={choose} />}
      />
    </>
  );
}

export function PlacePicker(props: Props): ReactNode {
  const { t } = useWords();
  return (
    <FullOverlay
      title={t(props.onPick ? 'places.title' : 'places.chooseCounty')}
      onClose={props.onClose}
    >
      <PlaceList {...props} />
    </FullOverlay>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  search: { paddingHorizontal: space.lg, paddingBottom: space.md, backgroundColor: colors.surface },
  list: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  hint: { paddingVertical: space.md },
}));
