import type { ReactNode } from 'react';

import { ActionRow } from '@/components/ui/rows';
import { useDevice } from '@/context/DeviceContext';
import { useSubmit } from '@/hooks/use-submit';
import { useWords } from '@/hooks/use-words';
import { fetchExport } from '@/lib/api/account';
import { useApiMutation } from '@/lib/api/mutations';

export function DownloadRow(): ReactNode {
  const { t } = useWords();
  const { sharedFiles } = useDevice();
  const download = useApiMutation({
    mutationFn: async () =>
      sharedFiles.shareJson(
        t('account.download.file'),
        JSON.stringify(await fetchExport(), null, 2),
      ),
  });
  const submit = useSubmit(download, () => undefined);
  return (
    <ActionRow
      icon="download-outline"
      tone="good"
      label={t('account.download.title')}
      detail={t(download.isPending ? 'account.download.busy' : 'account.download.hint')}
      onPress={() => submit()}
    />
  );
}
