import type { InstallerCard } from '@racord/domain/schemas/installers';
import type { ReactElement, ReactNode } from 'react';

import { PagedList } from '@/components/data/paged-list';
import { InstallerItem } from '@/components/installers/installer-item';
import { TopRatedRow } from '@/components/installers/top-rated-row';
import { SectionTitle } from '@/components/ui/labels';
import type { SearchResults } from '@/hooks/use-search-results';
import { useWords } from '@/hooks/use-words';
import { isFiltered, type Search } from '@/lib/search/state';

import { NoResults } from './no-results';

/** The nearest few come before anything else. */
const CARDS_BEFORE_TOP_RATED = 3;

interface ListRow {
  id: string;
  element: ReactElement;
}

const cardRow = (installer: InstallerCard): ListRow => ({
  id: installer.id,
  element: <InstallerItem installer={installer} />,
});
const titleRow = (title: string): ListRow => ({
  id: title,
  element: <SectionTitle title={title} />,
});

interface Props {
  search: Search;
  results: SearchResults;
  header: ReactNode;
}

export function ResultsList({
  search,
  results: { query, locals, visitors, saved },
  header,
}: Props): ReactNode {
  const { t } = useWords();
  const city = search.filters.place?.city;
  const filtered = isFiltered(search.filters);

  function arrange(cards: ListRow[]): ListRow[] {
    if (saved) return [titleRow(t('search.saved')), ...cards];
    const topRated = { id: 'top-rated', element: <TopRatedRow withCards={!filtered} /> };
    const rows =
      cards.length > 0 ? [...cards] : [{ id: 'none', element: <NoResults search={search} /> }];
    if (city && cards.length > 0) rows.unshift(titleRow(t('search.basedIn', { city })));
    if (visitors.length > 0)
      rows.push(titleRow(t('search.alsoCome', { city })), ...visitors.map(cardRow));
    if (filtered || rows.length <= CARDS_BEFORE_TOP_RATED) return [...rows, topRated];
    rows.splice(CARDS_BEFORE_TOP_RATED, 0, topRated, titleRow(t('search.moreNearby')));
    return rows;
  }

  return (
    <PagedList
      query={query}
      items={locals && arrange(locals.map(cardRow))}
      renderItem={({ element }) => element}
      header={header}
      empty={null}
    />
  );
}
