import { characterCount } from '@racord/domain/schemas/fields';
import type { ReactNode } from 'react';
import {
  type Control,
  type FieldValues,
  type Path,
  useController,
  useFormState,
} from 'react-hook-form';

import { Field } from './field';
import { Notice } from './notice';
import { Text } from './text';
import { TextBox, type TextBoxProps } from './text-box';

/** The keypad and autofill that each kind of input needs. */
const KINDS = {
  text: {},
  name: { autoComplete: 'name', autoCapitalize: 'words' },
  email: { autoComplete: 'email', inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { autoComplete: 'tel', inputMode: 'tel', placeholder: '07xx xxx xxx' },
  password: { autoComplete: 'current-password', secret: true },
  newPassword: { autoComplete: 'new-password', secret: true },
  code: { autoComplete: 'one-time-code', inputMode: 'numeric' },
} satisfies Record<string, Partial<TextBoxProps>>;

export interface InForm<Typed extends FieldValues, Valid> {
  control: Control<Typed, unknown, Valid>;
}

interface Props<Typed extends FieldValues, Valid> extends InForm<Typed, Valid>, TextBoxProps {
  name: Path<Typed>;
  kind?: keyof typeof KINDS;
  hint?: string;
  /** Shows a count near this length. It cuts nothing off, so pasted text is never lost. */
  limit?: number;
}

export function FormField<Typed extends FieldValues, Valid>({
  control,
  name,
  kind = 'text',
  hint,
  limit = Infinity,
  ...box
}: Props<Typed, Valid>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const typed = (value as string | null | undefined) ?? '';
  const length = characterCount(typed.trim());
  const count = length > limit * 0.8 && (
    <Text variant="meta" color={length > limit ? 'error' : 'secondary'}>
      {length}/{limit}
    </Text>
  );
  return (
    <Field label={box.label} hint={hint} problem={fieldState.error?.message} aside={count}>
      <TextBox
        {...KINDS[kind]}
        {...box}
        ref={ref}
        value={typed}
        onChangeText={onChange}
        onBlur={onBlur}
        error={fieldState.invalid}
      />
    </Field>
  );
}

/** A refusal that belongs to no one field. */
export function FormRefusal<Typed extends FieldValues, Valid>({
  control,
}: InForm<Typed, Valid>): ReactNode {
  const message = useFormState({ control }).errors.root?.message;
  return message && <Notice blocking tone="danger" icon="alert-circle-outline" text={message} />;
}
