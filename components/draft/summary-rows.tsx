import type { ReactNode } from 'react';

import { ActionRow, RowGroup } from '@/components/ui/rows';
import { useDraftStep } from '@/hooks/use-draft-step';
import { useNow } from '@/hooks/use-now';
import { useWords } from '@/hooks/use-words';
import { useDraft } from '@/lib/draft/state';
import { windowOf } from '@/lib/draft/steps';
import { canUpload } from '@/lib/draft/uploads';
import { fullAddress } from '@/lib/places';

/** Apart from the other rows, so that typing in the step above the summary redraws only this one. */
function TextRow(): ReactNode {
  const { draftId, revisit } = useDraftStep();
  const text = useDraft(draftId, ({ title, description }) => ({
    label: title,
    detail: description,
  }));
  return (
    <ActionRow icon="text-box-outline" {...text} onPress={() => revisit('DraftDescription')} />
  );
}

/** The whole draft. Each row leads to the step that changes it. */
export function SummaryRows({ caption }: { caption?: string }): ReactNode {
  const { t, format } = useWords();
  const now = useNow();
  const { draftId, revisit } = useDraftStep();
  const { category, photos, pin, locality, address, ...timing } = useDraft(
    draftId,
    ({ title, description, contactName, phone, ...shownHere }) => shownHere,
  );
  const window = windowOf(timing, now);
  const isUrgent = timing.preset === 'asap';
  const count = { sent: photos.filter(({ photoId }) => photoId).length, total: photos.length };
  const photosState = canUpload(draftId) ? 'photosSent' : 'photosAdded';
  return (
    <RowGroup caption={caption}>
      <ActionRow
        icon="shape-outline"
        label={t('draft.summary.category')}
        detail={category && format.category(category)}
        onPress={() => revisit('DraftCategory')}
      />
      <TextRow />
      <ActionRow
        icon="image-multiple-outline"
        tone={canUpload(draftId) && count.sent < count.total ? 'warning' : 'brand'}
        label={t('draft.summary.photos')}
        detail={t(`draft.summary.${count.total > 0 ? photosState : 'noPhotos'}`, count)}
        onPress={() => revisit('DraftDescription')}
      />
      <ActionRow
        icon="map-marker-outline"
        label={t('draft.summary.where')}
        detail={pin && fullAddress({ ...pin, locality, address })}
        onPress={() => revisit('DraftPlace')}
      />
      <ActionRow
        icon={isUrgent ? 'lightning-bolt' : 'clock-outline'}
        tone={isUrgent ? 'warning' : 'brand'}
        label={t('draft.summary.when')}
        detail={
          window &&
          (isUrgent
            ? t('draft.summary.urgent', { window: format.window(window, now) })
            : format.window(window, now))
        }
        onPress={() => revisit('DraftWindow')}
      />
    </RowGroup>
  );
}
