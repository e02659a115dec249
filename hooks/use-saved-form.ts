import type { DefaultValues, FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import { saveUnsent, useUnsentForms } from '@/lib/unsent-forms';

import { type SchemaForm, useSchemaForm } from './use-schema-form';

export interface SavedForm<Typed extends FieldValues, Valid> extends SchemaForm<Typed, Valid> {
  hasInput: boolean;
  forget: () => void;
}

/** A form whose text outlasts a restart or an expired sign-in. */
export function useSavedForm<Typed extends FieldValues, Valid extends FieldValues>(
  key: string,
  schema: z.ZodType<Valid, Typed>,
  blank: DefaultValues<Typed>,
): SavedForm<Typed, Valid> {
  const saved = useUnsentForms((forms) => forms[key]) as DefaultValues<Typed> | undefined;
  return {
    ...useSchemaForm(schema, saved ?? blank, (typed) => saveUnsent(key, typed)),
    hasInput: saved !== undefined,
    forget: () => saveUnsent(key),
  };
}
