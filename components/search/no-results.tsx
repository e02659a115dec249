import { countyName } from '@racord/domain/places/register';
import type { ReactNode } from 'react';

import { Awaiting } from '@/components/data/awaiting';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useWords } from '@/hooks/use-words';
import { useNearestOfEach } from '@/lib/api/installers';
import { radiusOf, type Search } from '@/lib/search/filters';
import { applyFilters, useSearch } from '@/lib/search/state';
import { waysOut, worthOffering } from '@/lib/search/ways-out';

/** Names the filter in the way, and offers only steps that are known to have results. */
export function NoResults({ search }: { search: Search }): ReactNode {
  const { t } = useWords();
  const ways = waysOut(
    search,
    useSearch(({ origin }) => origin),
  );
  const probes = useNearestOfEach(ways);
  const unanswered = probes.find(({ data }) => !data);
  if (unanswered) return <Awaiting query={unanswered} />;

  const offers = worthOffering(
    ways,
    probes.map(({ data }) => data?.items[0]),
    search.filters,
  );
  const [gentlest] = offers;
  if (!gentlest)
    return <EmptyState drawing="search" title={t('search.nobody')} hint={t('search.nobodyHint')} />;

  const { place, countyCode = '', categories } = search.filters;
  const names = {
    km: radiusOf(search.filters),
    origin: search.origin.name,
    city: place?.city,
    place: place?.name,
    county: countyName(countyCode),
    categories: categories.map((category) => t(`category.${category}`)).join(', '),
  };
  return (
    <Card>
      <Text role="heading" variant="cardTitle">
        {t(`search.inTheWay.${gentlest.step}`, names)}
      </Text>
      {offers.map(({ step, filters }) => (
        <Button
          key={step}
          compact
          kind="secondary"
          label={
            step === 'wider' && filters.radiusKm
              ? t('search.widerTo', { km: filters.radiusKm })
              : t(`search.wayOut.${step}`, names)
          }
          onPress={() => applyFilters(filters)}
        />
      ))}
    </Card>
  );
}
