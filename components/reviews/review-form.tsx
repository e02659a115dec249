import { LIMITS } from '@racord/domain/limits';
import { reviewInput } from '@racord/domain/schemas/reviews';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';

import { FormSheet } from '@/components/data/form-sheet';
import { Field } from '@/components/ui/field';
import { FormField } from '@/components/ui/form';
import { useSavedForm } from '@/hooks/use-saved-form';
import { useWords } from '@/hooks/use-words';
import { useWriteReview } from '@/lib/api/requests';

import { StarsInput } from './stars';

export function ReviewForm({ requestId }: { requestId: string }): ReactNode {
  const { t } = useWords();
  const form = useSavedForm(`review:${requestId}`, reviewInput, { comment: '' });
  return (
    <FormSheet
      form={form}
      mutation={useWriteReview(requestId)}
      words={t('review.form', { returnObjects: true })}
    >
      <Controller
        control={form.control}
        name="stars"
        render={({ field, fieldState }) => (
          <Field label={t('review.question')} problem={fieldState.error?.message}>
            <StarsInput value={field.value} onChange={field.onChange} />
          </Field>
        )}
      />
      <FormField
        control={form.control}
        name="comment"
        multiline
        limit={LIMITS.reviewComment}
        label={t('review.comment')}
        hint={t('review.isPublic')}
      />
    </FormSheet>
  );
}
