import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';

import { Button } from '@/components/ui/button';
import { MessageScreen } from '@/components/ui/message-screen';
import { useWords } from '@/hooks/use-words';
import { serverUrl, useUpdateRequired } from '@/lib/api/client';

/** The server redirects to the store, so that an old app need not know its address. */
const STORE_PATH = Platform.OS === 'ios' ? '/store/ios' : '/store/android';

export function UnlessOutdated({ children }: { children: ReactNode }): ReactNode {
  const { t } = useWords();
  if (!useUpdateRequired()) return children;
  return (
    <MessageScreen drawing="bell" title={t('update.title')} hint={t('update.hint')}>
      <Button
        label={t('update.open')}
        onPress={() => void Linking.openURL(serverUrl(STORE_PATH, {}))}
      />
      <Button
        kind="link"
        label={t('common.retry')}
        onPress={() => useUpdateRequired.setState(false)}
      />
    </MessageScreen>
  );
}
