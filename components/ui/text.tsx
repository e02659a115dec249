import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { useTheme } from '@/hooks/use-theme';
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
  const { colors } = useTheme();
  const look = {
    color: colors[tone ? tones[tone].text : color],
    flexShrink: 1,
    maxWidth: '100%',
  } as const;
  return (
    <NativeText
      {...rest}
      style={[typography[variant], look, centred && { textAlign: 'center' }, style]}
    />
  );
}
