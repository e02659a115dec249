import type { ReactNode } from 'react';

import { Confirm, ConfirmMutation } from '@/components/ui/confirm';
import { ActionRow, RowGroup } from '@/components/ui/rows';
import { useDevice } from '@/context/DeviceContext';
import { useWords } from '@/hooks/use-words';
import { useApiMutation } from '@/lib/api/mutations';
import { deleteAccount, signOut } from '@/lib/auth/lifecycle';

export function LeavingRows(): ReactNode {
  const { t } = useWords();
  const device = useDevice();
  const deletion = useApiMutation({ mutationFn: () => deleteAccount(device) });
  return (
    <RowGroup>
      <Confirm
        danger
        words={t('account.signOut', { returnObjects: true })}
        action={() => signOut(device)}
      >
        {(ask) => (
          <ActionRow icon="logout" tone="danger" label={t('account.signOut.yes')} onPress={ask} />
        )}
      </Confirm>
      <ConfirmMutation
        danger
        words={t('account.delete', { returnObjects: true })}
        mutation={deletion}
      >
        {(ask) => (
          <ActionRow
            icon="trash-can-outline"
            tone="danger"
            label={t('account.delete.yes')}
            onPress={ask}
          />
        )}
      </ConfirmMutation>
    </RowGroup>
  );
}
