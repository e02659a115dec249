import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useFormSubmit } from '@/hooks/use-form-submit';
import type { SavedForm } from '@/hooks/use-saved-form';
import type { Submittable } from '@/hooks/use-submit';
import { showToast } from '@/lib/toasts';

import { Button } from './button';
import { FormRefusal } from './form';
import { Sheet } from './overlay';

interface Props<Typed extends FieldValues, Valid> {
  form: SavedForm<Typed, Valid>;
  mutation: Submittable<unknown, NoInfer<Valid>> & { isPending: boolean };
  /** `sent` is for when the screen under the sheet would not say so by itself. */
  words: { title: string; send: string; sent?: string };
  onClose: () => void;
  /** Left out, the sheet closes. */
  onSent?: () => void;
  children: ReactNode;
}

/** A short form in a sheet. Its text is saved, so closing it loses nothing. */
export function FormSheet<Typed extends FieldValues, Valid>({
  form,
  mutation,
  words,
  onClose,
  onSent = onClose,
  children,
}: Props<Typed, Valid>): ReactNode {
  const send = useFormSubmit(form, mutation, () => {
    onSent();
    if (words.sent) showToast(words.sent);
  });
  return (
    <Sheet
      title={words.title}
      onClose={onClose}
      footer={
        <Button grow needsNetwork label={words.send} busy={mutation.isPending} onPress={send} />
      }
    >
      {children}
      <FormRefusal control={form.control} />
    </Sheet>
  );
}
