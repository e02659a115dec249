import { CATEGORIES } from '@racord/domain/categories';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import type { CategoryChoice } from '@/components/installers/category-chips';
import { CategoryTile } from '@/components/installers/category-tile';
import { Card } from '@/components/ui/card';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { makeStyles } from '@/hooks/use-theme';
import { useWords } from '@/hooks/use-words';
import { radii, space } from '@/lib/theme';

/** One tap shows one category, and a second tap on it shows them all again. */
export function CategoryStrip({ chosen, onChange }: CategoryChoice): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  return (
    <Card style={styles.card}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {CATEGORIES.map((category) => {
          const selected = chosen.includes(category);
          return (
            <Tappable
              key={category}
              role="checkbox"
              aria-checked={selected}
              onPress={() =>
                onChange(selected ? chosen.filter((other) => other !== category) : [category])
              }
              style={[styles.tile, selected && styles.selected]}
            >
              <CategoryTile category={category} size={48} />
              <Text variant="meta" color={selected ? 'brandStrong' : 'secondary'}>
                {t(`search.tile.${category}`)}
              </Text>
            </Tappable>
          );
        })}
      </ScrollView>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { padding: 0, overflow: 'hidden' },
  row: { padding: space.sm },
  tile: {
    minWidth: 78,
    alignItems: 'center',
    gap: space.xs,
    padding: space.sm,
    borderRadius: radii.md,
  },
  selected: { backgroundColor: colors.brandMuted },
}));
