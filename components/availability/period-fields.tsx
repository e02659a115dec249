import type { FieldCode } from '@racord/domain/errors';
import { type InactivePeriod, periodOfDays } from '@racord/domain/inactive-periods';
import { inBucharest } from '@racord/domain/time';
import type { DateTime } from 'luxon';
import { type ReactNode, useState } from 'react';

import { Chip, Chips } from '@/components/ui/chip';
import { DayPicker } from '@/components/ui/date-pickers';
import { Field, Select } from '@/components/ui/field';
import { Row } from '@/components/ui/layout';
import { useNow } from '@/hooks/use-now';
import { useWords } from '@/hooks/use-words';

/** How far the last day is from the first. */
const LENGTHS = {
  today: { days: 0 },
  tomorrow: { days: 1 },
  oneDay: { days: 0 },
  week: { days: 6 },
  fortnight: { days: 13 },
  month: { months: 1, days: -1 },
};
const FROM_NOW = ['today', 'tomorrow', 'week', 'fortnight', 'month'] as const;
const PLANNED = ['oneDay', 'week', 'fortnight', 'month'] as const;

interface Props extends Partial<InactivePeriod> {
  problem: FieldCode | undefined;
  onChange: (days: Partial<InactivePeriod>) => void;
}

export function PeriodFields({ from, until, problem, onChange }: Props): ReactNode {
  const { t, format } = useWords();
  const now = useNow();
  const [picking, setPicking] = useState<'first' | 'last'>();

  const today = inBucharest(now);
  const plannedFrom = from && inBucharest(from) > today ? from : undefined;
  const first = inBucharest(plannedFrom ?? now);
  const last = until === undefined ? undefined : inBucharest(until);
  const pick = {
    first: (day: DateTime) =>
      onChange({ from: day.hasSame(today, 'day') ? null : periodOfDays(day, day).from }),
    last: (day: DateTime) => onChange({ until: periodOfDays(day, day).until }),
  };

  return (
    <>
      <Field label={t('inactive.first')}>
        <Row>
          <Select
            icon="calendar-start-outline"
            label={t('inactive.first')}
            value={plannedFrom ? format.day(plannedFrom, now) : t('inactive.fromNow')}
            onPress={() => setPicking('first')}
          />
        </Row>
      </Field>
      <Field label={t('inactive.last')} problem={problem}>
        <Row>
          <Select
            icon="calendar-end-outline"
            label={t('inactive.last')}
            value={until && format.day(until, now)}
            placeholder={t('inactive.chooseDay')}
            invalid={problem !== undefined}
            onPress={() => setPicking('last')}
          />
        </Row>
      </Field>
      <Chips>
        {(plannedFrom ? PLANNED : FROM_NOW).map((length) => (
          <Chip
            key={length}
            role="radio"
            label={t(`inactive.quick.${length}`)}
            selected={last?.hasSame(first.plus(LENGTHS[length]), 'day') ?? false}
            onPress={() => pick.last(first.plus(LENGTHS[length]))}
          />
        ))}
      </Chips>
      {picking && (
        <DayPicker
          label={t(`inactive.${picking}`)}
          value={picking === 'last' && last && last > first ? last : first}
          earliest={picking === 'last' ? first : today}
          onPick={pick[picking]}
          onClose={() => setPicking(undefined)}
        />
      )}
    </>
  );
}
