import { useDevice } from '@/context/DeviceContext';
import { useApiQuery } from '@/lib/api/queries';
import { OWN_REQUESTS_PATH } from '@/lib/api/requests';
import { settleDraft, usePostKeys } from '@/lib/draft/settle';
import { useDrafts } from '@/lib/draft/state';

const ASK_AGAIN_MS = 3000;

/**
 * Asks the server whether a draft with a key was posted: now, at each return to the screen, and
 * again until it answers. True for as long as that is not known.
 */
export function usePostCheck(draftId: string): boolean {
  const { photoFiles } = useDevice();
  const postKey = useDrafts(({ byId }) => byId[draftId]?.postKey);
  const known = usePostKeys((keys) => keys[postKey ?? '']);
  const inDoubt = postKey !== undefined && known === undefined;
  useApiQuery('requests', OWN_REQUESTS_PATH, {
    query: { idempotencyKey: postKey },
    // A failure needs no toast, since the draft itself says that it is in doubt.
    queryFn: ({ signal }) => settleDraft(photoFiles, draftId, signal).then(Boolean, () => false),
    enabled: postKey !== undefined && known !== 'sending',
    staleTime: 0,
    refetchInterval: inDoubt && ASK_AGAIN_MS,
    notifyOnChangeProps: [],
  });
  return inDoubt;
}
