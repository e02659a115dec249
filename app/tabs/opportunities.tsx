import { AREA_RADIUS_KM } from '@racord/domain/geo';
import type { InstallerProfile } from '@racord/domain/schemas/installers';
import type { InstallerRequest } from '@racord/domain/schemas/requests';
import { type ReactElement, type ReactNode, useState } from 'react';

import { AlertObstacles } from '@/components/alerts/alert-obstacles';
import { InactiveNotice } from '@/components/availability/inactive-notice';
import { PagedList } from '@/components/data/paged-list';
import { TabHeader } from '@/components/navigation/tab-header';
import { ResultsMap, type ResultsView, ViewSwitch } from '@/components/places/results-map';
import { RequestItem } from '@/components/requests/request-parts';
import { StatusBadge } from '@/components/requests/status-badge';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { useGo } from '@/hooks/use-go';
import { useWords } from '@/hooks/use-words';
import { useProfile } from '@/lib/api/account';
import { useOwnInstaller } from '@/lib/api/installers';
import { useOpportunities } from '@/lib/api/requests';

function Coverage({ installer }: { installer: InstallerProfile }): ReactNode {
  const { t } = useWords();
  const names = installer.categories.map((category) => t(`category.${category}`));
  const categories =
    names.length > 1
      ? t('common.and', { some: names.slice(0, -1).join(', '), last: names.at(-1) })
      : names[0];
  return (
    <Notice
      tone="brand"
      icon="bell-ring-outline"
      text={t('opportunities.coverage', {
        categories,
        km: installer.radiusKm,
        city: installer.city,
      })}
    />
  );
}

function opportunity(request: InstallerRequest, onOpen?: () => void): ReactElement {
  const badges = request.myApplication && <StatusBadge status={request.myApplication.status} />;
  return <RequestItem key={request.id} request={request} badges={badges} onOpen={onOpen} />;
}

export default function OpportunitiesTab(): ReactNode {
  const { t } = useWords();
  const go = useGo();
  const installer = useOwnInstaller().data;
  const isActive = useProfile().data?.isActive;
  const query = useOpportunities();
  const [view, setView] = useState<ResultsView>('list');
  const requests = query.data ?? [];
  const viewSwitch = requests.length > 0 && <ViewSwitch value={view} onChange={setView} />;

  return (
    <Screen header={<TabHeader title={t('tabs.opportunities')} />}>
      {view === 'map' && installer && viewSwitch ? (
        <ResultsMap
          header={viewSwitch}
          query={query}
          items={requests}
          home={installer}
          areaKm={AREA_RADIUS_KM}
          pointOf={({ area }) => area}
          describe={({ length: count }) => ({
            text: String(count),
            label: t('opportunities.inArea', { count }),
          })}
          renderItem={opportunity}
        />
      ) : (
        <PagedList
          query={query}
          items={query.data}
          renderItem={(request) => opportunity(request)}
          header={
            <>
              <InactiveNotice />
              {installer && isActive && <Coverage installer={installer} />}
              <AlertObstacles />
              {viewSwitch}
            </>
          }
          empty={
            <EmptyState
              drawing="search"
              title={t('opportunities.empty')}
              hint={t('opportunities.emptyHint')}
              action={
                installer && {
                  label: t('opportunities.widen'),
                  onPress: () => go.editInstaller(installer, 'SetupServices'),
                }
              }
            />
          }
        />
      )}
    </Screen>
  );
}
