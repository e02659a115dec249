import { type ComponentProps, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { TextInput } from 'react-native-paper';

import { makeStyles, useTheme } from '@/hooks/use-theme';
import { useWords } from '@/hooks/use-words';
import { radii, sizes, space, typography } from '@/lib/theme';

import { IconButton } from './button';

export interface TextBoxProps extends Omit<ComponentProps<typeof TextInput>, 'label'> {
  /** For screen readers. `Field` draws the visible one. */
  label: string;
  /** Hides the text, with an eye to show it. */
  secret?: boolean;
}

export function TextBox({ label, secret, ...rest }: TextBoxProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { t } = useWords();
  const [revealed, setRevealed] = useState(false);
  return (
    <View style={styles.frame}>
      <TextInput
        maxFontSizeMultiplier={2}
        {...rest}
        {...(secret && { secureTextEntry: !revealed, autoCapitalize: 'none', autoCorrect: false })}
        aria-label={label}
        mode="outlined"
        dense
        placeholderTextColor={colors.placeholder}
        style={styles.input}
        outlineStyle={styles.outline}
        contentStyle={[rest.multiline ? styles.lines : styles.line, secret && styles.besideEye]}
      />
      {secret && (
        <View style={styles.eye}>
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            color="icon"
            label={t(revealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setRevealed(!revealed)}
          />
        </View>
      )}
    </View>
  );
}

// A line height makes iOS draw a one-line input's text too low.
const { lineHeight, ...inputFace } = typography.label;

const useStyles = makeStyles(({ colors }) => ({
  frame: { justifyContent: 'center' },
  input: { ...inputFace, backgroundColor: colors.surface },
  outline: { borderRadius: radii.sm },
  line: { height: 'auto', minHeight: sizes.control },
  lines: { minHeight: 125, paddingTop: space.md, paddingBottom: space.md },
  besideEye: { paddingRight: sizes.control },
  eye: { position: 'absolute', right: space.xs },
}));
