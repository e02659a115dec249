import { CATEGORIES } from '@racord/domain/categories';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { CategoryChoice } from '@/components/installers/category-chips';
import { CategoryTile } from '@/components/installers/category-tile';
import type { Action } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { makeStyles } from '@/hooks/use-theme';
import { useWords } from '@/hooks/use-words';
import { radii, space } from '@/lib/theme';
import { tones } from '@/lib/theme/colors';

const TILE_SIZE = 40;

interface CellProps extends Action {
  selected: boolean;
  children: ReactNode;
}

function Cell({ label, selected, onPress, children }: CellProps): ReactNode {
  const styles = useStyles();
  return (
    <Tappable
      role="checkbox"
      aria-checked={selected}
      onPress={onPress}
      style={[styles.cell, selected && styles.selected]}
    >
      {children}
      <Text
        variant="badge"
        maxFontSizeMultiplier={1.5}
        color={selected ? 'brandStrong' : 'secondary'}
      >
        {label}
      </Text>
    </Tappable>
  );
}

/** One tap shows one category, and a second tap on it shows them all again. */
export function CategoryGrid({ chosen, onChange }: CategoryChoice): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  return (
    <Card style={styles.card}>
      <View style={styles.grid}>
        {CATEGORIES.map((category) => {
          const selected = chosen.includes(category);
          return (
            <Cell
              key={category}
              label={t(`search.tile.${category}`)}
              selected={selected}
              onPress={() =>
                onChange(selected ? chosen.filter((other) => other !== category) : [category])
              }
            >
              <CategoryTile category={category} size={TILE_SIZE} />
            </Cell>
          );
        })}
        <Cell
          label={t('search.tile.all')}
          selected={chosen.length === 0}
          onPress={() => onChange([])}
        >
          <IconTile name="view-grid-outline" size={TILE_SIZE} look={tones.brand} />
        </Cell>
      </View>
      <Text variant="badge" color="secondary" style={styles.hint}>
        {t('search.waterOrSanitary')}
      </Text>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { gap: 0, padding: space.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    minWidth: '25%',
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingTop: space.sm,
    paddingBottom: space.xs,
    borderRadius: radii.md,
  },
  selected: { backgroundColor: colors.brandMuted },
  hint: { paddingHorizontal: space.md, paddingVertical: space.sm },
}));
