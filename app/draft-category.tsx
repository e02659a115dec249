import { CATEGORIES } from '@racord/domain/categories';
import type { ReactNode } from 'react';

import { DraftFrame } from '@/components/draft/draft-frame';
import { CategoryTile } from '@/components/installers/category-tile';
import { ChoiceCard } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { useDraftStep } from '@/hooks/use-draft-step';
import { useWords } from '@/hooks/use-words';
import { useDraft } from '@/lib/draft/state';

export default function DraftCategoryScreen(): ReactNode {
  const { t } = useWords();
  const { draftId, change, next } = useDraftStep();
  const chosen = useDraft(draftId, ({ category }) => category);
  return (
    <DraftFrame title={t('draft.category.title')} hint={t('draft.category.hint')}>
      <Column role="radiogroup" gap="md">
        {CATEGORIES.map((category) => (
          <ChoiceCard
            key={category}
            tile={<CategoryTile category={category} />}
            title={t(`category.${category}`)}
            detail={t(`draft.category.examples.${category}`)}
            selected={category === chosen}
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
