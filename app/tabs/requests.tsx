import type { ClientRequest } from '@racord/domain/schemas/requests';
import { type ReactNode, useState } from 'react';

import { SignInPrompt } from '@/components/account/sign-in-prompt';
import { PagedList } from '@/components/data/paged-list';
import { UnsentDrafts } from '@/components/draft/unsent-drafts';
import { TabHeader } from '@/components/navigation/tab-header';
import { RequestCard } from '@/components/requests/request-card';
import { Badge } from '@/components/ui/labels';
import { Screen } from '@/components/ui/screen';
import { Segments } from '@/components/ui/segments';
import { EmptyState } from '@/components/ui/states';
import { useGo } from '@/hooks/use-go';
import { useNow } from '@/hooks/use-now';
import { useWords } from '@/hooks/use-words';
import { useOwnRequests } from '@/lib/api/requests';
import { NEW_DRAFT } from '@/lib/draft/state';
import { isPending } from '@/lib/requests/applications';
import { resolveRequest } from '@/lib/requests/state';
import { useAccount } from '@/lib/session';

const GROUPS = ['open', 'assigned', 'closed'] as const;
const CLOSED = ['completed', 'cancelled', 'expired'] as const;

function OwnRequest({ request }: { request: ClientRequest }): ReactNode {
  const { t } = useWords();
  const count = request.applications.filter(isPending).length;
  const { isOpen } = resolveRequest(request, useNow());
  const badge = isOpen && count > 0 && (
    <Badge tone="brand" label={t('application.count', { count })} />
  );
  return <RequestCard request={request} badge={badge} />;
}

function OwnRequests(): ReactNode {
  const { t } = useWords();
  const go = useGo();
  const [group, setGroup] = useState<(typeof GROUPS)[number]>('open');
  const query = useOwnRequests(group === 'closed' ? CLOSED : [group]);
  const write = (): void => go.openDraft(NEW_DRAFT);
  const header = (
    <>
      <Segments
        options={GROUPS}
        value={group}
        labelOf={(option) => t(`myRequests.group.${option}`)}
        onChange={setGroup}
      />
      <UnsentDrafts />
    </>
  );
  return (
    <PagedList
      query={query}
      items={query.data}
      header={header}
      renderItem={(request) => <OwnRequest request={request} />}
      empty={
        <EmptyState
          drawing="pipes"
          title={t(`myRequests.empty.${group}`)}
          hint={t('myRequests.hint')}
          action={{ label: t('myRequests.write'), onPress: write }}
        />
      }
    />
  );
}

export default function RequestsTab(): ReactNode {
  const { t } = useWords();
  return (
    <Screen header={<TabHeader title={t('tabs.requests')} />}>
      {useAccount() ? (
        <OwnRequests />
      ) : (
        <SignInPrompt drawing="pipes" hint={t('myRequests.hint')} />
      )}
    </Screen>
  );
}
