import { skipToken } from '@tanstack/react-query';
import { type ReactNode, useEffect, useEffectEvent } from 'react';

import { Button } from '@/components/ui/button';
import { AfterFirstPaint } from '@/components/ui/layout';
import { LeaveGuard } from '@/components/ui/leave-guard';
import { Notice } from '@/components/ui/notice';
import { useDevice } from '@/context/DeviceContext';
import { useContactForm } from '@/hooks/use-contact-form';
import { useDraftStep } from '@/hooks/use-draft-step';
import { useSubmit } from '@/hooks/use-submit';
import { useSubmitDraft } from '@/hooks/use-submit-draft';
import { useTargetRequest } from '@/hooks/use-target-request';
import { useWords } from '@/hooks/use-words';
import { useProfile } from '@/lib/api/account';
import { useSourceRequest } from '@/lib/api/posting';
import { serverNow } from '@/lib/clock';
import { discardDraft, getDraft, hasWork, useDraft } from '@/lib/draft/state';
import { firstOpenStep } from '@/lib/draft/steps';

import { ContactFields } from './contact-fields';
import { DangerNotice } from './danger-notice';
import { DraftFrame } from './draft-frame';
import { ReachPreview } from './reach-preview';
import { SendingSheet } from './sending-sheet';
import { SummaryRows } from './summary-rows';

function ReplacingNotice({ requestId }: { requestId: string }): ReactNode {
  const { t } = useWords();
  return (
    useSourceRequest(requestId)?.status === 'assigned' && (
      <Notice tone="info" icon="account-switch-outline" text={t('draft.summary.replacing')} />
    )
  );
}

/** `sendAtOnce` is for a guest who has pressed Post already, and has just been signed in. */
export function ClientSummary({ sendAtOnce }: { sendAtOnce?: boolean }): ReactNode {
  const { t } = useWords();
  const { photoFiles } = useDevice();
  const { draftId, change, revisit } = useDraftStep();
  const { editing, repostOf, isChanged } = useDraft(draftId, (draft) => ({
    editing: draft.editing,
    repostOf: draft.repostOf,
    isChanged: hasWork(draft),
  }));
  const target = useTargetRequest(draftId);
  const profileLacksPhone = useProfile().data?.phone === null;
  const contact = useContactForm(draftId, profileLacksPhone);
  const { post, callOff } = useSubmitDraft(draftId);

  const submit = useSubmit(post, async () => {
    // The window may have ended while this screen was open.
    const step = firstOpenStep(getDraft(draftId), serverNow());
    if (step !== 'DraftSummary') revisit(step);
    else if (await contact.check()) return { profileLacksPhone };
    return skipToken;
  });

  function submitAsNew(): void {
    change({ editing: undefined, postedAs: undefined, original: undefined });
    submit();
  }

  const onArrival = useEffectEvent(() => {
    if (sendAtOnce) submit();
  });
  useEffect(() => onArrival(), []);

  const footer = (
    <>
      {(!target.id || target.canEdit) && (
        <Button
          needsNetwork
          label={t(target.id ? 'draft.summary.save' : 'draft.summary.post')}
          busy={post.isPending}
          onPress={submit}
        />
      )}
      {target.id && !(editing && target.canEdit) && (
        <Button
          needsNetwork
          kind={target.canEdit ? 'secondary' : 'primary'}
          label={t('draft.summary.postAsNew')}
          onPress={submitAsNew}
        />
      )}
    </>
  );

  return (
    <DraftFrame
      title={t('draft.summary.title')}
      hint={t(target.canEdit ? 'draft.summary.editHint' : 'draft.summary.hint')}
      footer={footer}
    >
      <DangerNotice draftId={draftId} />
      {target.id && !target.canEdit && (
        <Notice tone="warning" icon="pencil-off-outline" text={t('draft.summary.closed')} />
      )}
      {repostOf && <ReplacingNotice requestId={repostOf} />}
      {!target.id && <ReachPreview draftId={draftId} />}
      {profileLacksPhone && <ContactFields {...contact} />}
      <SummaryRows />
      <AfterFirstPaint>{!profileLacksPhone && <ContactFields {...contact} />}</AfterFirstPaint>
      {editing && <LeaveGuard when={isChanged} onLeave={() => discardDraft(photoFiles, draftId)} />}
      {post.isPending && <SendingSheet draftId={draftId} onClose={callOff} />}
    </DraftFrame>
  );
}
