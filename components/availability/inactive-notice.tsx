import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import { useNow } from '@/hooks/use-now';
import { useSubmit } from '@/hooks/use-submit';
import { useWords } from '@/hooks/use-words';
import { useProfile } from '@/lib/api/account';
import { useSetInactivePeriod } from '@/lib/api/availability';

/** The installer's inactive period, with the way to end it. A planned one shows only if asked for. */
export function InactiveNotice({ withPlanned }: { withPlanned?: boolean }): ReactNode {
  const { t, format } = useWords();
  const now = useNow();
  const endPeriod = useSubmit(useSetInactivePeriod(), () => ({
    inactiveFrom: null,
    inactiveUntil: null,
  }));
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
      title={t(`inactive.${state}.title`, days)}
      text={t(`inactive.${state}.text`)}
      action={{
        label: t(`inactive.${state}.end`),
        onPress: endPeriod,
      }}
    />
  );
}
