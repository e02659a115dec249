import {
  endOf,
  fallsIn,
  type InactivePeriod,
  mergePeriods,
  periodsProblem,
  withoutPeriod,
} from '@racord/domain/inactive-periods';
import { hashKey, skipToken } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';

import { Commitments } from '@/components/availability/commitments';
import { PeriodFields } from '@/components/availability/period-fields';
import { FormScreen } from '@/components/ui/form-screen';
import { LeaveGuard } from '@/components/ui/leave-guard';
import { Notice } from '@/components/ui/notice';
import { useInactivePeriods } from '@/hooks/use-inactive-periods';
import { useNow } from '@/hooks/use-now';
import { useSubmit } from '@/hooks/use-submit';
import { useUnsent } from '@/hooks/use-unsent';
import { useWords } from '@/hooks/use-words';
import { useChangePeriods, useCommitments } from '@/lib/api/availability';
import type { ScreenProps } from '@/lib/routes';

const savedPeriod = z.object({
  from: z.iso.datetime().nullable(),
  until: z.iso.datetime().optional(),
});

export default function InactivePeriodScreen({ route }: ScreenProps<'InactivePeriod'>): ReactNode {
  const { t, format } = useWords();
  const now = useNow();
  const { period: original } = route.params;
  const { values, setValues, hasInput, forget } = useUnsent(
    `period/${original?.until ?? 'new'}`,
    savedPeriod,
    original ?? { from: null },
  );
  const others = withoutPeriod(useInactivePeriods(), original);
  const commitments = useCommitments();
  const save = useChangePeriods(
    (kept, added: InactivePeriod) => [...withoutPeriod(kept, original), added],
    forget,
  );
  const [tried, setTried] = useState(false);

  const period =
    values.until === undefined ? undefined : { from: values.from, until: values.until };
  const missing = tried ? 'required' : undefined;
  const problem = period ? periodsProblem([...others, period], now) : missing;
  const valid = problem ? undefined : period;
  // Joined to a later period, it ends when that one does.
  const kept = valid && mergePeriods([...others, valid]).find((one) => endOf(one) >= endOf(valid));
  const affected =
    commitments.data?.filter(({ request }) => valid && fallsIn(request, valid, now)) ?? [];
  const isSaved = save.isSuccess && hashKey([save.variables]) === hashKey([period]);

  const submit = useSubmit(save, () => {
    setTried(true);
    return valid ?? skipToken;
  });

  return (
    <FormScreen
      title={t('inactive.title')}
      hint={t('inactive.hint')}
      submit={{
        label: t(affected.length > 0 ? 'inactive.saveAnyway' : 'common.save'),
        busy: save.isPending || commitments.isLoading,
        onPress: submit,
      }}
    >
      <LeaveGuard when={hasInput} done={isSaved} onLeave={forget} />
      <PeriodFields
        {...values}
        problem={problem}
        onChange={(days) => setValues({ ...values, ...days })}
      />
      {kept && (
        <Notice
          tone="brand"
          icon="calendar-check-outline"
          text={t(kept.until === values.until ? 'inactive.backOn' : 'inactive.joinsNext', {
            day: format.day(new Date(endOf(kept)).toISOString(), now),
          })}
        />
      )}
      {commitments.isLoadingError && (
        <Notice
          tone="warning"
          icon="alert-outline"
          text={t('inactive.commitmentsUnknown')}
          action={{ label: t('common.retry'), onPress: () => void commitments.refetch() }}
        />
      )}
      {affected.length > 0 && <Commitments applications={affected} />}
    </FormScreen>
  );
}
