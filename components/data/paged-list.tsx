import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useState } from 'react';
import { FlatList, RefreshControl, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { CONTENT_PADDING } from '@/components/ui/scroller';
import { useOnline } from '@/hooks/use-online';
import { useTheme } from '@/hooks/use-theme';
import { useWords } from '@/hooks/use-words';
import { space } from '@/lib/theme';

import { Awaiting } from './awaiting';

/** Scrolling loads the next page by itself. This is for a map, and for after a failure. */
export function MoreButton({ query }: { query: UseInfiniteQueryResult<unknown[]> }): ReactNode {
  const { t } = useWords();
  return (
    query.hasNextPage && (
      <Button
        kind="secondary"
        compact
        needsNetwork
        label={t('common.more')}
        busy={query.isFetchingNextPage}
        onPress={() => void query.fetchNextPage()}
      />
    )
  );
}

interface Props<Item> {
  query: UseInfiniteQueryResult<unknown[]>;
  /** Undefined until the first page has come. */
  items: Item[] | undefined;
  renderItem: (item: Item, index: number) => ReactElement;
  header?: ReactNode;
  empty: ReactNode;
  /** Rows run from edge to edge. */
  flush?: boolean;
}

export function PagedList<Item extends { id: string }>({
  query,
  items,
  renderItem,
  header,
  empty,
  flush,
}: Props<Item>): ReactNode {
  const { colors } = useTheme();
  const online = useOnline();
  const [pulling, setPulling] = useState(false);

  function pull(): void {
    setPulling(true);
    void query.refetch().finally(() => setPulling(false));
  }

  return (
    <FlatList
      data={items}
      tabIndex={0}
      // A screenful first, then a few cards at a time, so that a tap never waits long behind them.
      initialNumToRender={flush ? 10 : 4}
      maxToRenderPerBatch={4}
      windowSize={5}
      renderItem={({ item, index }) => renderItem(item, index)}
      ListHeaderComponent={header ? <Column gap="md">{header}</Column> : null}
      ListEmptyComponent={<Column>{items ? empty : <Awaiting query={query} />}</Column>}
      ListFooterComponent={<MoreButton query={query} />}
      contentContainerStyle={!flush && styles.cards}
      refreshControl={
        <RefreshControl
          refreshing={pulling && online}
          onRefresh={pull}
          tintColor={colors.brand}
          colors={[colors.brand]}
          progressBackgroundColor={colors.surface}
        />
      }
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
      }}
    />
  );
}

const styles = StyleSheet.create({
  cards: { ...CONTENT_PADDING, gap: space.md },
});
