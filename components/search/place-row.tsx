import { countyName } from '@racord/domain/places/register';
import type { PlaceResult } from '@racord/domain/places/search';
import type { TFunction } from 'i18next';
import { memo, type ReactNode } from 'react';

import { Icon, type IconName } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { makeStyles } from '@/hooks/use-theme';
import { useWords } from '@/hooks/use-words';
import { space } from '@/lib/theme';

const ICONS: Record<PlaceResult['kind'], IconName> = {
  county: 'map-outline',
  town: 'city-variant-outline',
  sector: 'city-variant-outline',
  commune: 'home-group',
  village: 'home-outline',
};

/** A locality that is not bundled comes as its town or commune, yet reads like a village. */
function describe(t: TFunction, result: PlaceResult): string | undefined {
  if (result.kind === 'county') return undefined;
  const { kind, city, countyCode, locality } = result;
  const county = countyName(countyCode);
  const inCity = city === county ? 'sector' : 'village';
  return t(`places.kind.${locality ? inCity : kind}`, { city, county });
}

interface Props {
  result: PlaceResult;
  label: string;
  onPress: (result: PlaceResult) => void;
}

export const PlaceRow = memo(function PlaceRow({ result, label, onPress }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  const detail = describe(t, result);
  return (
    <Tappable onPress={() => onPress(result)} style={styles.row}>
      <Icon name={ICONS[result.kind]} size={22} />
      <Column fill>
        <Text variant="medium">{label}</Text>
        {detail && (
          <Text variant="meta" color="secondary">
            {detail}
          </Text>
        )}
      </Column>
    </Tappable>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));
