import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import bell from '@/assets/drawings/bell.svg';
import heart from '@/assets/drawings/heart.svg';
import pipes from '@/assets/drawings/pipes.svg';
import search from '@/assets/drawings/search.svg';
import welcome from '@/assets/drawings/welcome.svg';
import mark from '@/assets/mark.svg';
import { makeStyles } from '@/hooks/use-theme';
import { useWords } from '@/hooks/use-words';
import { radii, space } from '@/lib/theme';

import { Row } from './layout';
import { Text } from './text';

const DRAWINGS = { bell, heart, pipes, search, welcome };
export type DrawingName = keyof typeof DRAWINGS;

export function Drawing({ name, width = 160 }: { name: DrawingName; width?: number }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.drawing, { width }]}>
      <Image
        source={DRAWINGS[name]}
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
      <Text variant="display">{t('common.appName')}</Text>
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  drawing: { alignSelf: 'center', maxWidth: '100%', aspectRatio: 4 / 3 },
  markTile: { padding: space.sm, borderRadius: radii.md, backgroundColor: colors.brand },
  mark: { width: 28, height: 28 },
}));
