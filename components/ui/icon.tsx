import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/lib/theme';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({ name, size = 24, color = colors.icon }: IconProps): ReactNode {
  return (
    <View aria-hidden>
      <MaterialCommunityIcons name={name} size={size} color={color} />
    </View>
  );
}

interface TileProps {
  name: IconName;
  look: { text: string; fill: string };
  size?: number;
  round?: boolean;
}

export function IconTile({ name, look, size = 44, round }: TileProps): ReactNode {
  const shape = { width: size, height: size, borderRadius: round ? radii.round : radii.sm };
  return (
    <View style={[styles.tile, shape, { backgroundColor: look.fill }]}>
      <Icon name={name} size={size < 40 ? 18 : 24} color={look.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
