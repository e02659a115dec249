import type { ReactNode, Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { type Gap, space } from '@/lib/theme';

interface Props extends ViewProps {
  ref?: Ref<View>;
  gap?: Gap;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap, fill, style, ...rest }: Props): ReactNode {
  return <View {...rest} style={[gap && { gap: space[gap] }, fill && styles.fill, style]} />;
}

interface RowProps extends Props {
  wrap?: boolean;
  spread?: boolean;
  top?: boolean;
}

export function Row({ gap = 'sm', wrap, spread, top, style, ...rest }: RowProps): ReactNode {
  return (
    <Column
      {...rest}
      gap={gap}
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, top && styles.top, style]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'flex-start' },
});
