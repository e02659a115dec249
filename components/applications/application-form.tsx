import { LIMITS } from '@racord/domain/limits';
import { typedApplication } from '@racord/domain/schemas/applications';
import type { ReactNode } from 'react';

import { FormSheet } from '@/components/data/form-sheet';
import { FormField } from '@/components/ui/form';
import { useSavedForm } from '@/hooks/use-saved-form';
import { useWords } from '@/hooks/use-words';
import { useApply } from '@/lib/api/applications';

export function ApplicationForm({ requestId }: { requestId: string }): ReactNode {
  const { t } = useWords();
  const form = useSavedForm(`application:${requestId}`, typedApplication, {
    message: '',
    priceEstimateRon: '',
  });
  return (
    <FormSheet
      form={form}
      mutation={useApply(requestId)}
      words={t('application.form', { returnObjects: true })}
    >
      <FormField
        control={form.control}
        name="message"
        multiline
        limit={LIMITS.applicationMessage}
        label={t('application.message')}
        placeholder={t('application.messageExample')}
      />
      <FormField
        control={form.control}
        name="priceEstimateRon"
        inputMode="numeric"
        label={t('application.price')}
      />
    </FormSheet>
  );
}
