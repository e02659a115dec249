import type { Application } from '@racord/domain/schemas/applications';
import type { RequestStatus } from '@racord/domain/standing';
import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/labels';
import { useWords } from '@/hooks/use-words';
import type { Tone } from '@/lib/theme/colors';

const TONES: Record<RequestStatus | Application['status'], Tone> = {
  open: 'good',
  assigned: 'info',
  completed: 'good',
  cancelled: 'danger',
  expired: 'neutral',
  pending: 'warning',
  accepted: 'good',
  rejected: 'danger',
  withdrawn: 'neutral',
};

export function StatusBadge({ status }: { status: keyof typeof TONES }): ReactNode {
  const { t } = useWords();
  return <Badge tone={TONES[status]} label={t(`status.${status}`)} />;
}
