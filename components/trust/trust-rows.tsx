import type { ReactNode } from 'react';

import { ActionRow, RowGroup } from '@/components/ui/rows';
import { useGo } from '@/hooks/use-go';
import { useWords } from '@/hooks/use-words';

export function TrustRows(): ReactNode {
  const { t } = useWords();
  const go = useGo();
  return (
    <RowGroup caption={t('report.safety')}>
      <ActionRow
        icon="shield-alert-outline"
        tone="info"
        label={t('notices.title')}
        onPress={() => go.navigate('Notices')}
      />
      <ActionRow
        icon="account-cancel-outline"
        tone="warning"
        label={t('block.list')}
        onPress={() => go.navigate('Blocks')}
      />
    </RowGroup>
  );
}
