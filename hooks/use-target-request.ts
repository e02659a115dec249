import { useEffect } from 'react';

import { useSourceRequest } from '@/lib/api/posting';
import { followRequest, useDraft } from '@/lib/draft/state';

/** The request that saving a draft would change, if any. The draft is kept in step with it. */
export function useTargetRequest(draftId: string): { id: string | undefined; canEdit: boolean } {
  const id = useDraft(draftId, ({ editing, postedAs }) => editing ?? postedAs);
  const request = useSourceRequest(id);
  useEffect(() => {
    if (request) followRequest(draftId, request);
  }, [draftId, request]);
  return { id, canEdit: request?.actions.includes('edit') ?? id !== undefined };
}
