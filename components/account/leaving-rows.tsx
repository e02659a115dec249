import type { ReactNode } from 'react';

import { Confirm } from '@/components/ui/confirm';
import { ActionRow, RowGroup } from '@/components/ui/rows';
import { useDevice } from '@/context/DeviceContext';
import { useWords } from '@/hooks/use-words';
import { deleteAccount } from '@/lib/api/account';
import { useChange } from '@/lib/api/cache';
import { forgetAccount, signOut } from '@/lib/auth/lifecycle';

export function LeavingRows(): ReactNode {
  const { t } = useWords();
  const device = useDevice();
  const deletion = useChange(() => deleteAccount().then(() => forgetAccount(device)));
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
      <Confirm danger words={t('account.delete', { returnObjects: true })} action={deletion}>
        {(ask) => (
          <ActionRow
            icon="trash-can-outline"
            tone="danger"
            label={t('account.delete.yes')}
            onPress={ask}
          />
        )}
      </Confirm>
    </RowGroup>
  );
}
