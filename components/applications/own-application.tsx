import type { Application } from '@racord/domain/schemas/applications';
import type { RequestStatus } from '@racord/domain/standing';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmMutation } from '@/components/ui/confirm';
import { SectionTitle } from '@/components/ui/labels';
import { useWords } from '@/hooks/use-words';
import { useWithdraw } from '@/lib/api/applications';

import { Offer } from './offer';

export function OwnApplication({
  application,
  requestStatus,
}: {
  application: Application;
  requestStatus: RequestStatus;
}): ReactNode {
  const { t } = useWords();
  const withdraw = useWithdraw(application.id);
  return (
    <>
      <SectionTitle title={t('application.yours')} />
      <Card>
        <Offer application={application} />
        {application.status === 'pending' && requestStatus === 'open' && (
          <ConfirmMutation
            danger
            words={t('application.withdraw', { returnObjects: true })}
            mutation={withdraw}
          >
            {(ask) => (
              <Button
                compact
                needsNetwork
                kind="danger"
                label={t('application.withdraw.yes')}
                onPress={ask}
              />
            )}
          </ConfirmMutation>
        )}
      </Card>
    </>
  );
}
