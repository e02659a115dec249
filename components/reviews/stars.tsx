import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Tappable } from '@/components/ui/tappable';
import { useWords } from '@/hooks/use-words';

const SCALE = [1, 2, 3, 4, 5];

function Star({ lit, size }: { lit: boolean; size: number }): ReactNode {
  return <Icon name={lit ? 'star' : 'star-outline'} size={size} color={lit ? 'star' : 'icon'} />;
}

export function Stars({ value }: { value: number }): ReactNode {
  const { t } = useWords();
  return (
    <Row accessible role="img" aria-label={t('review.stars', { count: value })} gap="xs">
      {SCALE.map((star) => (
        <Star key={star} lit={star <= value} size={18} />
      ))}
    </Row>
  );
}

export function StarsInput({
  value = 0,
  onChange,
}: {
  value?: number;
  onChange: (stars: number) => void;
}): ReactNode {
  const { t } = useWords();
  return (
    <Row role="radiogroup">
      {SCALE.map((star) => (
        <Tappable
          key={star}
          role="radio"
          aria-checked={star === value}
          aria-label={t('review.stars', { count: star })}
          onPress={() => onChange(star)}
        >
          <Star lit={star <= value} size={40} />
        </Tappable>
      ))}
    </Row>
  );
}
