import type { UseMutationResult } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { useWords } from '@/hooks/use-words';

import { Button } from './button';
import { Sheet } from './overlay';
import { Text } from './text';

interface Props {
  /** The question, its consequences and the word for "yes". */
  words: { title: string; text: string; yes: string };
  /** A call to the server, or something done on the phone. */
  action: Pick<UseMutationResult<unknown, Error, void>, 'mutate' | 'isPending'> | (() => unknown);
  danger?: boolean;
}

export function Question({
  words,
  action,
  danger,
  onClose,
}: Props & { onClose: () => void }): ReactNode {
  const { t } = useWords();
  const isLocal = typeof action === 'function';

  function proceed(): void {
    if (isLocal) {
      onClose();
      action();
    } else {
      action.mutate(undefined, { onSettled: onClose });
    }
  }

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
            busy={!isLocal && action.isPending}
            needsNetwork={!isLocal}
            onPress={proceed}
          />
        </>
      }
    >
      <Text color="secondary">{words.text}</Text>
    </Sheet>
  );
}

/** Wraps the control of an action that cannot be undone, so that it asks first. */
export function Confirm({
  children,
  ...question
}: Props & { children: (ask: () => void) => ReactNode }): ReactNode {
  const [asking, setAsking] = useState(false);
  return (
    <>
      {children(() => setAsking(true))}
      {asking && <Question {...question} onClose={() => setAsking(false)} />}
    </>
  );
}
