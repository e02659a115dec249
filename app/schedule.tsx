import { WEEK } from '@racord/domain/schedule';
import { hashKey, skipToken } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';

import { DayEditor } from '@/components/availability/day-editor';
import { FormScreen } from '@/components/ui/form-screen';
import { LeaveGuard } from '@/components/ui/leave-guard';
import { useSubmit } from '@/hooks/use-submit';
import { useUnsent } from '@/hooks/use-unsent';
import { useWords } from '@/hooks/use-words';
import { useSaveSchedule } from '@/lib/api/availability';
import type { ScreenProps } from '@/lib/routes';
import { onAllWeekdays, readWeek, typedWeek } from '@/lib/typed-schedule';

const savedWeek = z.record(
  z.literal(WEEK),
  z.array(z.object({ start: z.string(), end: z.string() })),
);

export default function ScheduleScreen({ route }: ScreenProps<'Schedule'>): ReactNode {
  const { t } = useWords();
  const {
    values: week,
    setValues,
    hasInput,
    forget,
  } = useUnsent('schedule', savedWeek, typedWeek(route.params.slots));
  const save = useSaveSchedule(forget);
  const [tried, setTried] = useState(false);
  const { slots, problems } = readWeek(week);
  // What was typed while the call was under way keeps the screen open.
  const isSaved =
    save.isSuccess && problems.size === 0 && hashKey(save.variables) === hashKey(slots);
  const firstWorkingDay = WEEK.find((day) => week[day].length > 0);

  const submit = useSubmit(save, () => {
    setTried(true);
    return problems.size === 0 ? slots : skipToken;
  });

  return (
    <FormScreen
      title={t('schedule.title')}
      hint={t('schedule.typingHint')}
      submit={{ label: t('common.save'), busy: save.isPending, onPress: submit }}
    >
      <LeaveGuard when={hasInput} done={isSaved} onLeave={forget} />
      {WEEK.map((day) => (
        <DayEditor
          key={day}
          weekday={day}
          ranges={week[day]}
          problem={tried ? problems.get(day) : undefined}
          onChange={(ranges) => setValues({ ...week, [day]: ranges })}
          onCopy={
            day === firstWorkingDay ? () => setValues(onAllWeekdays(week, week[day])) : undefined
          }
        />
      ))}
    </FormScreen>
  );
}
