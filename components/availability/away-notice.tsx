import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import { useNow } from '@/hooks/use-now';
import { useWords } from '@/hooks/use-words';
import { useProfile, useSetInactivePeriod } from '@/lib/api/account';

/** The installer's time away, with the way to end it. A planned one shows only if asked for. */
export function AwayNotice({ withPlanned }: { withPlanned?: boolean }): ReactNode {
  const { t, format } = useWords();
  const now = useNow();
  const setPeriod = useSetInactivePeriod();
  const { isActive, inactiveFrom, inactiveUntil } = useProfile().data ?? {};
  if (!inactiveUntil || (isActive && !withPlanned)) return null;

  const state = isActive ? 'planned' : 'current';
  const days = {
    first: format.day(inactiveFrom ?? inactiveUntil, now),
    last: format.day(inactiveUntil, now),
  };
  return (
    <Notice
      tone={isActive ? 'info' : 'warning'}
      icon="beach"
      title={t(`away.${state}.title`, days)}
      text={t(`away.${state}.text`)}
      action={{
        label: t(`away.${state}.end`),
        onPress: () => setPeriod.mutate({ inactiveFrom: null, inactiveUntil: null }),
      }}
    />
  );
}
