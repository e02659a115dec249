import { monogram } from '@racord/domain/names';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { makeStyles } from '@/hooks/use-theme';
import { radii } from '@/lib/theme';

import { Text } from './text';

interface Props {
  person: { displayName: string; photoUrl: string | null };
  size?: number;
}

export function Avatar({ person, size = 52 }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <Text variant="section" color="brandStrong" allowFontScaling={false}>
        {monogram(person.displayName)}
      </Text>
      {person.photoUrl && (
        <Image source={person.photoUrl} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.sm,
    backgroundColor: colors.brandMuted,
  },
}));
