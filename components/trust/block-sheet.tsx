import type { Role } from '@racord/domain/schemas/accounts';
import type { Target } from '@racord/domain/schemas/trust';
import { type ReactNode, useState } from 'react';

import { Awaiting } from '@/components/data/awaiting';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Fact } from '@/components/ui/labels';
import { Sheet } from '@/components/ui/overlay';
import { RadioList } from '@/components/ui/radio-list';
import { Text } from '@/components/ui/text';
import { useSubmit } from '@/hooks/use-submit';
import { useWords } from '@/hooks/use-words';
import { useBlock, useSharedRequests } from '@/lib/api/trust';
import { showToast } from '@/lib/toasts';

interface Props {
  target: Target;
  /** The role of the person who is being blocked. */
  author: Role;
  onBlocked?: () => void;
  onClose: () => void;
}

export function BlockSheet({ target, author, onBlocked, onClose }: Props): ReactNode {
  const { t } = useWords();
  const query = useSharedRequests(target);
  const assigned = query.data?.items;
  const [choice, setChoice] = useState<'keep' | 'end'>('keep');
  const mutation = useBlock(target);
  const block = useSubmit(mutation, () => ({ endAssigned: choice === 'end' }), {
    onSuccess() {
      onClose();
      showToast(t('block.done'));
      onBlocked?.();
    },
  });
  const footer = assigned && (
    <>
      <Button grow kind="secondary" label={t('common.notNow')} onPress={onClose} />
      <Button
        grow
        needsNetwork
        kind="danger"
        label={t('block.yes')}
        busy={mutation.isPending}
        onPress={block}
      />
    </>
  );
  return (
    <Sheet title={t(`block.title.${author}`)} onClose={onClose} footer={footer}>
      <Text color="secondary">{t(`block.effect.${author}`)}</Text>
      {!assigned && <Awaiting query={query} />}
      {assigned && assigned.length > 0 && (
        <Field label={t('block.assigned', { count: assigned.length })}>
          {assigned.map(({ id, title }) => (
            <Fact key={id} icon="wrench-outline">
              {title}
            </Fact>
          ))}
          <RadioList
            options={{ keep: t('block.keep'), end: t(`block.end.${author}`) }}
            value={choice}
            onChange={setChoice}
          />
        </Field>
      )}
    </Sheet>
  );
}
