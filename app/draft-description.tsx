import { LIMITS } from '@racord/domain/limits';
import type { ReactNode } from 'react';

import { CommonJobs } from '@/components/draft/common-jobs';
import { DangerNotice } from '@/components/draft/danger-notice';
import { DraftFrame } from '@/components/draft/draft-frame';
import { DraftPhotos } from '@/components/photos/draft-photos';
import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/form';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useDraftStep } from '@/hooks/use-draft-step';
import { useWords } from '@/hooks/use-words';
import { descriptionFields } from '@/lib/draft/steps';

export default function DraftDescriptionScreen(): ReactNode {
  const { t } = useWords();
  const { draftId, next } = useDraftStep();
  const { control, whenValid, setValue, setFocus } = useDraftForm(draftId, descriptionFields);

  function fillTitle(title: string): void {
    setValue('title', title);
    setFocus('description');
  }

  return (
    <DraftFrame
      title={t('draft.text.title')}
      hint={t('draft.text.hint')}
      footer={<Button label={t('common.next')} onPress={whenValid(next)} />}
    >
      <FormField
        control={control}
        name="title"
        limit={LIMITS.title}
        label={t('draft.text.titleLabel')}
        placeholder={t('draft.text.titleExample')}
      />
      <CommonJobs draftId={draftId} onPick={fillTitle} />
      {/* Between the two fields, it is in view above the keyboard while either is typed in. */}
      <DangerNotice draftId={draftId} />
      <FormField
        control={control}
        name="description"
        multiline
        limit={LIMITS.description}
        label={t('draft.text.description')}
        placeholder={t('draft.text.descriptionExample')}
      />
      <DraftPhotos draftId={draftId} />
    </DraftFrame>
  );
}
