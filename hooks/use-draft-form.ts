import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import type { DefaultValues, FieldValues, Path, PathValue } from 'react-hook-form';
import type { z } from 'zod';

import { changeDraft, getDraft, useDrafts } from '@/lib/draft/state';

import { type SchemaForm, useSchemaForm } from './use-schema-form';

/**
 * A form over some of a draft's text fields. A keystroke redraws only its own field, and a covered
 * step catches up with the draft when it is returned to.
 */
export function useDraftForm<Typed extends FieldValues, Valid extends FieldValues>(
  draftId: string,
  schema: z.ZodType<Valid, Typed> & { shape: object },
): SchemaForm<Typed, Valid> {
  const navigation = useNavigation();
  const read = (): [Path<Typed>, PathValue<Typed, Path<Typed>>][] =>
    Object.entries(getDraft(draftId)).filter(([name]) => name in schema.shape) as ReturnType<
      typeof read
    >;
  const [opening] = useState(() => Object.fromEntries(read()) as DefaultValues<Typed>);
  const form = useSchemaForm(schema, opening, (typed) => changeDraft(draftId, typed));

  const followDraft = useEffectEvent(() => {
    if (!navigation.isFocused()) return;
    for (const [name, value] of read())
      if (form.getValues(name) !== value) form.setValue(name, value);
  });
  useEffect(() => useDrafts.subscribe(() => followDraft()), []);
  useEffect(() => navigation.addListener('focus', () => followDraft()), [navigation]);

  return form;
}
