import type { ReactNode } from 'react';

import { ActionRow, RowGroup } from '@/components/ui/rows';
import { useGo } from '@/hooks/use-go';
import { useWords } from '@/hooks/use-words';
import { hasWork, useDrafts } from '@/lib/draft/state';

/** A way back into each request, repost or edit that was begun and not sent. */
export function UnsentDrafts(): ReactNode {
  const { t } = useWords();
  const go = useGo();
  return Object.entries(useDrafts(({ byId }) => byId)).map(
    ([id, draft]) =>
      hasWork(draft) && (
        <RowGroup key={id}>
          <ActionRow
            icon="pencil-outline"
            label={t(draft.editing ? 'myRequests.continueEdit' : 'myRequests.continueDraft')}
            detail={draft.title || t(`category.${draft.category}`)}
            onPress={() => go.openDraft(id)}
          />
        </RowGroup>
      ),
  );
}
