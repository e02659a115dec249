import { type ReactNode, useState } from 'react';

import { LanguageSwitch } from '@/components/account/language-switch';
import { LeavingRows } from '@/components/account/leaving-rows';
import { IconButton } from '@/components/ui/button';
import { Sheet } from '@/components/ui/overlay';
import { Text } from '@/components/ui/text';
import { useWords } from '@/hooks/use-words';
import { useProfile } from '@/lib/api/account';

/** Stands in for the Account tab, which a newcomer does not have until setup is done. */
export function AccountMenu(): ReactNode {
  const { t } = useWords();
  const email = useProfile().data?.email;
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="account-circle-outline"
        label={t('tabs.account')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('tabs.account')} onClose={() => setOpen(false)}>
          <Text color="secondary">{email}</Text>
          <LanguageSwitch />
          <LeavingRows />
        </Sheet>
      )}
    </>
  );
}
