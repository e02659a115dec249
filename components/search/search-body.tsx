import { LIMITS } from '@racord/domain/limits';
import { monogram } from '@racord/domain/names';
import { type ReactNode, useState } from 'react';

import { InstallerItem } from '@/components/installers/installer-item';
import { ResultsMap, type ResultsView, ViewSwitch } from '@/components/places/results-map';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { useSearchResults } from '@/hooks/use-search-results';
import { useWords } from '@/hooks/use-words';
import { applyFilters, type Search } from '@/lib/search/state';

import { ActiveFilters } from './active-filters';
import { CategoryStrip } from './category-strip';
import { FilterSheet } from './filter-sheet';
import { ResultsList } from './results-list';

/** Until more are asked for. Fitting a whole page piles the nearest onto one spot. */
const FIRST_IN_VIEW = 8;

/** The Search tab once it knows where to measure from. */
export function SearchBody({ search }: { search: Search }): ReactNode {
  const { t } = useWords();
  const { filters } = search;
  const [view, setView] = useState<ResultsView>('list');
  const [filtering, setFiltering] = useState(false);
  const results = useSearchResults(search);
  const found = [...(results.locals ?? []), ...results.visitors];

  const controls = (
    <>
      <Row wrap>
        <ViewSwitch value={view} onChange={setView} />
        <Button
          compact
          kind="secondary"
          icon="tune-variant"
          label={t('filters.title')}
          onPress={() => setFiltering(true)}
        />
      </Row>
      <ActiveFilters filters={filters} />
    </>
  );

  return (
    <>
      {view === 'map' && found.length > 0 ? (
        <ResultsMap
          header={controls}
          query={results.query}
          items={found}
          home={search.origin}
          inView={found.length > LIMITS.page.standard ? undefined : FIRST_IN_VIEW}
          pointOf={(installer) => installer}
          describe={({ 0: { displayName }, length: count }) =>
            count > 1
              ? { text: String(count), label: t('search.atOnePoint', { count }) }
              : { text: monogram(displayName), label: displayName }
          }
          renderItem={(installer, leave) => (
            <InstallerItem key={installer.id} installer={installer} onOpen={leave} />
          )}
        />
      ) : (
        <ResultsList
          search={search}
          results={results}
          header={
            <>
              <CategoryStrip
                chosen={filters.categories}
                onChange={(categories) => applyFilters({ ...filters, categories })}
              />
              {controls}
            </>
          }
        />
      )}
      {filtering && <FilterSheet filters={filters} onClose={() => setFiltering(false)} />}
    </>
  );
}
