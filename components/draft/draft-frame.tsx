import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useLayoutEffect } from 'react';

import { IconButton } from '@/components/ui/button';
import { Confirm, ConfirmMutation } from '@/components/ui/confirm';
import { Notice } from '@/components/ui/notice';
import { type StepContent, StepScreen } from '@/components/ui/step-screen';
import { useDevice } from '@/context/DeviceContext';
import { useDraftStep } from '@/hooks/use-draft-step';
import { useGo } from '@/hooks/use-go';
import { usePostCheck } from '@/hooks/use-post-check';
import { useWords } from '@/hooks/use-words';
import { useApiMutation } from '@/lib/api/mutations';
import { finishDraft, settleDraft } from '@/lib/draft/settle';
import { discardDraft, findDraft, useDraft, useDrafts } from '@/lib/draft/state';
import { isStepOf } from '@/lib/draft/steps';
import { DRAFT_STEPS, type Navigation } from '@/lib/routes';

interface OfDraft {
  draftId: string;
}

function DiscardButton({ draftId }: OfDraft): ReactNode {
  const { t } = useWords();
  const { photoFiles } = useDevice();
  // An edit is discarded by leaving it.
  const isShown = useDraft(draftId, ({ category, editing }) => category !== undefined && !editing);
  const mayBePosted = useDraft(draftId, ({ postKey }) => postKey !== undefined);
  const discard = (): Promise<void> => discardDraft(photoFiles, draftId);

  // Discarding a posted draft would leave its request open unseen, so that is shown instead.
  const askThenDiscard = useApiMutation({
    async mutationFn() {
      const request = await settleDraft(photoFiles, draftId);
      if (!request) await discard();
      else if (findDraft(draftId)) await finishDraft(photoFiles, { draftId, request, late: true });
    },
  });

  if (!isShown) return null;
  const question = {
    danger: true,
    words: t('draft.discard', { returnObjects: true }),
    children: (ask: () => void) => (
      <IconButton
        icon="trash-can-outline"
        color="icon"
        label={t('draft.discard.yes')}
        onPress={ask}
      />
    ),
  };
  return mayBePosted ? (
    <ConfirmMutation {...question} mutation={askThenDiscard} />
  ) : (
    <Confirm {...question} action={discard} />
  );
}

function InDoubtNotice({ draftId }: OfDraft): ReactNode {
  const { t } = useWords();
  const words = t('draft.inDoubt', { returnObjects: true });
  return (
    usePostCheck(draftId) && <Notice tone="warning" icon="cloud-question-outline" {...words} />
  );
}

function PostedNotice({ draftId }: OfDraft): ReactNode {
  const { t } = useWords();
  const go = useGo();
  const { postKey, postedAs } = useDraft(draftId, ({ postKey, postedAs }) => ({
    postKey,
    postedAs,
  }));
  if (!postedAs) return postKey && <InDoubtNotice draftId={draftId} />;
  return (
    <Notice
      tone="info"
      icon="check-circle-outline"
      title={t('draft.posted.title')}
      text={t('draft.posted.text')}
      action={{
        label: t('draft.posted.see'),
        onPress: () => go.navigate('Request', { id: postedAs }),
      }}
    />
  );
}

/** One step of writing a request. */
export function DraftFrame({ children, ...content }: StepContent): ReactNode {
  const { draftId } = useDraftStep();
  const navigation = useNavigation<Navigation>();
  const isGone = useDrafts(({ byId }) => !byId[draftId]);

  // A draft that was posted or discarded takes its steps along, wherever they are in the stack.
  useLayoutEffect(() => {
    if (!isGone) return;
    const state = navigation.getState();
    const routes = state.routes.filter((route) => !isStepOf(draftId, route));
    navigation.reset({ ...state, routes, index: routes.length - 1 });
  }, [isGone, draftId, navigation]);

  return (
    <StepScreen {...content} steps={DRAFT_STEPS} action={<DiscardButton draftId={draftId} />}>
      <PostedNotice draftId={draftId} />
      {children}
    </StepScreen>
  );
}
