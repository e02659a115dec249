import { LIMITS } from '@racord/domain/limits';
import { typedApplication } from '@racord/domain/schemas/applications';
import type { InstallerRequest } from '@racord/domain/schemas/requests';
import type { ReactNode } from 'react';

import type { SheetProps } from '@/components/requests/step-sheets';
import { FormField } from '@/components/ui/form';
import { FormSheet } from '@/components/ui/form-sheet';
import { Notice } from '@/components/ui/notice';
import { useSavedForm } from '@/hooks/use-saved-form';
import { useWords } from '@/hooks/use-words';
import { useSendApplication } from '@/lib/api/applications';

/** Writes an application, or corrects a pending one. */
export function ApplicationSheet({ request, onClose }: SheetProps<InstallerRequest>): ReactNode {
  const { t } = useWords();
  const { id, myApplication, earlierApplication } = request;
  const written = myApplication ?? earlierApplication;
  const form = useSavedForm(`application:${id}`, typedApplication, {
    message: written?.message ?? '',
    priceEstimateRon: String(written?.priceEstimateRon ?? ''),
  });
  return (
    <FormSheet
      form={form}
      mutation={useSendApplication(request)}
      words={{
        title: t(myApplication ? 'step.revise' : 'step.apply'),
        send: t('application.send'),
        sent: t('application.sent'),
      }}
      onClose={onClose}
    >
      {!myApplication && earlierApplication && (
        <Notice tone="info" icon="history" text={t('application.filledIn')} />
      )}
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
