/** Small pieces of text with a fixed look. */
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/use-theme';
import { radii, space } from '@/lib/theme';
import { type ColorRole, type Tone, tones } from '@/lib/theme/colors';

import { type Action, Button } from './button';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';

export function Badge({
  tone,
  label,
  icon,
}: {
  tone: Tone;
  label: string;
  icon?: IconName;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[tones[tone].fill] }]}>
      {icon && <Icon name={icon} size={14} color={tones[tone].text} />}
      <Text variant="badge" tone={tone}>
        {label}
      </Text>
    </Row>
  );
}

export function Fact({
  icon,
  iconColor,
  children,
}: {
  icon: IconName;
  iconColor?: ColorRole;
  children: ReactNode;
}): ReactNode {
  return (
    <Row gap="xs" top>
      <Icon name={icon} size={17} color={iconColor} />
      <Text variant="meta" color="secondary">
        {children}
      </Text>
    </Row>
  );
}

export function PageIntro({ title, hint }: { title: string; hint?: string }): ReactNode {
  return (
    <Column gap="sm">
      <Text role="heading" variant="pageTitle">
        {title}
      </Text>
      {hint && <Text color="secondary">{hint}</Text>}
    </Column>
  );
}

export function SectionTitle({ title, action }: { title: string; action?: Action }): ReactNode {
  return (
    <Row spread wrap style={!action && styles.section}>
      <Text role="heading" variant="section">
        {title}
      </Text>
      {action && <Button kind="link" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: space.sm, paddingVertical: space.xs, borderRadius: radii.md },
  section: { marginTop: space.sm },
});
