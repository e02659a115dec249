import { type SkipToken, skipToken } from '@tanstack/react-query';
import type { FieldValues, Path } from 'react-hook-form';

import { describeFailure, fieldsOf } from '@/lib/api/failure';

import { type SchemaForm, SERVER_ERROR } from './use-schema-form';
import { type Submittable, useSubmit } from './use-submit';

/**
 * A press handler that sends a form's valid fields, and puts the server's refusals on the form.
 * A saved form is forgotten once it is sent. `onSuccess` runs only while the screen is open.
 */
export function useFormSubmit<Typed extends FieldValues, Valid, Data>(
  form: SchemaForm<Typed, Valid> & { forget?: () => void },
  mutation: Submittable<Data, NoInfer<Valid>>,
  onSuccess?: (data: Data) => unknown,
): () => void {
  const readFields = (): Promise<Valid | SkipToken> =>
    new Promise((resolve) => void form.handleSubmit(resolve, () => resolve(skipToken))());

  async function mutateAsync(values: Valid): Promise<Data> {
    const data = await mutation.mutateAsync(values);
    form.forget?.();
    return data;
  }

  function onRefusal(refusal: unknown): void {
    const onForm = Object.entries(fieldsOf(refusal)).filter(([name]) => name in form.getValues());
    for (const [name, message] of onForm)
      form.setError(name as Path<Typed>, { type: SERVER_ERROR, message }, { shouldFocus: true });
    if (onForm.length === 0) form.setError('root', { message: describeFailure(refusal) });
  }

  return useSubmit<Data, Valid>({ mutateAsync }, readFields, { onSuccess, onRefusal });
}
