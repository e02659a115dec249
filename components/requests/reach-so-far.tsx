import { roundPin } from '@racord/domain/geo';
import type { ClientRequest } from '@racord/domain/schemas/requests';
import type { ReactNode } from 'react';

import { InstallerItem } from '@/components/installers/installer-item';
import { SectionTitle } from '@/components/ui/labels';
import { Notice } from '@/components/ui/notice';
import { useWords } from '@/hooks/use-words';
import { useInstallerSearch } from '@/lib/api/installers';
import { useReach } from '@/lib/api/requests';

const SUGGESTED = 5;

function NearestToCall({ request }: { request: ClientRequest }): ReactNode {
  const { t } = useWords();
  const { data = [] } = useInstallerSearch({
    origin: { ...roundPin(request), name: request.city, fromDevice: false },
    filters: { categories: [request.category], sort: 'distance' },
  });
  return (
    <>
      {data.length > 0 && <SectionTitle title={t('reach.callNearest')} />}
      {data.slice(0, SUGGESTED).map((installer) => (
        <InstallerItem key={installer.id} installer={installer} />
      ))}
    </>
  );
}

/** An edit can move a request away from everyone whom it had alerted. */
function IfStranded({ request }: { request: ClientRequest }): ReactNode {
  const { t } = useWords();
  return (
    useReach(request).data?.count === 0 && (
      <>
        <Notice tone="warning" icon="bell-off-outline" text={t('reach.stranded')} />
        <NearestToCall request={request} />
      </>
    )
  );
}

/** Whom an open request has reached. It never ends in silence: with nobody, it says whom to call. */
export function ReachSoFar({ request }: { request: ClientRequest }): ReactNode {
  const { t } = useWords();
  const { notifiedCount, openedCount } = request;
  if (notifiedCount > 0) {
    const opened =
      openedCount > 0 ? t('reach.opened', { count: openedCount }) : t('reach.notOpened');
    return (
      <>
        <Notice
          tone="brand"
          icon="bell-ring-outline"
          title={t('reach.alerted', { count: notifiedCount })}
          text={opened}
        />
        {request.applications.length === 0 && <IfStranded key={notifiedCount} request={request} />}
      </>
    );
  }
  return (
    <>
      <Notice
        tone="warning"
        icon="bell-off-outline"
        title={t('reach.nobody')}
        text={t('reach.staysOpen')}
      />
      <NearestToCall request={request} />
    </>
  );
}
