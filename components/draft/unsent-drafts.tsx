import type { ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { ActionRow, RowGroup } from '@/components/ui/rows';
import { useGo } from '@/hooks/use-go';
import { usePostCheck } from '@/hooks/use-post-check';
import { useTargetRequest } from '@/hooks/use-target-request';
import { useWords } from '@/hooks/use-words';
import { hasWork, useDraft, useDrafts } from '@/lib/draft/state';

function UnsentDraft({ draftId }: { draftId: string }): ReactNode {
  const { t, format } = useWords();
  const go = useGo();
  const title = useDraft(draftId, (draft) => draft.title || format.category(draft.category ?? ''));
  const inDoubt = usePostCheck(draftId);
  const kind = useTargetRequest(draftId).id ? 'edit' : 'request';
  return (
    <RowGroup>
      <ActionRow
        icon={inDoubt ? 'cloud-question-outline' : 'pencil-outline'}
        tone={inDoubt ? 'warning' : 'brand'}
        label={t(inDoubt ? 'draft.inDoubt.title' : `draft.unsent.${kind}`)}
        detail={title}
        onPress={() => go.openDraft(draftId)}
      />
    </RowGroup>
  );
}

/** A way back into each request, repost or edit that was begun and not sent. */
export function UnsentDrafts(): ReactNode {
  const ids = useDrafts(
    useShallow(({ byId }) => Object.keys(byId).filter((id) => hasWork(byId[id]))),
  );
  return ids.map((id) => <UnsentDraft key={id} draftId={id} />);
}
