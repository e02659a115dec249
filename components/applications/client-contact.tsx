/** Shown only for accepted work: the server sends these fields to nobody else. */
import { formatPhone } from '@racord/domain/phone';
import type { ContactRequest } from '@racord/domain/schemas/requests';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Fact } from '@/components/ui/labels';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useWords } from '@/hooks/use-words';
import { dial } from '@/lib/dial';
import { fullAddress } from '@/lib/places';
import { phoneToCall } from '@/lib/requests/contact';
import { openInMaps } from '@/lib/requests/map-link';

import { CompactCallButton } from './compact-call-button';

interface Props {
  request: ContactRequest;
}

/** Who answers the call, unless that is the client. A client abroad has no number but the request's. */
function useOtherContact({
  contactName,
  contactPhone,
  clientPhone,
}: ContactRequest): string | null {
  const { t } = useWords();
  const isOtherNumber = contactPhone && clientPhone && contactPhone !== clientPhone;
  return contactName ?? (isOtherNumber ? t('contact.unnamed') : null);
}

function MapButton({ request }: Props): ReactNode {
  const { t } = useWords();
  return (
    <Button
      grow
      compact
      kind="secondary"
      icon="navigation-variant-outline"
      label={t('contact.openMap')}
      onPress={() => openInMaps(request, fullAddress(request))}
    />
  );
}

/** On a card in the list of what is to do. */
export function ContactShortcuts({ request }: Props): ReactNode {
  const phone = phoneToCall(request);
  const name = useOtherContact(request) ?? request.clientName;
  return (
    <>
      <Fact icon="account-outline">{[name, request.address].filter(Boolean).join(' · ')}</Fact>
      <Row wrap>
        <MapButton request={request} />
        <CompactCallButton phone={phone} />
      </Row>
    </>
  );
}

/** On Request Detail, whose main button calls the contact. The client may be someone else. */
export function ClientContact({ request }: Props): ReactNode {
  const { t } = useWords();
  const { clientName, clientPhone } = request;
  const contactName = useOtherContact(request);
  return (
    <Card>
      <Column gap="xs">
        <Text variant="caption" color="secondary">
          {t(contactName ? 'contact.person' : 'contact.client')}
        </Text>
        <Text variant="cardTitle">{contactName ?? clientName}</Text>
        <Text selectable>{fullAddress(request)}</Text>
        {contactName && (
          <Text color="secondary">{t('contact.postedBy', { name: clientName })}</Text>
        )}
      </Column>
      <Row wrap>
        <MapButton request={request} />
        {clientPhone && clientPhone !== phoneToCall(request) && (
          <Button
            grow
            compact
            kind="secondary"
            icon="phone-outline"
            label={t('contact.callClient', { phone: formatPhone(clientPhone) })}
            onPress={() => dial(clientPhone)}
          />
        )}
      </Row>
    </Card>
  );
}
