import { type Bounds, haversineKm, type Point } from '@racord/domain/geo';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MoreButton } from '@/components/data/paged-list';
import { Column } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/overlay';
import { Segments } from '@/components/ui/segments';
import { useDevice } from '@/context/DeviceContext';
import { useTheme } from '@/hooks/use-theme';
import { useWords } from '@/hooks/use-words';
import { type MapMarker, zoomAt } from '@/lib/device/map';
import { boundsOf, type Cluster, clusterAt, distinctPoints, frameResults } from '@/lib/map-points';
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

export type MarkerFace = Pick<MapMarker, 'text' | 'label' | 'hollow'>;

/** A marker lists this many results. With more it zooms in, unless they lie too close to part. */
const MOST_LISTED = 5;
const SAME_SPOT_KM = 0.5;

/** About a phone's width, for clustering until the map has said how far it is zoomed. */
const USUAL_WIDTH = 360;

interface Props<Item> {
  header: ReactNode;
  query: UseInfiniteQueryResult<Item[]>;
  items: Item[];
  /** Where distances are measured from. */
  home: Point;
  pointOf: (item: Item) => Point | null;
  /** Draws each point as an area. */
  areaKm?: number;
  describe: (group: [Item, ...Item[]]) => MarkerFace;
  /** `leave` closes the sheet, before going to another screen. */
  renderItem: (item: Item, leave: () => void) => ReactNode;
}

/** Results whose markers would overlap share one. */
export function ResultsMap<Item extends { id: string }>({
  header,
  query,
  items,
  home,
  pointOf,
  areaKm,
  describe,
  renderItem,
}: Props<Item>): ReactNode {
  const { colors } = useTheme();
  const { Map } = useDevice();
  const [zoom, setZoom] = useState<number>();
  const [focus, setFocus] = useState<Bounds>();
  const [openIds, setOpenIds] = useState<string[]>([]);
  const pointsOf = (some: Item[]): Point[] => some.flatMap((item) => pointOf(item) ?? []);
  const points = pointsOf(items);
  const bounds = frameResults(home, points);
  const clusters = clusterAt(
    zoom ?? zoomAt(bounds.east - bounds.west, USUAL_WIDTH),
    items,
    pointOf,
  );
  const [opened, ...alsoOpened] = items.filter(({ id }) => openIds.includes(id));
  const close = (): void => setOpenIds([]);

  function open({ point, members }: Cluster<Item>): void {
    const ids = members.map(({ id }) => id);
    const isSpread = pointsOf(members).some((one) => haversineKm(point, one) > SAME_SPOT_KM);
    if (ids.length > MOST_LISTED && isSpread) setFocus(boundsOf(pointsOf(members)));
    else setOpenIds(ids);
  }

  return (
    <>
      <ScrollView style={styles.header} contentContainerStyle={styles.controls} bounces={false}>
        {header}
      </ScrollView>
      <Column fill>
        {Map && (
          <Map
            colors={colors}
            bounds={bounds}
            focus={focus}
            onSettled={(_, settledZoom) => setZoom(settledZoom)}
            circles={
              areaKm
                ? distinctPoints(points).map((centre) => ({ centre, radiusKm: areaKm }))
                : [{ centre: home, radiusKm: 0.15 }]
            }
            markers={clusters.map((cluster) => ({
              id: cluster.id,
              point: cluster.point,
              ...describe(cluster.members),
              onPress: () => open(cluster),
            }))}
          />
        )}
        <View style={styles.more}>
          <MoreButton query={query} />
        </View>
      </Column>
      {opened && (
        <Sheet title={describe([opened, ...alsoOpened]).label} onClose={close}>
          {[opened, ...alsoOpened].map((item) => renderItem(item, close))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // With large text the controls scroll, and leave the map its share.
  header: { flexGrow: 0, maxHeight: '40%' },
  controls: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.md },
  switch: { flexGrow: 1 },
  more: { position: 'absolute', top: space.md, right: space.lg },
});
