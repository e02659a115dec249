import { type ReactNode, useState } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { FormRefusal } from '@/components/ui/form';
import { LeaveGuard } from '@/components/ui/leave-guard';
import { Sheet } from '@/components/ui/overlay';
import type { SchemaForm } from '@/hooks/use-schema-form';
import type { Change } from '@/lib/api/cache';
import { showToast } from '@/lib/toasts';

interface Props<Typed extends FieldValues, Valid> {
  form: SchemaForm<Typed, Valid>;
  change: Change<Valid>;
  words: { open: string; send: string; sent: string };
  children: ReactNode;
}

/** A button that opens a short form. The form lives outside the sheet, so closing it loses no text. */
export function FormSheet<Typed extends FieldValues, Valid>({
  form,
  change,
  words,
  children,
}: Props<Typed, Valid>): ReactNode {
  const [open, setOpen] = useState(false);
  const { isDirty } = useFormState({ control: form.control });
  const send = form.sendWith(change, () => {
    setOpen(false);
    showToast(words.sent);
  });
  return (
    <>
      <Button
        label={words.open}
        needsNetwork
        busy={change.isSuccess}
        onPress={() => setOpen(true)}
      />
      <LeaveGuard when={isDirty && !change.isSuccess} />
      {open && (
        <Sheet
          title={words.open}
          onClose={() => setOpen(false)}
          footer={
            <Button grow needsNetwork label={words.send} busy={change.isPending} onPress={send} />
          }
        >
          {children}
          <FormRefusal control={form.control} />
        </Sheet>
      )}
    </>
  );
}
