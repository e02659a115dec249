import { zodResolver } from '@hookform/resolvers/zod';
import { hashKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  type PathValue,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

/** The type of an error that came from the server, which the schema could not find again. */
export const SERVER_ERROR = 'server';

export interface SchemaForm<Typed extends FieldValues, Valid> extends UseFormReturn<
  Typed,
  unknown,
  Valid
> {
  /** A press handler that runs `action` once the fields are valid. */
  whenValid: (action: (values: Valid) => void) => () => void;
}

/**
 * A form checked by the schema that the server uses too. With `onEdit` the values live in a store:
 * it hears every keystroke, and the form follows what other screens write there.
 */
export function useSchemaForm<Typed extends FieldValues, Valid extends FieldValues>(
  schema: z.ZodType<Valid, Typed>,
  values: DefaultValues<Typed>,
  onEdit?: (values: Typed) => void,
): SchemaForm<Typed, Valid> {
  const form = useForm<Typed, unknown, Valid>({
    resolver: zodResolver(schema),
    defaultValues: values,
  });

  // The library checks only the edited field again, but one field can put another's error right.
  const followEdit = useEffectEvent((typed: Typed) => {
    onEdit?.(typed);
    const faulty = (Object.keys(typed) as Path<Typed>[]).filter((name) => {
      const { error } = form.getFieldState(name);
      return error && error.type !== SERVER_ERROR;
    });
    if (faulty.length > 0) void form.trigger(faulty);
    if (form.getFieldState('root' as Path<Typed>).error) form.clearErrors('root');
  });
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: (state) => followEdit(state.values),
      }),
    [form],
  );

  const followStore = useEffectEvent(() => {
    for (const [name, value] of Object.entries(values) as [
      Path<Typed>,
      PathValue<Typed, Path<Typed>>,
    ][]) {
      if (hashKey([value]) !== hashKey([form.getValues(name)])) form.setValue(name, value);
    }
  });
  const stored = onEdit && hashKey([values]);
  useEffect(() => {
    if (stored) followStore();
  }, [stored]);

  return { ...form, whenValid: (action) => () => void form.handleSubmit(action)() };
}
