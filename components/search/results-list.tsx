import type { InstallerCard } from '@racord/domain/schemas/installers';
import type { ReactElement, ReactNode } from 'react';

import { PagedList } from '@/components/data/paged-list';
import { InstallerItem } from '@/components/installers/installer-item';
import { TopRatedRow } from '@/components/installers/top-rated-row';
import { SectionTitle } from '@/components/ui/labels';
import type { SearchResults } from '@/hooks/use-search-results';
import { useWords } from '@/hooks/use-words';
import { countFilters, type Search } from '@/lib/search/filters';

import { NoResults } from './no-results';
import { VisitorsFailure } from './visitors-failure';

/** The nearest few come before anything else. */
const CARDS_BEFORE_TOP_RATED = 3;

type ListRow = InstallerCard | { id: string; element: ReactElement };

const titleRow = (title: string): ListRow => ({
  id: title,
  element: <SectionTitle title={title} />,
});

const renderRow = (row: ListRow): ReactElement =>
  'element' in row ? row.element : <InstallerItem installer={row} />;

interface Props {
  search: Search;
  results: SearchResults;
  /** Draws only what fits under the header. */
  firstOnly: boolean;
  header: ReactNode;
}

export function ResultsList({ search, results, firstOnly, header }: Props): ReactNode {
  const { t } = useWords();
  const { query, locals, visitors, isEmpty, isUnanswered, visitorsFailed } = results;
  const city = search.filters.place?.city;
  const isFiltered = countFilters(search.filters) > 0;

  function arrange(cards: InstallerCard[]): ListRow[] {
    const rows: ListRow[] = [...cards];
    if (isEmpty) rows.push({ id: 'none', element: <NoResults search={search} /> });
    if (city && cards.length > 0) rows.unshift(titleRow(t('search.basedIn', { city })));
    if (visitors.length > 0 || visitorsFailed) rows.push(titleRow(t('search.alsoCome', { city })));
    if (visitorsFailed)
      rows.push({ id: 'failure', element: <VisitorsFailure city={city} query={query} /> });
    rows.push(...visitors);
    if (isUnanswered) return [titleRow(t('search.saved')), ...rows];

    const topRated = { id: 'top-rated', element: <TopRatedRow withCards={!isFiltered} /> };
    if (isFiltered || rows.length <= CARDS_BEFORE_TOP_RATED) return [...rows, topRated];
    rows.splice(CARDS_BEFORE_TOP_RATED, 0, topRated, titleRow(t('search.moreNearby')));
    return rows;
  }

  return (
    <PagedList
      query={query}
      items={locals && arrange(locals).slice(0, firstOnly ? CARDS_BEFORE_TOP_RATED : undefined)}
      renderItem={renderRow}
      header={header}
      empty={null}
    />
  );
}
