import { LIMITS } from '@racord/domain/limits';
import { reportForm, type Target } from '@racord/domain/schemas/trust';
import { MODERATION } from '@racord/domain/wording/moderation';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { FormField, FormRefusal } from '@/components/ui/form';
import { Sheet } from '@/components/ui/overlay';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { useSavedForm } from '@/hooks/use-saved-form';
import { useWords } from '@/hooks/use-words';
import { useSendReport } from '@/lib/api/trust';

import { RadioList } from './radio-list';

interface Props {
  target: Target;
  onSent: () => void;
  onClose: () => void;
}

export function ReportSheet({ target, onSent, onClose }: Props): ReactNode {
  const { t, language } = useWords();
  const form = useSavedForm(`report:${target.id}`, reportForm, { details: '' });
  const mutation = useSendReport(target);
  const send = useFormSubmit(form, mutation, onSent);
  return (
    <Sheet
      title={t(`report.title.${target.subject}`)}
      onClose={onClose}
      footer={
        <Button
          grow
          needsNetwork
          icon="flag"
          label={t('report.send')}
          busy={mutation.isPending}
          onPress={send}
        />
      }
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
      <FormRefusal control={form.control} />
    </Sheet>
  );
}
