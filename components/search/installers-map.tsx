import { monogram } from '@racord/domain/names';
import type { InstallerCard } from '@racord/domain/schemas/installers';
import type { ReactNode } from 'react';

import { InstallerItem } from '@/components/installers/installer-item';
import { type MarkerFace, ResultsMap } from '@/components/places/results-map';
import { Fact } from '@/components/ui/labels';
import { Row } from '@/components/ui/layout';
import type { SearchResults } from '@/hooks/use-search-results';
import { useWords } from '@/hooks/use-words';
import type { Search } from '@/lib/search/filters';

import { VisitorsFailure } from './visitors-failure';

interface Props {
  search: Search;
  results: SearchResults;
  header: ReactNode;
}

/** A town's own installers have filled markers, and those who only come there hollow ones. */
export function InstallersMap({ search, results, header }: Props): ReactNode {
  const { t } = useWords();
  const { query, locals = [], visitors, visitorsFailed } = results;
  const city = search.filters.place?.city;

  function describe(group: [InstallerCard, ...InstallerCard[]]): MarkerFace {
    const { 0: first, length: count } = group;
    const visiting = group.filter((installer) => visitors.includes(installer)).length;
    const hollow = visiting === count;
    const [text, who, from] =
      count > 1
        ? [
            [count - visiting, visiting].filter(Boolean).join('+'),
            t('search.atOnePoint', { count }),
            t('search.fromElsewhere', { count: visiting }),
          ]
        : [
            monogram(first.displayName),
            first.displayName,
            t('search.basedIn', { city: first.city }),
          ];
    return { text, hollow, label: visiting > 0 ? `${who} · ${from}` : who };
  }

  return (
    <ResultsMap
      header={
        <>
          {header}
          {visitors.length > 0 && (
            <Row wrap gap="md">
              <Fact icon="circle" iconColor="brand">
                {t('search.basedIn', { city })}
              </Fact>
              <Fact icon="circle-outline" iconColor="brand">
                {t('search.alsoCome', { city })}
              </Fact>
            </Row>
          )}
          {visitorsFailed && <VisitorsFailure city={city} query={query} />}
        </>
      }
      query={query}
      items={[...locals, ...visitors]}
      home={search.origin}
      pointOf={(installer) => installer}
      describe={describe}
      renderItem={(installer, leave) => (
        <InstallerItem key={installer.id} installer={installer} onOpen={leave} />
      )}
    />
  );
}
