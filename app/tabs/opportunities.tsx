import { AREA_RADIUS_KM } from '@racord/domain/geo';
import type { InstallerRequest } from '@racord/domain/schemas/requests';
import { type ReactElement, type ReactNode, useState } from 'react';

import { AlertStatus } from '@/components/alerts/alert-status';
import { PagedList } from '@/components/data/paged-list';
import { TabHeader } from '@/components/navigation/tab-header';
import { ResultsMap, type ResultsView, ViewSwitch } from '@/components/places/results-map';
import { OpportunityCard } from '@/components/requests/opportunity-card';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { useDecline } from '@/hooks/use-decline';
import { useGo } from '@/hooks/use-go';
import { useWords } from '@/hooks/use-words';
import { useOwnInstaller } from '@/lib/api/installers';
import { useOpportunities } from '@/lib/api/requests';
import { showUndoToast } from '@/lib/toasts';

export default function OpportunitiesTab(): ReactNode {
  const { t } = useWords();
  const go = useGo();
  const installer = useOwnInstaller().data;
  const query = useOpportunities();
  const [view, setView] = useState<ResultsView>('list');
  const requests = query.data ?? [];
  const viewSwitch = requests.length > 0 && <ViewSwitch value={view} onChange={setView} />;
  const undoDecline = useDecline(false).submit;

  function offerUndo(requestId: string): void {
    showUndoToast(t('opportunities.hidden'), () => undoDecline(requestId));
  }

  function opportunity(request: InstallerRequest, onOpen?: () => void): ReactElement {
    return (
      <OpportunityCard key={request.id} request={request} onDeclined={offerUndo} onOpen={onOpen} />
    );
  }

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
              {installer && <AlertStatus installer={installer} />}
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
