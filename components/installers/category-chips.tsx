import { CATEGORIES, type Category } from '@racord/domain/categories';
import type { ReactNode } from 'react';

import { Chip, Chips } from '@/components/ui/chip';
import { useWords } from '@/hooks/use-words';
import { toggled } from '@/lib/lists';

export interface CategoryChoice {
  chosen: Category[];
  onChange: (chosen: Category[]) => void;
}

export function CategoryChips({ chosen, onChange }: CategoryChoice): ReactNode {
  const { t } = useWords();
  return (
    <Chips>
      {CATEGORIES.map((category) => (
        <Chip
          key={category}
          label={t(`category.${category}`)}
          selected={chosen.includes(category)}
          onPress={() => onChange(toggled(chosen, category))}
        />
      ))}
    </Chips>
  );
}
