import type { ReachQuery } from '@racord/domain/schemas/requests';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import { useNow } from '@/hooks/use-now';
import { useWords } from '@/hooks/use-words';
import { useReach } from '@/lib/api/posting';
import { useDraft } from '@/lib/draft/state';
import { windowOf } from '@/lib/draft/steps';

function Reach({ request }: { request: ReachQuery }): ReactNode {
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

/** Whom posting would alert, from the matching query itself. */
export function ReachPreview({ draftId }: { draftId: string }): ReactNode {
  const now = useNow();
  const { category, pin, repostOf, ...timing } = useDraft(
    draftId,
    ({ category, pin, repostOf, preset, window }) => ({ category, pin, repostOf, preset, window }),
  );
  const window = windowOf(timing, now);
  if (!category || !pin || !window) return null;
  return <Reach request={{ category, lat: pin.lat, lng: pin.lng, ...window, repostOf }} />;
}
