import type { InstallerCard } from '@racord/domain/schemas/installers';
import type { ReactNode } from 'react';

import { Badge, Fact } from '@/components/ui/labels';
import { useNow } from '@/hooks/use-now';
import { useWords } from '@/hooks/use-words';

interface Props {
  installer: InstallerCard;
}

export function Rating({ installer: { ratingAvg, ratingCount } }: Props): ReactNode {
  const { t, format } = useWords();
  if (ratingAvg === null) return <Fact icon="star-outline">{t('installer.unrated')}</Fact>;
  return (
    <Fact icon="star" iconColor="star">
      {format.decimal(ratingAvg)} · {t('installer.reviews', { count: ratingCount })}
    </Fact>
  );
}

function UnavailableBadge({ until }: { until: string }): ReactNode {
  const { t, format } = useWords();
  return (
    <Badge
      tone="warning"
      label={t('installer.unavailableUntil', { day: format.day(until, useNow()) })}
    />
  );
}

export function AvailabilityBadges({
  installer: { inactiveUntil, availableNow, coversOrigin },
}: Props): ReactNode {
  const { t } = useWords();
  return (
    <>
      {inactiveUntil && <UnavailableBadge until={inactiveUntil} />}
      {availableNow && <Badge tone="good" label={t('installer.availableNow')} />}
      {coversOrigin === true && <Badge tone="brand" label={t('installer.covers')} />}
      {coversOrigin === false && <Badge tone="neutral" label={t('installer.doesNotCover')} />}
    </>
  );
}
