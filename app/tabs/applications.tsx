import { APPLICATION_GROUPS, type ApplicationGroup } from '@racord/domain/schemas/applications';
import type { InstallerRequest } from '@racord/domain/schemas/requests';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { type ReactNode, useState } from 'react';

import { Price } from '@/components/applications/application-text';
import { ContactShortcuts } from '@/components/applications/client-contact';
import { PagedList } from '@/components/data/paged-list';
import { TabHeader } from '@/components/navigation/tab-header';
import { RequestCard } from '@/components/requests/request-card';
import { Screen } from '@/components/ui/screen';
import { Segments } from '@/components/ui/segments';
import { EmptyState } from '@/components/ui/states';
import { useWords } from '@/hooks/use-words';
import { useSentApplications } from '@/lib/api/applications';
import { useAssignments } from '@/lib/requests/assignments';
import type { TabRoutes } from '@/lib/routes';

function AppliedTo({ request, isToDo }: { request: InstallerRequest; isToDo: boolean }): ReactNode {
  const price = request.myApplication && <Price application={request.myApplication} />;
  return (
    <RequestCard request={request} aside={price}>
      {isToDo && request.view === 'contact' && <ContactShortcuts request={request} />}
    </RequestCard>
  );
}

export default function ApplicationsTab({
  navigation,
}: BottomTabScreenProps<TabRoutes, 'applications'>): ReactNode {
  const { t } = useWords();
  const assignments = useAssignments(({ requests }) => requests);
  const hasAssignments = assignments.length > 0;
  const [chosen, setChosen] = useState<ApplicationGroup>();
  const group = chosen ?? (hasAssignments ? 'to_do' : 'waiting');
  const isToDo = group === 'to_do';
  const query = useSentApplications(group);
  const loaded = query.data?.map(({ request }) => request);
  // What is to do is always drawn from the saved copy, which each reply and alert keeps current.
  const requests = isToDo && (loaded ?? hasAssignments) ? assignments : loaded;
  return (
    <Screen header={<TabHeader title={t('tabs.applications')} />}>
      <PagedList<InstallerRequest>
        query={query}
        items={requests}
        header={
          <Segments
            options={APPLICATION_GROUPS}
            value={group}
            labelOf={(option) => t(`myApplications.group.${option}`)}
            onChange={setChosen}
          />
        }
        renderItem={(request) => <AppliedTo request={request} isToDo={isToDo} />}
        empty={
          <EmptyState
            drawing="pipes"
            {...t(`myApplications.empty.${group}`, { returnObjects: true })}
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
