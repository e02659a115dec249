import { LIMITS } from '@racord/domain/limits';
import type { ClientRequest } from '@racord/domain/schemas/requests';
import { reviewInput } from '@racord/domain/schemas/reviews';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';

import type { SheetProps } from '@/components/requests/step-sheets';
import { Field } from '@/components/ui/field';
import { FormField } from '@/components/ui/form';
import { FormSheet } from '@/components/ui/form-sheet';
import { useSavedForm } from '@/hooks/use-saved-form';
import { useWords } from '@/hooks/use-words';
import { useWriteReview } from '@/lib/api/request-steps';

import { StarsInput } from './stars';

export function ReviewSheet({ request, onClose }: SheetProps<ClientRequest>): ReactNode {
  const { t } = useWords();
  const form = useSavedForm(`review:${request.id}`, reviewInput, { comment: '' });
  return (
    <FormSheet
      form={form}
      mutation={useWriteReview(request.id)}
      words={{ title: t('step.review'), send: t('review.send') }}
      onClose={onClose}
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
