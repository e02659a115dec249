/** Asking before what cannot be undone. */
import type { UseMutationResult } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { useSubmit } from '@/hooks/use-submit';
import { useWords } from '@/hooks/use-words';

import { Button } from './button';
import { Sheet } from './overlay';
import { Text } from './text';

interface Wording {
  /** The question, its consequences and the word for "yes". */
  words: { title: string; text: string; yes: string };
  danger?: boolean;
}

interface QuestionProps extends Wording {
  /** Set, to true or false, when the answer goes to the server. */
  busy?: boolean;
  onYes: () => void;
  onClose: () => void;
}

export function Question({ words, danger, busy, onYes, onClose }: QuestionProps): ReactNode {
  const { t } = useWords();
  return (
    <Sheet
      title={words.title}
      onClose={onClose}
      footer={
        <>
          <Button grow kind="secondary" label={t('common.notNow')} onPress={onClose} />
          <Button
            grow
            kind={danger ? 'danger' : 'primary'}
            label={words.yes}
            busy={busy}
            needsNetwork={busy !== undefined}
            onPress={onYes}
          />
        </>
      }
    >
      <Text color="secondary">{words.text}</Text>
    </Sheet>
  );
}

interface ConfirmProps extends Wording {
  /** Draws the control that asks. */
  children: (ask: () => void) => ReactNode;
}

/** For something that is done on the phone. */
export function Confirm({
  children,
  action,
  ...wording
}: ConfirmProps & { action: () => unknown }): ReactNode {
  const [asking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  function proceed(): void {
    close();
    action();
  }
  return (
    <>
      {children(() => setAsking(true))}
      {asking && <Question {...wording} onYes={proceed} onClose={close} />}
    </>
  );
}

export function ConfirmMutation({
  children,
  mutation,
  ...wording
}: ConfirmProps & { mutation: UseMutationResult<unknown, Error, void> }): ReactNode {
  const [asking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  const submit = useSubmit(mutation, () => undefined, { onSettled: close });
  return (
    <>
      {children(() => setAsking(true))}
      {asking && <Question {...wording} busy={mutation.isPending} onYes={submit} onClose={close} />}
    </>
  );
}
