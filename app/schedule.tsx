import { WEEK } from '@racord/domain/schedule';
import { skipToken } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { DayEditor } from '@/components/availability/day-editor';
import { FormScreen } from '@/components/ui/form-screen';
import { LeaveGuard } from '@/components/ui/leave-guard';
import { useSubmit } from '@/hooks/use-submit';
import { useWords } from '@/hooks/use-words';
import { useSaveSchedule } from '@/lib/api/availability';
import type { ScreenProps } from '@/lib/routes';
import { showToast } from '@/lib/toasts';
import { onAllWeekdays, readWeek, type TypedWeek, typedWeek } from '@/lib/typed-schedule';

export default function ScheduleScreen({ route }: ScreenProps<'Schedule'>): ReactNode {
  const { t } = useWords();
  const save = useSaveSchedule();
  const [edited, setEdited] = useState<TypedWeek>();
  const [tried, setTried] = useState(false);
  const week = edited ?? typedWeek(route.params.slots);
  const firstWorkingDay = WEEK.find((day) => week[day].length > 0);

  const submit = useSubmit(save, () => {
    setTried(true);
    const slots = readWeek(week);
    if (!slots) showToast(t('schedule.checkHours'));
    return slots ?? skipToken;
  });

  return (
    <FormScreen
      title={t('schedule.title')}
      hint={t('schedule.typingHint')}
      submit={{ label: t('common.save'), busy: save.isPending, onPress: submit }}
    >
      <LeaveGuard when={edited !== undefined} done={save.isSuccess} />
      {WEEK.map((day) => (
        <DayEditor
          key={day}
          weekday={day}
          ranges={week[day]}
          showProblem={tried}
          onChange={(ranges) => setEdited({ ...week, [day]: ranges })}
          onCopy={
            day === firstWorkingDay ? () => setEdited(onAllWeekdays(week, week[day])) : undefined
          }
        />
      ))}
    </FormScreen>
  );
}
