import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { type ColorName, colors, type Tone, tones, typography } from '@/lib/theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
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
  const look = {
    color: tone ? tones[tone].text : colors[color],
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
