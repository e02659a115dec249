import { type ReactNode, type Ref, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { useStore } from 'zustand';

import { useFormArea } from '@/context/FormAreaContext';
import { makeStyles, useTheme } from '@/hooks/use-theme';
import { useWords } from '@/hooks/use-words';
import { radii, sizes, space, typography } from '@/lib/theme';

import { IconButton } from './button';

export interface TextBoxProps extends TextInputProps {
  ref?: Ref<TextInput | null>;
  /** For screen readers. `Field` draws the visible one. */
  label: string;
  /** Hides the text, with an eye to show it. */
  secret?: boolean;
  error?: boolean;
}

/** The keyboard's Next leads to the following input, unless `onSubmitEditing` is given. */
export function TextBox({ ref, label, secret, error, style, ...rest }: TextBoxProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { t } = useWords();
  const area = useFormArea();
  const input = useRef<TextInput>(null);
  const [revealed, setRevealed] = useState(false);
  const [focused, setFocused] = useState(false);
  const isLast = useStore(area.inputs, (inputs) => inputs.at(-1) === input.current);
  const leadsOn = !isLast && !rest.onSubmitEditing;

  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => input.current, []);
  useEffect(() => {
    if (input.current) return area.addInput(input.current);
  }, [area]);

  const returnKey: TextInputProps = {
    enterKeyHint: rest.enterKeyHint ?? (leadsOn ? 'next' : 'done'),
    submitBehavior: leadsOn ? 'submit' : 'blurAndSubmit',
    // The number pads of iOS have no such key, and get this button above them.
    inputAccessoryViewButtonLabel: t(leadsOn ? 'common.nextField' : 'common.done'),
    onSubmitEditing(event) {
      if (leadsOn && input.current) area.focusAfter(input.current);
      rest.onSubmitEditing?.(event);
      if (rest.onSubmitEditing) area.revealProblems();
    },
  };

  return (
    <View style={styles.frame}>
      <TextInput
        maxFontSizeMultiplier={2}
        {...rest}
        {...(!rest.multiline && returnKey)}
        {...(secret && { secureTextEntry: !revealed, autoCapitalize: 'none', autoCorrect: false })}
        ref={input}
        aria-label={label}
        placeholderTextColor={colors.placeholder}
        cursorColor={colors.brand}
        selectionHandleColor={colors.brand}
        onFocus={(event) => {
          setFocused(true);
          if (input.current) area.noteFocus(input.current);
          rest.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          rest.onBlur?.(event);
        }}
        style={[
          styles.input,
          rest.multiline && styles.lines,
          secret && styles.besideEye,
          focused && styles.focused,
          error && styles.invalid,
          style,
        ]}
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
  input: {
    ...inputFace,
    minHeight: sizes.control,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.border,
    outlineStyle: 'solid',
    outlineWidth: 0,
    backgroundColor: colors.surface,
    color: colors.ink,
  },
  lines: { minHeight: 125, paddingVertical: space.md, textAlignVertical: 'top' },
  besideEye: { paddingRight: sizes.control },
  focused: { borderColor: colors.brand, outlineColor: colors.brand, outlineWidth: 1 },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
  eye: { position: 'absolute', right: space.xs },
}));
