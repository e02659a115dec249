import type { ReactNode } from 'react';
import { View } from 'react-native';

import { makeStyles } from '@/hooks/use-theme';
import { radii, space } from '@/lib/theme';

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
  const styles = useStyles();
  const meaning = removeLabel ? { 'aria-label': removeLabel } : { role, 'aria-checked': selected };
  return (
    <Tappable {...meaning} onPress={onPress} style={styles.target}>
      <Row gap="xs" style={[styles.chip, selected && styles.selected]}>
        <Text variant="medium" color={selected ? 'onBrand' : 'secondary'}>
          {label}
        </Text>
        {removeLabel && <Icon name="close" size={16} color="onBrand" />}
      </Row>
    </Tappable>
  );
}

export function Chips({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={styles.group}>{children}</View>;
}

const useStyles = makeStyles(({ colors }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  target: { maxWidth: '100%', paddingVertical: space.xs },
  chip: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.sunken,
  },
  selected: { backgroundColor: colors.brand },
}));
