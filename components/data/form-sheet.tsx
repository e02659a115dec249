import type { UseMutationResult } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { FormRefusal } from '@/components/ui/form';
import { LeaveGuard } from '@/components/ui/leave-guard';
import { Sheet } from '@/components/ui/overlay';
import { useFormSubmit } from '@/hooks/use-form-submit';
import type { SavedForm } from '@/hooks/use-saved-form';
import { showToast } from '@/lib/toasts';

interface Props<Typed extends FieldValues, Valid> {
  form: SavedForm<Typed, Valid>;
  mutation: UseMutationResult<unknown, Error, Valid>;
  words: { open: string; send: string; sent: string };
  children: ReactNode;
}

/** A button that opens a short form. The form lives outside the sheet, so closing it loses no text. */
export function FormSheet<Typed extends FieldValues, Valid>({
  form,
  mutation,
  words,
  children,
}: Props<Typed, Valid>): ReactNode {
  const [open, setOpen] = useState(false);
  const send = useFormSubmit(form, mutation, () => {
    setOpen(false);
    showToast(words.sent);
  });
  return (
    <>
      <Button
        label={words.open}
        needsNetwork
        busy={mutation.isSuccess}
        onPress={() => setOpen(true)}
      />
      <LeaveGuard when={form.hasInput} onLeave={form.forget} />
      {open && (
        <Sheet
          title={words.open}
          onClose={() => setOpen(false)}
          footer={
            <Button grow needsNetwork label={words.send} busy={mutation.isPending} onPress={send} />
          }
        >
          {children}
          <FormRefusal control={form.control} />
        </Sheet>
      )}
    </>
  );
}
