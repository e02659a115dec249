import { hashKey } from '@tanstack/react-query';
import { useState } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import { getUnsent, saveUnsent, useUnsentForms } from '@/lib/unsent-forms';

import { type SchemaForm, useSchemaForm } from './use-schema-form';

const SECRET_FIELD = /password|^code$/i;

export interface SavedForm<Typed extends FieldValues, Valid> extends SchemaForm<Typed, Valid> {
  /** It differs from how it began. */
  hasInput: boolean;
  forget: () => void;
}

const withoutSecrets = (typed: FieldValues): FieldValues =>
  Object.fromEntries(Object.entries(typed).filter(([name]) => !SECRET_FIELD.test(name)));

/** A form whose text outlasts a restart or an expired sign-in. Passwords and codes are not saved. */
export function useSavedForm<Typed extends FieldValues, Valid extends FieldValues>(
  key: string,
  schema: z.ZodType<Valid, Typed>,
  untouched: DefaultValues<Typed>,
): SavedForm<Typed, Valid> {
  const [opening] = useState(
    () => ({ ...(untouched as FieldValues), ...getUnsent(key) }) as DefaultValues<Typed>,
  );
  const form = useSchemaForm(schema, opening, (typed) => {
    const saved = withoutSecrets(typed);
    saveUnsent(key, hashKey([saved]) === hashKey([withoutSecrets(untouched)]) ? undefined : saved);
  });
  return {
    ...form,
    hasInput: useUnsentForms((forms) => forms[key] !== undefined),
    forget: () => saveUnsent(key),
  };
}
