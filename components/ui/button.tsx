import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useFormArea } from '@/context/FormAreaContext';
import { useOnline } from '@/hooks/use-online';
import { makeStyles, useTheme } from '@/hooks/use-theme';
import { useWords } from '@/hooks/use-words';
import { radii, sizes, space } from '@/lib/theme';
import { type ColorRole, type Look, tones } from '@/lib/theme/colors';
import { showToast } from '@/lib/toasts';

import { Icon, type IconName } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';

const LOOKS = {
  primary: { text: 'onBrand', fill: 'brand' },
  secondary: { text: 'brand', fill: 'sunken' },
  danger: tones.danger,
  link: { text: 'brand', fill: 'clear' },
} satisfies Record<string, Look>;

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
  const { colors } = useTheme();
  const styles = useStyles();
  const { t } = useWords();
  const area = useFormArea();
  const offline = !useOnline() && needsNetwork;
  const look = offline ? tones.neutral : LOOKS[kind];
  const shownIcon = offline ? 'wifi-off' : icon;
  const isLink = kind === 'link';

  function press(): void {
    onPress();
    if (kind === 'primary' || kind === 'danger') area.revealProblems();
  }

  return (
    <Tappable
      onPress={offline ? () => showToast(t('failure.offline')) : press}
      disabled={busy === true || disabled}
      aria-busy={busy}
      style={[
        styles.button,
        { backgroundColor: colors[look.fill] },
        compact && styles.compact,
        isLink && styles.link,
        grow && styles.grow,
        disabled && styles.disabled,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[look.text]} />
      ) : (
        shownIcon && <Icon name={shownIcon} size={20} color={look.text} />
      )}
      <Text
        variant={isLink || compact ? 'medium' : 'label'}
        centred
        maxFontSizeMultiplier={1.6}
        color={look.text}
      >
        {label}
      </Text>
    </Tappable>
  );
}

interface IconButtonProps extends Action {
  icon: IconName;
  color?: ColorRole;
  filled?: boolean;
  children?: ReactNode;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'ink',
  filled,
  children,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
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

const useStyles = makeStyles(({ colors }) => ({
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
}));
