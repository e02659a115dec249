import { SORTS } from '@racord/domain/schemas/search';
import { type ReactNode, useState } from 'react';

import { CategoryChips } from '@/components/installers/category-chips';
import { PlacePicker } from '@/components/places/place-picker';
import { Button, IconButton } from '@/components/ui/button';
import { Chip, Chips } from '@/components/ui/chip';
import { Field, Select } from '@/components/ui/field';
import { Row } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/overlay';
import { Segments } from '@/components/ui/segments';
import { useWords } from '@/hooks/use-words';
import { useInstallerSearch, useVisitingInstallers } from '@/lib/api/installers';
import {
  ANY_PLACE,
  DISTANCE_CAPS_KM,
  type Filters,
  impliedRadiusKm,
  NO_FILTERS,
  originOf,
  type Search,
} from '@/lib/search/filters';
import { applyFilters, useSearch } from '@/lib/search/state';

import { placeFilterLabel } from './filter-chips';

/** Fetches the results of the staged choices, so that Apply has nothing to wait for. */
function Prefetch({ search }: { search: Search }): ReactNode {
  useInstallerSearch(search);
  useVisitingInstallers(search);
  return null;
}

/** Choices are staged until Apply. */
export function FilterSheet({
  filters,
  onClose,
}: {
  filters: Filters;
  onClose: () => void;
}): ReactNode {
  const { t } = useWords();
  const [staged, setStaged] = useState(filters);
  const [picking, setPicking] = useState(false);
  const stage = (changes: Partial<Filters>): void => setStaged({ ...staged, ...changes });
  const origin = originOf(
    useSearch((search) => search.origin),
    staged,
  );
  const place = placeFilterLabel(t, staged);
  const impliedKm = impliedRadiusKm(staged);
  const noCap = impliedKm ? t('filters.nearby', { km: impliedKm }) : t('filters.anyDistance');

  function apply(): void {
    applyFilters(staged);
    onClose();
  }

  if (picking) {
    return (
      <PlacePicker
        countyCode={staged.countyCode}
        onPick={(place) => stage({ countyCode: place.countyCode, place })}
        onPickCounty={(countyCode) => stage({ ...ANY_PLACE, countyCode })}
        onClose={() => setPicking(false)}
      />
    );
  }

  return (
    <Sheet
      title={t('filters.title')}
      onClose={onClose}
      footer={
        <>
          <Button
            grow
            kind="secondary"
            label={t('filters.reset')}
            onPress={() => setStaged(NO_FILTERS)}
          />
          <Button grow label={t('filters.apply')} onPress={apply} />
        </>
      }
    >
      {origin && staged !== filters && <Prefetch search={{ origin, filters: staged }} />}
      <Segments
        options={SORTS}
        value={staged.sort}
        labelOf={(sort) => t(`filters.sort.${sort}`)}
        onChange={(sort) => stage({ sort })}
      />
      <Field label={t('filters.distance')}>
        <Chips>
          {[undefined, ...DISTANCE_CAPS_KM].map((km) => (
            <Chip
              key={km ?? 0}
              role="radio"
              label={km ? t('common.km', { km }) : noCap}
              selected={staged.radiusKm === km}
              onPress={() => stage({ radiusKm: km })}
            />
          ))}
        </Chips>
      </Field>
      <Field label={t('filters.categories')}>
        <CategoryChips
          chosen={staged.categories}
          onChange={(categories) => stage({ categories })}
        />
      </Field>
      <Field label={t('filters.basedIn')}>
        <Row>
          <Select
            icon="map-marker-outline"
            label={t('filters.basedIn')}
            value={place}
            placeholder={t('filters.anywhere')}
            onPress={() => setPicking(true)}
          />
          {place && (
            <IconButton
              filled
              icon="close"
              label={t('filters.remove', { filter: place })}
              onPress={() => stage(ANY_PLACE)}
            />
          )}
        </Row>
      </Field>
    </Sheet>
  );
}
