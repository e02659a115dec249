import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useNotificationPermission } from '@/hooks/use-notification-permission';
import { usePostCheck } from '@/hooks/use-post-check';
import { useWords } from '@/hooks/use-words';
import { invalidateQueries } from '@/lib/api/cache';
import { type Finished, useFinished } from '@/lib/draft/settle';
import { useDrafts } from '@/lib/draft/state';
import { isStepOf, REQUESTS_TAB } from '@/lib/draft/steps';
import type { Navigation } from '@/lib/routes';
import { showToast } from '@/lib/toasts';

function PostCheck({ draftId }: { draftId: string }): ReactNode {
  usePostCheck(draftId);
  return null;
}

/** Asks after every draft that may have been posted, and opens the request of one that was. */
export function DraftWatcher(): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation<Navigation>();
  const permission = useNotificationPermission();
  const withKey = useDrafts(
    useShallow(({ byId }) => Object.keys(byId).filter((id) => byId[id]?.postKey)),
  );

  const follow = useEffectEvent(({ draftId, request, late }: Finished) => {
    // If an alert has taken the person to another screen, they stay there.
    if (isStepOf(draftId, navigation.getState().routes.at(-1)))
      navigation.reset({ routes: [REQUESTS_TAB, { name: 'Request', params: { id: request.id } }] });
    if (late) {
      showToast(t('draft.posted.toast', { title: request.title }));
      void invalidateQueries('requests');
    }
    permission.offerOnce();
  });
  useEffect(
    () =>
      useFinished.subscribe(({ last }) => {
        if (last) follow(last);
      }),
    [],
  );

  return withKey.map((id) => <PostCheck key={id} draftId={id} />);
}
