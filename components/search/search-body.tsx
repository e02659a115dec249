import { type ReactNode, useDeferredValue, useState } from 'react';

import { type ResultsView, ViewSwitch } from '@/components/places/results-map';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { useSearchResults } from '@/hooks/use-search-results';
import { useWords } from '@/hooks/use-words';
import type { Search } from '@/lib/search/filters';
import { applyFilters } from '@/lib/search/state';

import { CategoryGrid } from './category-grid';
import { FilterChips } from './filter-chips';
import { FilterSheet } from './filter-sheet';
import { InstallersMap } from './installers-map';
import { ResultsList } from './results-list';

interface ResultsProps {
  search: Search;
  isJustFiltered: boolean;
  view: ResultsView;
  categories: ReactNode;
  controls: ReactNode;
}

function Results({ search, isJustFiltered, view, categories, controls }: ResultsProps): ReactNode {
  const results = useSearchResults(search);
  const count = (results.locals?.length ?? 0) + results.visitors.length;
  return view === 'map' && count > 0 ? (
    <InstallersMap search={search} results={results} header={controls} />
  ) : (
    <ResultsList
      search={search}
      results={results}
      firstOnly={isJustFiltered}
      header={
        <>
          {categories}
          {controls}
        </>
      }
    />
  );
}

/** The Search tab once it knows where to measure from. */
export function SearchBody({ search }: { search: Search }): ReactNode {
  const { t } = useWords();
  const { filters } = search;
  const [view, setView] = useState<ResultsView>('list');
  const [filtering, setFiltering] = useState(false);
  // A tap is answered with the first few cards. The others, or the map, follow.
  const isJustFiltered = useDeferredValue(filters) !== filters;
  const shownView = useDeferredValue(view);

  const categories = (
    <CategoryGrid
      chosen={filters.categories}
      onChange={(chosen) => applyFilters({ ...filters, categories: chosen })}
    />
  );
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
      <FilterChips filters={filters} />
    </>
  );

  return (
    <>
      <Results
        search={search}
        isJustFiltered={isJustFiltered}
        view={shownView}
        categories={categories}
        controls={controls}
      />
      {filtering && <FilterSheet filters={filters} onClose={() => setFiltering(false)} />}
    </>
  );
}
