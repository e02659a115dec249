import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';
import { radii } from '@/lib/theme';
import type { ColorRole, Look } from '@/lib/theme/colors';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({ name, size = 24, color = 'icon' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}

interface TileProps {
  name: IconName;
  look: Look;
  size?: number;
  round?: boolean;
}

export function IconTile({ name, look, size = 44, round }: TileProps): ReactNode {
  const { colors } = useTheme();
  const shape = { width: size, height: size, borderRadius: round ? radii.round : radii.sm };
  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[look.fill] }]}>
      <Icon name={name} size={size < 40 ? 18 : 24} color={look.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
