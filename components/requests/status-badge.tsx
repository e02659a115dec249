import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/labels';
import { useWords } from '@/hooks/use-words';
import type { BadgeName } from '@/lib/requests/state';
import type { Tone } from '@/lib/theme/colors';

const TONES: Record<BadgeName, Tone> = {
  new: 'brand',
  open: 'good',
  assigned: 'info',
  awaitsOutcome: 'warning',
  backedOut: 'danger',
  taken: 'neutral',
  awaitsReview: 'warning',
  completed: 'good',
  cancelled: 'danger',
  expired: 'neutral',
  pending: 'warning',
  accepted: 'good',
  rejected: 'neutral',
  withdrawn: 'neutral',
  unknown: 'neutral',
};

export function StatusBadge({ badge }: { badge: BadgeName }): ReactNode {
  const { t } = useWords();
  return <Badge tone={TONES[badge]} label={t(`status.${badge}`)} />;
}

export function UrgentBadge(): ReactNode {
  const { t } = useWords();
  return <Badge tone="danger" icon="lightning-bolt" label={t('urgent')} />;
}
