import type { ReachQuery } from '@racord/domain/schemas/requests';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import { useWords } from '@/hooks/use-words';
import { useReach } from '@/lib/api/requests';

/** Whom posting would alert, from the matching query itself. */
export function ReachPreview({ request }: { request: ReachQuery }): ReactNode {
  const { t, format } = useWords();
  const { data, isFetching } = useReach(request);
  if (!data)
    return (
      <Notice
        tone="neutral"
        icon="bell-outline"
        text={t(isFetching ? 'reach.counting' : 'reach.unknown')}
      />
    );
  if (data.nearestKm === null)
    return (
      <Notice
        tone="warning"
        icon="bell-off-outline"
        title={t('reach.nobody')}
        text={t('reach.postAnyway')}
      />
    );
  return (
    <Notice
      tone="brand"
      icon="bell-ring-outline"
      text={t('reach.willAlert', { count: data.count, distance: format.distance(data.nearestKm) })}
    />
  );
}
