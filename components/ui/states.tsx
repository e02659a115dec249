import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/use-theme';
import { useWords } from '@/hooks/use-words';
import { space } from '@/lib/theme';

import { type Action, Button } from './button';
import { Drawing, type DrawingName } from './drawings';
import { Column } from './layout';
import { Text } from './text';

export function Loading(): ReactNode {
  const { t } = useWords();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.brand}
      style={styles.state}
    />
  );
}

interface EmptyProps {
  drawing: DrawingName;
  title: string;
  /** What to do next. */
  hint: string;
  action?: Action;
}

export function EmptyState({ drawing, title, hint, action }: EmptyProps): ReactNode {
  return (
    <Column gap="lg" style={styles.state}>
      <Drawing name={drawing} />
      <Column gap="xs">
        <Text role="heading" variant="cardTitle" centred>
          {title}
        </Text>
        <Text color="secondary" centred>
          {hint}
        </Text>
      </Column>
      {action && <Button kind="secondary" {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { paddingHorizontal: space.lg, paddingVertical: space.xl },
});
