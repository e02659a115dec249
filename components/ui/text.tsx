import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { makeStyles } from '@/hooks/use-theme';
import { typography } from '@/lib/theme';
import { type ColorRole, type Tone, tones } from '@/lib/theme/colors';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorRole;
  tone?: Tone;
  centred?: boolean;
}

/** Text that wraps instead of overflowing its row. */
export function Text({
  variant = 'body',
  color = 'ink',
  tone,
  centred,
  style,
  ...rest
}: Props): ReactNode {
  const ink = useInks()[tone ? tones[tone].text : color];
  return (
    <NativeText
      {...rest}
      style={[faces[variant], styles.wrapping, ink, centred && styles.centred, style]}
    />
  );
}

const faces = StyleSheet.create(typography);

const useInks = makeStyles(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([role, color]) => [role, { color }])),
);

const styles = StyleSheet.create({
  wrapping: { flexShrink: 1, maxWidth: '100%' },
  centred: { textAlign: 'center' },
});
