import { hashKey } from '@tanstack/react-query';
import { useState } from 'react';
import type { z } from 'zod';

import { getUnsent, saveUnsent } from '@/lib/unsent-forms';

interface Unsent<Values> {
  values: Values;
  setValues: (values: Values) => void;
  /** They differ from how they began. */
  hasInput: boolean;
  forget: () => void;
}

/** What `useSavedForm` does, for an editor that is not made of form fields. */
export function useUnsent<Values extends Record<string, unknown>>(
  key: string,
  schema: z.ZodType<Values>,
  untouched: Values,
): Unsent<Values> {
  const [values, setValues] = useState(() => schema.safeParse(getUnsent(key)).data ?? untouched);
  const differs = (typed: Values): boolean => hashKey([typed]) !== hashKey([untouched]);
  return {
    values,
    setValues(typed) {
      setValues(typed);
      saveUnsent(key, differs(typed) ? typed : undefined);
    },
    hasInput: differs(values),
    forget: () => saveUnsent(key),
  };
}
