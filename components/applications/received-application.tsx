import type {
  ClientRequest,
  ReceivedApplication as Received,
} from '@racord/domain/schemas/requests';
import type { ReactNode } from 'react';
import { Divider } from 'react-native-paper';

import { CallButton } from '@/components/installers/call-button';
import { InstallerSummary } from '@/components/installers/installer-item';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmMutation } from '@/components/ui/confirm';
import { Row } from '@/components/ui/layout';
import { useGo } from '@/hooks/use-go';
import { useWords } from '@/hooks/use-words';
import { useInstaller } from '@/lib/api/installers';
import { useRequestAction } from '@/lib/api/requests';

import { Offer } from './offer';

function CallInstaller({ id }: { id: string }): ReactNode {
  return <CallButton phone={useInstaller(id).data?.phone} />;
}

export function ReceivedApplication({
  request,
  application,
}: {
  request: ClientRequest;
  application: Received;
}): ReactNode {
  const { t } = useWords();
  const go = useGo();
  const { installer, status } = application;
  const accept = useRequestAction(request.id, 'accept', { applicationId: application.id });
  return (
    <Card>
      <InstallerSummary installer={installer} />
      <Divider />
      <Offer application={application} />
      <Row wrap>
        <Button
          grow
          compact
          kind="secondary"
          label={t('application.seeProfile')}
          onPress={() => go.navigate('Installer', { id: installer.id })}
        />
        {status === 'pending' && request.actions.includes('accept') && (
          <ConfirmMutation
            words={t('application.accept', { returnObjects: true, name: installer.displayName })}
            mutation={accept}
          >
            {(ask) => (
              <Button grow compact needsNetwork label={t('application.accept.yes')} onPress={ask} />
            )}
          </ConfirmMutation>
        )}
      </Row>
      {status === 'accepted' && request.status === 'assigned' && (
        <CallInstaller id={installer.id} />
      )}
    </Card>
  );
}
