import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import bell from '@/assets/drawings/bell.svg';
import darkBell from '@/assets/drawings/dark/bell.svg';
import darkHeart from '@/assets/drawings/dark/heart.svg';
import darkPipes from '@/assets/drawings/dark/pipes.svg';
import darkSearch from '@/assets/drawings/dark/search.svg';
import darkWelcome from '@/assets/drawings/dark/welcome.svg';
import heart from '@/assets/drawings/heart.svg';
import pipes from '@/assets/drawings/pipes.svg';
import search from '@/assets/drawings/search.svg';
import welcome from '@/assets/drawings/welcome.svg';
import mark from '@/assets/mark.svg';
import { makeStyles, useTheme } from '@/hooks/use-theme';
import { useWords } from '@/hooks/use-words';
import { radii, space } from '@/lib/theme';

import { Row } from './layout';
import { Text } from './text';

const DRAWINGS = {
  bell: { light: bell, dark: darkBell },
  heart: { light: heart, dark: darkHeart },
  pipes: { light: pipes, dark: darkPipes },
  search: { light: search, dark: darkSearch },
  welcome: { light: welcome, dark: darkWelcome },
};
export type DrawingName = keyof typeof DRAWINGS;

export function Drawing({ name, width = 160 }: { name: DrawingName; width?: number }): ReactNode {
  const styles = useStyles();
  const { dark } = useTheme();
  return (
    <View aria-hidden style={[styles.drawing, { width }]}>
      <Image
        source={DRAWINGS[name][dark ? 'dark' : 'light']}
        accessibilityLabel=""
        contentFit="contain"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

export function Wordmark(): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  return (
    <Row gap="md">
      <View aria-hidden style={styles.markTile}>
        <Image source={mark} accessibilityLabel="" style={styles.mark} />
      </View>
      <Text variant="display" maxFontSizeMultiplier={1.3}>
        {t('common.appName')}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  drawing: { alignSelf: 'center', maxWidth: '100%', aspectRatio: 4 / 3 },
  markTile: { padding: space.sm, borderRadius: radii.md, backgroundColor: colors.mark },
  mark: { width: 28, height: 28 },
}));
