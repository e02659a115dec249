import type { SentApplication } from '@racord/domain/schemas/requests';
import type { ReactNode } from 'react';

import { CompactCallButton } from '@/components/applications/compact-call-button';
import { RequestCard } from '@/components/requests/request-card';
import { WayOutButton } from '@/components/requests/step-sheets';
import { Column, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { useWords } from '@/hooks/use-words';
import { phoneToCall } from '@/lib/requests/contact';

function Commitment({ request }: Pick<SentApplication, 'request'>): ReactNode {
  return (
    <RequestCard request={request}>
      <Row wrap>
        <WayOutButton request={request} />
        <CompactCallButton kind="secondary" phone={phoneToCall(request)} />
      </Row>
    </RequestCard>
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
        <Commitment key={application.id} request={application.request} />
      ))}
    </Column>
  );
}
