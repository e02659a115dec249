import { LIMITS } from '@racord/domain/limits';
import { publicText, requiredPublicText } from '@racord/domain/schemas/fields';
import type { ClientRequest, ReceivedApplication } from '@racord/domain/schemas/requests';
import type { ReactNode } from 'react';
import { z } from 'zod';

import type { SheetProps } from '@/components/requests/step-sheets';
import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/form';
import { FormSheet } from '@/components/ui/form-sheet';
import { Sheet } from '@/components/ui/overlay';
import { Text } from '@/components/ui/text';
import { useSavedForm } from '@/hooks/use-saved-form';
import { useWords } from '@/hooks/use-words';
import { useAccept } from '@/lib/api/request-steps';
import { cityLabel } from '@/lib/places';
import { isPending } from '@/lib/requests/applications';

import { ApplicationInFull } from './application-text';

const withAddress = z.object({ address: requiredPublicText(LIMITS.address) });
const withoutAddress = z.object({ address: publicText(LIMITS.address).catch('') });

interface Props extends SheetProps<ClientRequest> {
  /** The application as it was when the client pressed Accept. Only that revision is ever sent. */
  seen: ReceivedApplication;
}

function AcceptForm({ request, seen, onClose }: Props): ReactNode {
  const { t } = useWords();
  const accept = useAccept(request.id);
  const needsAddress = request.address === '';
  const form = useSavedForm<{ address: string }, { address: string }>(
    `accept:${request.id}`,
    needsAddress ? withAddress : withoutAddress,
    { address: '' },
  );
  return (
    <FormSheet
      form={form}
      mutation={{
        isPending: accept.isPending,
        mutateAsync: ({ address }) =>
          accept.mutateAsync({ applicationId: seen.id, revision: seen.revision, address }),
      }}
      words={{ title: t('accept.title'), send: t('accept.yes') }}
      onClose={onClose}
    >
      <ApplicationInFull caption={seen.installer.displayName} application={seen} />
      {needsAddress && (
        <FormField
          control={form.control}
          name="address"
          autoComplete="street-address"
          limit={LIMITS.address}
          label={t('accept.address')}
          hint={t('accept.addressHint', { place: cityLabel(request) })}
        />
      )}
      <Text color="secondary">
        {seen.priceEstimateRon !== null && `${t('accept.estimate')} `}
        {t('accept.text')}
      </Text>
    </FormSheet>
  );
}

/** If the application changes while the question is open, the question is taken back. */
export function AcceptSheet({ request, seen, onClose }: Props): ReactNode {
  const { t } = useWords();
  const latest = request.applications.filter(isPending).find(({ id }) => id === seen.id);
  if (latest?.revision === seen.revision)
    return <AcceptForm request={request} seen={seen} onClose={onClose} />;
  const words = t(latest ? 'accept.changed' : 'accept.gone', { returnObjects: true });
  return (
    <Sheet
      title={words.title}
      onClose={onClose}
      footer={<Button grow kind="secondary" label={t('accept.back')} onPress={onClose} />}
    >
      <Text color="secondary">{words.text}</Text>
      {latest && (
        <>
          <ApplicationInFull caption={t('accept.before')} application={seen} />
          <ApplicationInFull caption={t('accept.now')} application={latest} />
        </>
      )}
    </Sheet>
  );
}
