import { countyName } from '@racord/domain/places/register';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';

import { Chip, Chips } from '@/components/ui/chip';
import { useWords } from '@/hooks/use-words';
import { toggled } from '@/lib/lists';
import { ANY_PLACE, type Filters, impliedRadiusKm } from '@/lib/search/filters';
import { applyFilters } from '@/lib/search/state';

const SWITCHES = ['availableNow', 'coversOrigin'] as const;

export function placeFilterLabel(t: TFunction, { place, countyCode }: Filters): string | undefined {
  return place?.city ?? (countyCode && t('places.wholeCounty', { county: countyName(countyCode) }));
}

/** The two filters that are always a tap away, then each other one that is on. */
export function FilterChips({ filters }: { filters: Filters }): ReactNode {
  const { t } = useWords();
  const { categories, radiusKm, sort } = filters;
  const place = placeFilterLabel(t, filters);
  const impliedKm = radiusKm ? undefined : impliedRadiusKm(filters);
  const bestRated = impliedKm
    ? t('filters.bestWithin', { km: impliedKm })
    : t('filters.sort.rating');
  const chips: [label: string, without: Partial<Filters>][] = categories.map((category) => [
    t(`category.${category}`),
    { categories: toggled(categories, category) },
  ]);
  if (radiusKm) chips.push([t('filters.within', { km: radiusKm }), { radiusKm: undefined }]);
  if (place) chips.push([place, ANY_PLACE]);
  if (sort === 'rating') chips.push([bestRated, { sort: 'distance' }]);
  return (
    <Chips>
      {SWITCHES.map((name) => (
        <Chip
          key={name}
          label={t(`filters.${name}`)}
          selected={filters[name] === true}
          onPress={() => applyFilters({ ...filters, [name]: filters[name] ? undefined : true })}
        />
      ))}
      {chips.map(([label, without]) => (
        <Chip
          key={label}
          selected
          label={label}
          removeLabel={t('filters.remove', { filter: label })}
          onPress={() => applyFilters({ ...filters, ...without })}
        />
      ))}
    </Chips>
  );
}
