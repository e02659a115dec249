import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { useOnline } from '@/hooks/use-online';
import { useWords } from '@/hooks/use-words';
import { colors, radii, sizes, space, tones } from '@/lib/theme';
import { showToast } from '@/lib/toasts';

import { Icon, type IconName } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';

const LOOKS = {
  primary: { text: colors.surface, fill: colors.brand },
  secondary: { text: colors.brand, fill: colors.sunken },
  danger: tones.danger,
  link: { text: colors.brand, fill: 'transparent' },
};

export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  kind?: keyof typeof LOOKS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Offline it greys out, and a press only says why. */
  needsNetwork?: boolean;
  /** The size for use inside a card. */
  compact?: boolean;
  /** Shares its row's spare width. */
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  busy,
  disabled,
  needsNetwork,
  compact,
  grow,
}: ButtonProps): ReactNode {
  const { t } = useWords();
  const offline = !useOnline() && needsNetwork;
  const look = offline ? tones.neutral : LOOKS[kind];
  const shownIcon = offline ? 'wifi-off' : icon;
  const isLink = kind === 'link';
  return (
    <Tappable
      onPress={offline ? () => showToast(t('failure.offline')) : () => onPress()}
      disabled={busy === true || disabled}
      aria-busy={busy}
      style={[
        styles.button,
        { backgroundColor: look.fill },
        compact && styles.compact,
        isLink && styles.link,
        grow && styles.grow,
        disabled && styles.disabled,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size={18} color={look.text} />
      ) : (
        shownIcon && <Icon name={shownIcon} size={20} color={look.text} />
      )}
      <Text
        variant={isLink || compact ? 'medium' : 'label'}
        centred
        maxFontSizeMultiplier={1.6}
        style={{ color: look.text }}
      >
        {label}
      </Text>
    </Tappable>
  );
}

interface IconButtonProps extends Action {
  icon: IconName;
  color?: string;
  filled?: boolean;
  children?: ReactNode;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = colors.ink,
  filled,
  children,
}: IconButtonProps): ReactNode {
  return (
    <Tappable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.iconButton, filled && styles.filled]}
    >
      <Icon name={icon} color={color} />
      {children}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radii.md,
  },
  compact: { minHeight: sizes.target, paddingHorizontal: space.md, borderRadius: radii.sm },
  link: { minHeight: sizes.target, paddingHorizontal: 0 },
  grow: { flexGrow: 1, flexShrink: 1 },
  disabled: { opacity: 0.5 },
  iconButton: { alignItems: 'center', borderRadius: radii.round },
  filled: { backgroundColor: colors.sunken },
});
