import { type ReactNode, type Ref, useDeferredValue } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { type Gap, space } from '@/lib/theme';

interface Props extends ViewProps {
  ref?: Ref<View>;
  gap?: Gap;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap, fill, style, ...rest }: Props): ReactNode {
  return <View {...rest} style={[gap && gaps[gap], fill && styles.fill, style]} />;
}

interface RowProps extends Props {
  wrap?: boolean;
  spread?: boolean;
  top?: boolean;
}

export function Row({ gap = 'sm', fill, wrap, spread, top, style, ...rest }: RowProps): ReactNode {
  const shape = [
    fill && styles.fill,
    wrap && styles.wrap,
    spread && styles.spread,
    top && styles.top,
  ];
  return <View {...rest} style={[styles.row, gaps[gap], shape, style]} />;
}

/** For a map, or what lies under the first screenful. It is drawn once the rest has been. */
export function AfterFirstPaint({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'flex-start' },
});
