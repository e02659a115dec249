import type { Point } from '@racord/domain/geo';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MoreButton } from '@/components/data/paged-list';
import { Column } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/overlay';
import { Segments } from '@/components/ui/segments';
import { useDevice } from '@/context/DeviceContext';
import { useTheme } from '@/hooks/use-theme';
import { useWords } from '@/hooks/use-words';
import { boundsOf, groupByPoint } from '@/lib/map-points';
import { space } from '@/lib/theme';

const VIEWS = ['list', 'map'] as const;
export type ResultsView = (typeof VIEWS)[number];

export function ViewSwitch(props: {
  value: ResultsView;
  onChange: (view: ResultsView) => void;
}): ReactNode {
  const { t } = useWords();
  return (
    useDevice().Map && (
      <View style={styles.switch}>
        <Segments {...props} options={VIEWS} labelOf={(view) => t(`places.view.${view}`)} />
      </View>
    )
  );
}

interface Props<Item> {
  header: ReactNode;
  query: UseInfiniteQueryResult<Item[]>;
  items: Item[];
  /** Where distances are measured from. It is always in view. */
  home: Point;
  pointOf: (item: Item) => Point | null;
  /** Draws each point as an area. */
  areaKm?: number;
  /** How many of the first points are in view; all of them if left out. */
  inView?: number;
  describe: (group: [Item, ...Item[]]) => { text: string; label: string };
  /** `leave` closes the sheet, before going to another screen. */
  renderItem: (item: Item, leave: () => void) => ReactNode;
}

/** Results that share a point share a marker, which opens them all. */
export function ResultsMap<Item>({
  header,
  query,
  items,
  home,
  pointOf,
  areaKm,
  inView,
  describe,
  renderItem,
}: Props<Item>): ReactNode {
  const { colors } = useTheme();
  const { Map } = useDevice();
  const [openId, setOpenId] = useState<string>();
  const groups = groupByPoint(items, pointOf);
  const opened = groups.find(({ id }) => id === openId);
  const close = (): void => setOpenId(undefined);
  return (
    <>
      <Column gap="xs" style={styles.header}>
        {header}
      </Column>
      <Column fill>
        {Map && (
          <Map
            colors={colors}
            bounds={boundsOf([home, ...groups.slice(0, inView).map(({ point }) => point)])}
            circles={
              areaKm
                ? groups.map(({ point }) => ({ centre: point, radiusKm: areaKm }))
                : [{ centre: home, radiusKm: 0.15 }]
            }
            markers={groups.map(({ id, point, members }) => ({
              id,
              point,
              ...describe(members),
              onPress: () => setOpenId(id),
            }))}
          />
        )}
        <View style={styles.more}>
          <MoreButton query={query} />
        </View>
      </Column>
      {opened && (
        <Sheet title={describe(opened.members).label} onClose={close}>
          {opened.members.map((item) => renderItem(item, close))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.lg, paddingVertical: space.md },
  switch: { flexGrow: 1 },
  more: { position: 'absolute', top: space.md, right: space.lg },
});
