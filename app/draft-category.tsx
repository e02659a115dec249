import { CATEGORIES } from '@racord/domain/categories';
import type { ReactNode } from 'react';

import { DraftFrame } from '@/components/draft/draft-frame';
import { CategoryTile } from '@/components/installers/category-tile';
import { ChoiceCard } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { useDraftStep } from '@/hooks/use-draft-step';
import { useWords } from '@/hooks/use-words';

export default function DraftCategoryScreen(): ReactNode {
  const { t } = useWords();
  const { draft, change, next } = useDraftStep();
  return (
    <DraftFrame title={t('draft.category.title')} hint={t('draft.category.hint')}>
      <Column role="radiogroup" gap="md">
        {CATEGORIES.map((category) => (
          <ChoiceCard
            key={category}
            tile={<CategoryTile category={category} />}
            title={t(`category.${category}`)}
            detail={t(`draft.category.examples.${category}`)}
            selected={category === draft.category}
            onPress={() => {
              change({ category });
              next();
            }}
          />
        ))}
      </Column>
    </DraftFrame>
  );
}
