import { LIMITS } from '@racord/domain/limits';
import type { ReactNode } from 'react';

import { DraftFrame } from '@/components/draft/draft-frame';
import { DraftPhotos } from '@/components/photos/draft-photos';
import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/form';
import { useDraftStep } from '@/hooks/use-draft-step';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useWords } from '@/hooks/use-words';
import { descriptionFields } from '@/lib/draft/steps';

export default function DraftDescriptionScreen(): ReactNode {
  const { t } = useWords();
  const { draftId, draft, change, next } = useDraftStep();
  const { control, whenValid } = useSchemaForm(
    descriptionFields,
    { title: draft.title, description: draft.description },
    change,
  );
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
