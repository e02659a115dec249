import type { SentApplication } from '@racord/domain/schemas/requests';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { ClientContact } from '@/components/applications/client-contact';
import { PagedList } from '@/components/data/paged-list';
import { TabHeader } from '@/components/navigation/tab-header';
import { RequestItem } from '@/components/requests/request-parts';
import { StatusBadge } from '@/components/requests/status-badge';
import { Badge } from '@/components/ui/labels';
import { Column } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { useWords } from '@/hooks/use-words';
import { useSentApplications } from '@/lib/api/applications';
import type { TabRoutes } from '@/lib/routes';

function SentItem({
  application: { request, status, priceEstimateRon },
}: {
  application: SentApplication;
}): ReactNode {
  const { format } = useWords();
  const badges = (
    <>
      <StatusBadge status={status} />
      {request.status !== 'open' && request.status !== 'assigned' && (
        <StatusBadge status={request.status} />
      )}
      {priceEstimateRon !== null && <Badge tone="neutral" label={format.price(priceEstimateRon)} />}
    </>
  );
  return (
    <Column gap="xs">
      <RequestItem request={request} badges={badges} />
      {request.status === 'assigned' && <ClientContact request={request} />}
    </Column>
  );
}

export default function ApplicationsTab({
  navigation,
}: BottomTabScreenProps<TabRoutes, 'applications'>): ReactNode {
  const { t } = useWords();
  const query = useSentApplications();
  return (
    <Screen header={<TabHeader title={t('myApplications.title')} />}>
      <PagedList
        query={query}
        items={query.data}
        renderItem={(application) => <SentItem application={application} />}
        empty={
          <EmptyState
            drawing="pipes"
            title={t('myApplications.empty')}
            hint={t('myApplications.hint')}
            action={{
              label: t('myApplications.browse'),
              onPress: () => navigation.navigate('opportunities'),
            }}
          />
        }
      />
    </Screen>
  );
}
