import { inBucharest, isMidnight, toInstant } from '@racord/domain/time';
import type { DateTime } from 'luxon';
import { type ReactNode, useState } from 'react';

import { DayPicker, HourPicker } from '@/components/ui/date-pickers';
import { Field, Select } from '@/components/ui/field';
import { Row } from '@/components/ui/layout';
import { useWords } from '@/hooks/use-words';

interface Props {
  edge: 'start' | 'end';
  value: string;
  now: Date;
  problem?: string;
  onChange: (instant: string) => void;
}

/** The day and hour at which a window starts or ends, in Bucharest time. */
export function MomentField({ edge, value, now, problem, onChange }: Props): ReactNode {
  const { t, format } = useWords();
  const [open, setOpen] = useState<'day' | 'hour'>();
  const label = t(`draft.window.${edge}`);
  const shown = format[edge](value, now);
  const invalid = problem !== undefined;
  // The pickers know no 24:00, so for an end their 00:00 stands for the close of the day shown.
  const acrossMidnight = (time: DateTime, days: number): DateTime =>
    edge === 'end' && isMidnight(time) ? time.plus({ days }) : time;
  const picker = {
    label,
    value: acrossMidnight(inBucharest(value), -1),
    onPick: (picked: DateTime) => onChange(toInstant(acrossMidnight(picked, 1))),
    onClose: () => setOpen(undefined),
  };
  return (
    <Field label={label} problem={problem}>
      <Row wrap>
        <Select
          icon="calendar-blank-outline"
          label={t('draft.window.dayOf', { label })}
          value={shown.day}
          invalid={invalid}
          onPress={() => setOpen('day')}
        />
        <Select
          icon="clock-outline"
          label={t('draft.window.hourOf', { label })}
          value={shown.hour}
          invalid={invalid}
          onPress={() => setOpen('hour')}
        />
      </Row>
      {open === 'day' && <DayPicker {...picker} earliest={inBucharest(now)} />}
      {open === 'hour' && <HourPicker {...picker} />}
    </Field>
  );
}
