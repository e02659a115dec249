import type { SentApplication } from '@racord/domain/schemas/requests';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Badge, Fact } from '@/components/ui/labels';
import { Column, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/use-now';
import { useWords } from '@/hooks/use-words';
import { dial } from '@/lib/dial';

function Commitment({ application }: { application: SentApplication }): ReactNode {
  const { t, format } = useWords();
  const now = useNow();
  const { request } = application;
  const isAccepted = application.status === 'accepted';
  const phone = request.view === 'contact' ? (request.contactPhone ?? request.clientPhone) : null;
  return (
    <Card>
      <Column gap="xs">
        <Row>
          <Badge
            tone={isAccepted ? 'good' : 'warning'}
            label={t(isAccepted ? 'inactive.accepted' : 'inactive.pending')}
          />
        </Row>
        <Text variant="cardTitle">{request.title}</Text>
        <Fact icon="clock-outline">{format.window(request, now)}</Fact>
      </Column>
      <Row wrap>
        {phone && (
          <Button
            compact
            grow
            kind="secondary"
            icon="phone-outline"
            label={t('inactive.callClient')}
            onPress={() => dial(phone)}
          />
        )}
      </Row>
    </Card>
  );
}

/** The accepted and pending applications that fall in a period, each with the ways to settle it. */
export function Commitments({ applications }: { applications: SentApplication[] }): ReactNode {
  const { t } = useWords();
  return (
    <Column gap="md">
      <Notice
        blocking
        tone="warning"
        icon="account-clock-outline"
        title={t('inactive.commitments', { count: applications.length })}
        text={t('inactive.commitmentsHint')}
      />
      {applications.map((application) => (
        <Commitment key={application.id} application={application} />
      ))}
    </Column>
  );
}
