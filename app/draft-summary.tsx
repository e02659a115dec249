import { phone } from '@racord/domain/schemas/fields';
import { skipToken } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { DraftFrame } from '@/components/draft/draft-frame';
import { ReachPreview } from '@/components/draft/reach-preview';
import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/form';
import { LeaveGuard } from '@/components/ui/leave-guard';
import { Sheet } from '@/components/ui/overlay';
import { ActionRow, RowGroup } from '@/components/ui/rows';
import { Loading } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useDevice } from '@/context/DeviceContext';
import { useDraftStep } from '@/hooks/use-draft-step';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useSubmit } from '@/hooks/use-submit';
import { useSubmitDraft } from '@/hooks/use-submit-draft';
import { useWords } from '@/hooks/use-words';
import { useProfile } from '@/lib/api/account';
import { serverNow } from '@/lib/clock';
import { discardDraft, hasWork } from '@/lib/draft/state';
import { firstOpenStep } from '@/lib/draft/steps';
import { fullAddress } from '@/lib/places';
import type { DraftStep, ScreenProps } from '@/lib/routes';

const phoneField = z.object({ phone });

export default function DraftSummaryScreen({ navigation }: ScreenProps<'DraftSummary'>): ReactNode {
  const { t, format } = useWords();
  const { draftId, draft, change } = useDraftStep();
  const { category, pin, window, photos, editing } = draft;
  const lacksPhone = useProfile().data?.phone === null;
  const { control, trigger } = useSchemaForm(phoneField, { phone: draft.phone }, change);
  const { post, callOff } = useSubmitDraft(draftId);
  const { photoFiles } = useDevice();
  const sent = photos.filter(({ photoId }) => photoId).length;
  const photosSent = t('draft.summary.photosSent', { sent, total: photos.length });
  const revisit = (step: DraftStep): void => navigation.push(step, { draftId, fromSummary: true });

  const submit = useSubmit(post, async () => {
    // The window may have ended while this screen was open.
    const step = firstOpenStep(draft, serverNow());
    if (step !== 'DraftSummary') revisit(step);
    else if (!lacksPhone) return {};
    else if (await trigger('phone', { shouldFocus: true })) return phoneField.parse(draft);
    return skipToken;
  });

  return (
    <DraftFrame
      title={t('draft.summary.title')}
      hint={t(editing ? 'draft.summary.editHint' : 'draft.summary.hint')}
      footer={
        <Button
          needsNetwork
          label={t(editing ? 'draft.summary.save' : 'draft.summary.post')}
          busy={post.isPending}
          onPress={submit}
        />
      }
    >
      {category && pin && window && !editing && (
        <ReachPreview request={{ category, ...pin, ...window }} />
      )}
      {lacksPhone && (
        <FormField
          control={control}
          name="phone"
          kind="phone"
          label={t('account.phone')}
          hint={t('account.phoneIsPrivate')}
        />
      )}
      <RowGroup>
        <ActionRow
          icon="shape-outline"
          label={t('draft.summary.category')}
          detail={category && t(`category.${category}`)}
          onPress={() => revisit('DraftCategory')}
        />
        <ActionRow
          icon="text-box-outline"
          label={draft.title}
          detail={draft.description}
          onPress={() => revisit('DraftDescription')}
        />
        <ActionRow
          icon="image-multiple-outline"
          tone={sent < photos.length ? 'warning' : 'brand'}
          label={t('draft.summary.photos')}
          detail={photos.length > 0 ? photosSent : t('draft.summary.noPhotos')}
          onPress={() => revisit('DraftDescription')}
        />
        <ActionRow
          icon="map-marker-outline"
          label={t('draft.summary.where')}
          detail={pin && fullAddress({ ...pin, address: draft.address.trim() })}
          onPress={() => revisit('DraftPlace')}
        />
        <ActionRow
          icon="clock-outline"
          label={t('draft.summary.when')}
          detail={window && format.window(window)}
          onPress={() => revisit('DraftWindow')}
        />
      </RowGroup>
      {editing && (
        <LeaveGuard when={hasWork(draft)} onLeave={() => discardDraft(photoFiles, draftId)} />
      )}
      {/* It covers the draft, since a change made now would miss the post. */}
      {post.isPending && (
        <Sheet title={t('draft.summary.sending')} onClose={callOff}>
          <Loading />
          {sent < photos.length && <Text centred>{photosSent}</Text>}
        </Sheet>
      )}
    </DraftFrame>
  );
}
