import { periodOfDays, periodProblem } from '@racord/domain/inactive-period';
import { inBucharest, toInstant } from '@racord/domain/time';
import { skipToken } from '@tanstack/react-query';
import type { DateTime } from 'luxon';
import { type ReactNode, useState } from 'react';

import { Chip, Chips } from '@/components/ui/chip';
import { DayPicker } from '@/components/ui/date-pickers';
import { Field, Select } from '@/components/ui/field';
import { FormScreen } from '@/components/ui/form-screen';
import { Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { useNow } from '@/hooks/use-now';
import { useSubmit } from '@/hooks/use-submit';
import { useWords } from '@/hooks/use-words';
import { useProfile } from '@/lib/api/account';
import { useSetInactivePeriod } from '@/lib/api/availability';
import type { ScreenProps } from '@/lib/routes';

/** How far the last day is from the first. */
const QUICK_CHOICES = [
  ['tomorrow', { days: 1 }],
  ['week', { days: 6 }],
  ['fortnight', { days: 13 }],
  ['month', { months: 1, days: -1 }],
] as const;

const dayOf = (instant: string | null | undefined): DateTime | undefined =>
  instant ? inBucharest(instant) : undefined;

export default function InactivePeriodScreen({
  navigation,
}: ScreenProps<'InactivePeriod'>): ReactNode {
  const { t, format } = useWords();
  const now = useNow();
  const profile = useProfile().data;
  const save = useSetInactivePeriod();
  const [days, setDays] = useState({
    first: dayOf(profile?.inactiveFrom),
    last: dayOf(profile?.inactiveUntil),
  });
  const [picking, setPicking] = useState<'first' | 'last'>();
  const [tried, setTried] = useState(false);

  const today = inBucharest(now);
  const plannedStart = days.first && days.first > today.endOf('day') ? days.first : undefined;
  const start = plannedStart ?? today;
  const period = days.last && periodOfDays(plannedStart, days.last);
  const missing = tried ? 'required' : undefined;
  const problem = period ? periodProblem(period, now) : missing;
  const written = (day: DateTime | undefined): string | undefined =>
    day && format.day(toInstant(day), now);

  const submit = useSubmit(
    save,
    () => {
      setTried(true);
      return period && !problem ? period : skipToken;
    },
    { onSuccess: () => navigation.goBack() },
  );

  return (
    <FormScreen
      title={t('inactive.title')}
      hint={t('inactive.hint')}
      submit={{ label: t('common.save'), busy: save.isPending, onPress: submit }}
    >
      <Field label={t('inactive.first')}>
        <Row>
          <Select
            icon="calendar-start-outline"
            label={t('inactive.first')}
            value={written(plannedStart) ?? t('inactive.fromNow')}
            onPress={() => setPicking('first')}
          />
        </Row>
      </Field>
      <Field label={t('inactive.last')} problem={problem}>
        <Row>
          <Select
            icon="calendar-end-outline"
            label={t('inactive.last')}
            value={written(days.last)}
            placeholder={t('inactive.chooseDay')}
            invalid={problem !== undefined}
            onPress={() => setPicking('last')}
          />
        </Row>
      </Field>
      <Chips>
        {QUICK_CHOICES.filter(([name]) => !(plannedStart && name === 'tomorrow')).map(
          ([name, length]) => (
            <Chip
              key={name}
              role="radio"
              label={t(`inactive.quick.${name}`)}
              selected={days.last?.hasSame(start.plus(length), 'day') ?? false}
              onPress={() => setDays({ ...days, last: start.plus(length) })}
            />
          ),
        )}
      </Chips>
      {days.last && !problem && (
        <Notice
          tone="brand"
          icon="calendar-check-outline"
          text={t('inactive.backOn', { day: written(days.last.plus({ days: 1 })) })}
        />
      )}
      {picking && (
        <DayPicker
          label={t(`inactive.${picking}`)}
          value={days[picking] ?? start}
          earliest={today}
          onPick={(day) => setDays({ ...days, [picking]: day })}
          onClose={() => setPicking(undefined)}
        />
      )}
    </FormScreen>
  );
}
