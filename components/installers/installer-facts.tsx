import type { InstallerCard } from '@racord/domain/schemas/installers';
import type { ReactNode } from 'react';

import { Badge, Fact } from '@/components/ui/labels';
import { useNow } from '@/hooks/use-now';
import { useWords } from '@/hooks/use-words';
import { isAvailableAt, isInactiveAt } from '@/lib/search/availability';

interface Props {
  installer: InstallerCard;
}

export function Rating({ installer: { ratingAvg, ratingCount } }: Props): ReactNode {
  const { t, format } = useWords();
  if (ratingAvg === null) return <Fact icon="star-outline">{t('installer.unrated')}</Fact>;
  return (
    <Fact icon="star" iconColor="star">
      {`${format.decimal(ratingAvg)} · ${t('installer.reviews', { count: ratingCount })}`}
    </Fact>
  );
}

export function AvailabilityBadges({ installer }: Props): ReactNode {
  const { t, format } = useWords();
  const now = useNow();
  const { isPublished, inactiveUntil, coversOrigin } = installer;
  if (!isPublished) return <Badge tone="warning" label={t('installer.unpublished')} />;
  return (
    <>
      {inactiveUntil && isInactiveAt(installer, now) && (
        <Badge
          tone="warning"
          label={t('installer.unavailableUntil', { day: format.day(inactiveUntil, now) })}
        />
      )}
      {isAvailableAt(installer, now) && <Badge tone="good" label={t('installer.availableNow')} />}
      {coversOrigin === true && <Badge tone="brand" label={t('installer.covers')} />}
      {coversOrigin === false && <Badge tone="neutral" label={t('installer.doesNotCover')} />}
    </>
  );
}
