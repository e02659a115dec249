import { useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useGo } from '@/hooks/use-go';
import { makeStyles } from '@/hooks/use-theme';
import { useWords } from '@/hooks/use-words';
import { radii, sizes, space } from '@/lib/theme';

import { IconButton } from './button';
import { Column, Row } from './layout';
import { Text } from './text';

/** Bars keep their text near its own size, as the system's do, to leave the screen to the content. */
export const BAR_TEXT_SCALE = 1.3;

export function HeaderBar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return <View style={[styles.bar, { paddingTop: top + space.sm }]}>{children}</View>;
}

function BackButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useWords();
  return <IconButton icon="arrow-left" label={t('common.back')} onPress={onPress} />;
}

interface TitleProps {
  title: string;
  action?: ReactNode;
}

export function TitleBar({
  title,
  action,
  onBack,
}: TitleProps & { onBack: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <HeaderBar>
      <View style={styles.controls}>
        <BackButton onPress={onBack} />
        <Column fill>
          <Text role="heading" variant="section" centred maxFontSizeMultiplier={BAR_TEXT_SCALE}>
            {title}
          </Text>
        </Column>
        <View style={styles.action}>{action}</View>
      </View>
    </HeaderBar>
  );
}

export function BackHeader(props: TitleProps): ReactNode {
  return <TitleBar {...props} onBack={useGo().goBack} />;
}

interface ProgressProps {
  step: number;
  total: number;
  action?: ReactNode;
}

export function ProgressHeader({ step, total, action }: ProgressProps): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  const go = useGo();
  const { key } = useRoute();
  const isFirstScreen = useNavigationState(({ routes }) => routes[0]?.key === key);
  const label = t('common.step', { step, total });
  return (
    <HeaderBar>
      <View style={styles.controls}>
        {!isFirstScreen && <BackButton onPress={go.goBack} />}
        <Row fill style={styles.stepLabel}>
          <Text variant="strong" color="secondary" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
            {label}
          </Text>
        </Row>
        {action}
      </View>
      <View style={styles.progressFrame}>
        <ProgressBar aria-label={label} progress={step / total} style={styles.progress} />
      </View>
    </HeaderBar>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { paddingHorizontal: space.lg, paddingBottom: space.sm, backgroundColor: colors.surface },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.target,
    marginHorizontal: -space.sm,
  },
  action: { minWidth: sizes.target },
  stepLabel: { paddingLeft: space.sm },
  progressFrame: { height: 8, marginTop: space.xs, marginBottom: space.sm },
  progress: { height: 8, borderRadius: radii.round, backgroundColor: colors.border },
}));
