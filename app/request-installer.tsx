import { AREA_RADIUS_KM } from '@racord/domain/geo';
import type { InstallerRequest } from '@racord/domain/schemas/requests';
import type { ReactNode } from 'react';

import { ApplicationForm } from '@/components/applications/application-form';
import { ClientContact } from '@/components/applications/client-contact';
import { OwnApplication } from '@/components/applications/own-application';
import { InactiveNotice } from '@/components/availability/inactive-notice';
import { AreaMap } from '@/components/places/area-map';
import { RequestFrame } from '@/components/requests/request-frame';
import { RequestOverview } from '@/components/requests/request-parts';
import { SectionTitle } from '@/components/ui/labels';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useWords } from '@/hooks/use-words';
import { useProfile } from '@/lib/api/account';
import type { ScreenProps } from '@/lib/routes';

const takesApplication = ({ status, myApplication }: InstallerRequest): boolean =>
  status === 'open' && !myApplication;

function Whereabouts({ request }: { request: InstallerRequest }): ReactNode {
  const { t } = useWords();
  const { area, city } = request;
  if (!area) return null;
  const label = t('places.mapOf', { place: city });
  if (request.view === 'contact') return <AreaMap label={label} centre={request} />;
  return (
    <>
      <SectionTitle title={t('request.area')} />
      <Text color="secondary">{t('request.areaHint')}</Text>
      <AreaMap approximate label={label} centre={area} radiusKm={AREA_RADIUS_KM} />
    </>
  );
}

/** What became of a request that is no longer open, for someone who follows an old alert. */
function Outcome({ request: { status, myApplication } }: { request: InstallerRequest }): ReactNode {
  const { t } = useWords();
  if (status === 'open') return null;
  if (status === 'cancelled' || status === 'expired')
    return (
      <Notice tone="neutral" icon="information-outline" text={t(`request.outcome.${status}`)} />
    );
  if (myApplication?.status !== 'accepted')
    return <Notice tone="neutral" icon="information-outline" text={t('request.outcome.lost')} />;
  return <Notice tone="good" icon="check-circle-outline" text={t(`request.outcome.${status}`)} />;
}

export default function RequestInstallerScreen({ route }: ScreenProps<'Request'>): ReactNode {
  const inactive = useProfile().data?.isActive === false;
  return (
    <RequestFrame<InstallerRequest>
      id={route.params.id}
      footer={(request) =>
        takesApplication(request) && !inactive && <ApplicationForm requestId={request.id} />
      }
    >
      {(request) => (
        <>
          <Outcome request={request} />
          {takesApplication(request) && <InactiveNotice />}
          <RequestOverview request={request} />
          <ClientContact request={request} />
          <Whereabouts request={request} />
          {request.myApplication && (
            <OwnApplication application={request.myApplication} requestStatus={request.status} />
          )}
        </>
      )}
    </RequestFrame>
  );
}
