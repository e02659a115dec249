import { type ReactElement, type ReactNode, useState } from 'react';
import { FlatList, RefreshControl, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { CONTENT_PADDING } from '@/components/ui/scroller';
import { useOnline } from '@/hooks/use-online';
import { useTheme } from '@/hooks/use-theme';
import { useWords } from '@/hooks/use-words';
import type { PagedRead } from '@/lib/api/cache';
import { space } from '@/lib/theme';

import { Awaiting } from './awaiting';

/** Scrolling loads the next page by itself. This is for a map, and for after a failure. */
export function MoreButton({ read }: { read: PagedRead<unknown> }): ReactNode {
  const { t } = useWords();
  return (
    read.hasNextPage && (
      <Button
        kind="secondary"
        compact
        needsNetwork
        label={t('common.more')}
        busy={read.isFetchingNextPage}
        onPress={() => void read.fetchNextPage()}
      />
    )
  );
}

interface Props<Item> {
  read: PagedRead<unknown>;
  /** Undefined until the first page has come. */
  items: Item[] | undefined;
  renderItem: (item: Item, index: number) => ReactElement;
  header?: ReactNode;
  empty: ReactNode;
  /** Rows run from edge to edge. */
  flush?: boolean;
}

export function PagedList<Item extends { id: string }>({
  read,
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
    void read.refetch().finally(() => setPulling(false));
  }

  return (
    <FlatList
      data={items}
      tabIndex={0}
      renderItem={({ item, index }) => renderItem(item, index)}
      ListHeaderComponent={header ? <Column gap="md">{header}</Column> : null}
      ListEmptyComponent={<Column>{items ? empty : <Awaiting read={read} />}</Column>}
      ListFooterComponent={<MoreButton read={read} />}
      contentContainerStyle={!flush && styles.cards}
      refreshControl={
        <RefreshControl
          refreshing={pulling && online}
          onRefresh={pull}
          tintColor={colors.brand}
          colors={[colors.brand]}
        />
      }
      onEndReached={() => {
        if (read.hasNextPage && !read.isFetching && !read.isError) void read.fetchNextPage();
      }}
    />
  );
}

const styles = StyleSheet.create({
  cards: { ...CONTENT_PADDING, gap: space.md },
});
