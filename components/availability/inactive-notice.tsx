import { hasBegun } from '@racord/domain/inactive-periods';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import { usePresentPeriod } from '@/hooks/use-inactive-periods';
import { useNow } from '@/hooks/use-now';
import { useSubmit } from '@/hooks/use-submit';
import { useWords } from '@/hooks/use-words';
import { useChangePeriods } from '@/lib/api/availability';
import { serverNow } from '@/lib/clock';

/** The installer's present period, with the way to end it. Later ones stay. */
export function InactiveNotice(): ReactNode {
  const { t, format } = useWords();
  const now = useNow();
  const period = usePresentPeriod();
  const ending = useChangePeriods((kept) => kept.filter((one) => !hasBegun(one, serverNow())));
  const reactivate = useSubmit(ending, () => undefined);
  return (
    period && (
      <Notice
        tone="warning"
        icon="beach"
        title={t('inactive.current.title', { last: format.day(period.until, now) })}
        text={t('inactive.current.text')}
        action={{ label: t('inactive.current.end'), onPress: reactivate }}
      />
    )
  );
}
