import type { ReactNode } from 'react';

import { Sheet, UnlessBrief } from '@/components/ui/overlay';
import { Loading } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useWords } from '@/hooks/use-words';
import { useDraft } from '@/lib/draft/state';

/** It covers the draft, since a change made now would miss the post. */
export function SendingSheet({
  draftId,
  onClose,
}: {
  draftId: string;
  onClose?: () => void;
}): ReactNode {
  const { t } = useWords();
  const photos = useDraft(draftId, (draft) => draft.photos);
  const sent = photos.filter(({ photoId }) => photoId).length;
  return (
    <UnlessBrief>
      <Sheet title={t('draft.summary.sending')} onClose={onClose}>
        <Loading />
        {sent < photos.length && (
          <Text centred>{t('draft.summary.photosSent', { sent, total: photos.length })}</Text>
        )}
      </Sheet>
    </UnlessBrief>
  );
}
