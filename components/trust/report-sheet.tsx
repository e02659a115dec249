import { LIMITS } from '@racord/domain/limits';
import { reportForm, type Target } from '@racord/domain/schemas/trust';
import { MODERATION } from '@racord/domain/wording/moderation';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';

import { Field } from '@/components/ui/field';
import { FormField } from '@/components/ui/form';
import { FormSheet } from '@/components/ui/form-sheet';
import { RadioList } from '@/components/ui/radio-list';
import { useSavedForm } from '@/hooks/use-saved-form';
import { useWords } from '@/hooks/use-words';
import { useSendReport } from '@/lib/api/trust';

interface Props {
  target: Target;
  onSent: () => void;
  onClose: () => void;
}

export function ReportSheet({ target, onSent, onClose }: Props): ReactNode {
  const { t, language } = useWords();
  const form = useSavedForm(`report:${target.id}`, reportForm, { details: '' });
  return (
    <FormSheet
      form={form}
      mutation={useSendReport(target)}
      words={{ title: t(`report.title.${target.subject}`), send: t('report.send') }}
      onSent={onSent}
      onClose={onClose}
    >
      <Controller
        control={form.control}
        name="reason"
        render={({ field, fieldState }) => (
          <Field label={t('report.reason')} problem={fieldState.error?.message}>
            <RadioList
              options={MODERATION[language].grounds}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <FormField
        control={form.control}
        name="details"
        multiline
        limit={LIMITS.reportDetails}
        label={t('report.details')}
        hint={`${t('report.hint')} ${t('report.goodFaith')}`}
      />
    </FormSheet>
  );
}
