import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, space } from '@/lib/theme';

import type { Action } from './button';
import { Icon } from './icon';
import { Row } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';

interface Props extends Action {
  selected: boolean;
  role?: 'checkbox' | 'radio';
  /** Makes it a button with a cross, which a screen reader names this. */
  removeLabel?: string;
}

export function Chip({
  label,
  selected,
  role = 'checkbox',
  removeLabel,
  onPress,
}: Props): ReactNode {
  const meaning = removeLabel ? { 'aria-label': removeLabel } : { role, 'aria-checked': selected };
  return (
    <Tappable {...meaning} onPress={onPress} style={styles.target}>
      <Row gap="xs" style={[styles.chip, selected && styles.selected]}>
        <Text variant="medium" color={selected ? 'surface' : 'secondary'}>
          {label}
        </Text>
        {removeLabel && <Icon name="close" size={16} color={colors.surface} />}
      </Row>
    </Tappable>
  );
}

export function Chips({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  target: { maxWidth: '100%', paddingVertical: space.xs },
  chip: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.sunken,
  },
  selected: { backgroundColor: colors.brand },
});
