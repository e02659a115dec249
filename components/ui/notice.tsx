import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useProblemRef } from '@/hooks/use-problem-ref';
import { useTheme } from '@/hooks/use-theme';
import { radii, space } from '@/lib/theme';
import { type Tone, tones } from '@/lib/theme/colors';

import { type Action, Button } from './button';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';

interface Props {
  tone: Tone;
  icon: IconName;
  title?: string;
  text: string;
  action?: Action;
  /** It stops the main button, and so is kept in view like a field's error. */
  blocking?: boolean;
}

/** Something that the person should know, with its remedy if it has one. */
export function Notice({ tone, icon, title, text, action, blocking }: Props): ReactNode {
  const { colors } = useTheme();
  const ref = useProblemRef(blocking ? text : undefined);
  return (
    <Row
      ref={ref}
      top
      aria-live={blocking ? 'off' : 'polite'}
      style={[
        styles.notice,
        action && styles.withAction,
        { backgroundColor: colors[tones[tone].fill] },
      ]}
    >
      <Icon name={icon} size={20} color={tones[tone].text} />
      <Column fill style={styles.words}>
        {title && (
          <Text variant="strong" tone={tone}>
            {title}
          </Text>
        )}
        <Text tone={tone}>{text}</Text>
        {action && (
          <Row style={styles.action}>
            <Button kind="link" {...action} />
          </Row>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: radii.md },
  withAction: { paddingBottom: 0 },
  action: { marginTop: -space.sm },
  words: { gap: 2 },
});
