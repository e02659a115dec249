import { countyName } from '@racord/domain/places/register';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';

import { Chip, Chips } from '@/components/ui/chip';
import { useWords } from '@/hooks/use-words';
import { toggled } from '@/lib/lists';
import { applyFilters, type Filters } from '@/lib/search/state';

export function placeFilterLabel(t: TFunction, { place, countyCode }: Filters): string | undefined {
  return place?.city ?? (countyCode && t('places.wholeCounty', { county: countyName(countyCode) }));
}

export function ActiveFilters({ filters }: { filters: Filters }): ReactNode {
  const { t } = useWords();
  const { categories, radiusKm, sort } = filters;
  const place = placeFilterLabel(t, filters);
  const chips: [label: string, without: Partial<Filters>][] = categories.map((category) => [
    t(`category.${category}`),
    { categories: toggled(categories, category) },
  ]);
  if (radiusKm) chips.push([t('filters.within', { km: radiusKm }), { radiusKm: undefined }]);
  if (place) chips.push([place, { place: undefined, countyCode: undefined }]);
  if (sort === 'rating') chips.push([t('filters.sort.rating'), { sort: 'distance' }]);
  if (chips.length === 0) return null;
  return (
    <Chips>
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
