import type { ReactNode } from 'react';

import { Chip, Chips } from '@/components/ui/chip';
import { useWords } from '@/hooks/use-words';
import { useDraft } from '@/lib/draft/state';

interface Props {
  draftId: string;
  onPick: (title: string) => void;
}

/** Ready-made titles for the draft's category. They give way to one that the person types. */
export function CommonJobs({ draftId, onPick }: Props): ReactNode {
  const { t } = useWords();
  const category = useDraft(draftId, (draft) => draft.category);
  const jobs = category
    ? Object.values<string>(t(`commonJobs.${category}`, { returnObjects: true }))
    : [];
  const chosen = useDraft(draftId, ({ title }) => ['', ...jobs].find((job) => job === title));
  return (
    chosen !== undefined && (
      <Chips>
        {jobs.map((job) => (
          <Chip
            key={job}
            role="radio"
            label={job}
            selected={job === chosen}
            onPress={() => onPick(job)}
          />
        ))}
      </Chips>
    )
  );
}
