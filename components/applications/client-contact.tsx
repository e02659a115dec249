import type { InstallerRequest } from '@racord/domain/schemas/requests';
import type { ReactNode } from 'react';

import { CallButton } from '@/components/installers/call-button';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useWords } from '@/hooks/use-words';
import { fullAddress } from '@/lib/places';

/** Shown only for an accepted job: the server sends these fields to nobody else. */
export function ClientContact({ request }: { request: InstallerRequest }): ReactNode {
  const { t } = useWords();
  if (request.view !== 'contact') return null;
  return (
    <Card>
      <Column gap="xs">
        <Text variant="caption" color="secondary">
          {t('request.client')}
        </Text>
        <Text variant="cardTitle">{request.clientName}</Text>
        <Text selectable>{fullAddress(request)}</Text>
      </Column>
      <CallButton phone={request.clientPhone} />
    </Card>
  );
}
