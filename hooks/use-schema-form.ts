import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import type { Change } from '@/lib/api/cache';
import { describeFailure, fieldsOf, isRefusal } from '@/lib/api/failure';

export interface SchemaForm<Typed extends FieldValues, Valid> extends UseFormReturn<
  Typed,
  unknown,
  Valid
> {
  /** A press handler that runs `action` once the fields are valid. */
  whenValid: (action: (values: Valid) => void) => () => void;
  /** A press handler that sends valid fields, and puts the server's refusals on the form. */
  sendWith: <Result>(
    change: Change<Valid, Result>,
    onSuccess?: (result: Result) => unknown,
  ) => () => void;
}

/**
 * A form checked by the schema that the server uses too. With `onEdit` the values live in a store:
 * it hears every keystroke, and the form follows what other screens write there.
 */
export function useSchemaForm<Typed extends FieldValues, Valid extends FieldValues>(
  schema: z.ZodType<Valid, Typed>,
  defaultValues: DefaultValues<Typed>,
  onEdit?: (values: Typed) => void,
): SchemaForm<Typed, Valid> {
  const form = useForm<Typed, unknown, Valid>({
    resolver: zodResolver(schema),
    defaultValues,
    values: onEdit && (defaultValues as Typed),
    resetOptions: { keepErrors: true, keepIsSubmitted: true },
  });
  const reportEdit = useEffectEvent((values: Typed) => onEdit?.(values));
  useEffect(
    () =>
      form.subscribe({ formState: { values: true }, callback: ({ values }) => reportEdit(values) }),
    [form],
  );

  function showRefusal(error: unknown): void {
    const onForm = Object.entries(fieldsOf(error)).filter(([name]) => name in form.getValues());
    for (const [name, message] of onForm)
      form.setError(name as Path<Typed>, { message }, { shouldFocus: true });
    if (onForm.length === 0 && isRefusal(error))
      form.setError('root', { message: describeFailure(error) });
  }

  const whenValid = (action: (values: Valid) => void) => (): void =>
    void form.handleSubmit(action)();

  return {
    ...form,
    whenValid,
    sendWith: (change, onSuccess) =>
      whenValid((values) => {
        if (!change.isPending) change.mutate(values, { onSuccess, onError: showRefusal });
      }),
  };
}
