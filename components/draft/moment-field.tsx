import { inBucharest, toInstant } from '@racord/domain/time';
import type { DateTime } from 'luxon';
import { type ReactNode, useState } from 'react';

import { DayPicker, HourPicker } from '@/components/ui/date-pickers';
import { Field, Select } from '@/components/ui/field';
import { Row } from '@/components/ui/layout';
import { useWords } from '@/hooks/use-words';

interface Props {
  label: string;
  value: string;
  now: Date;
  problem?: string;
  onChange: (instant: string) => void;
}

/** A day and an hour, in Bucharest time. */
export function MomentField({ label, value, now, problem, onChange }: Props): ReactNode {
  const { t, format } = useWords();
  const [open, setOpen] = useState<'day' | 'hour'>();
  const invalid = problem !== undefined;
  const picker = {
    label,
    value: inBucharest(value),
    onPick: (picked: DateTime) => onChange(toInstant(picked)),
    onClose: () => setOpen(undefined),
  };
  return (
    <Field label={label} problem={problem}>
      <Row wrap>
        <Select
          icon="calendar-blank-outline"
          label={t('draft.window.dayOf', { label })}
          value={format.shortDay(value)}
          invalid={invalid}
          onPress={() => setOpen('day')}
        />
        <Select
          icon="clock-outline"
          label={t('draft.window.hourOf', { label })}
          value={format.hour(value)}
          invalid={invalid}
          onPress={() => setOpen('hour')}
        />
      </Row>
      {open === 'day' && <DayPicker {...picker} earliest={inBucharest(now)} />}
      {open === 'hour' && <HourPicker {...picker} />}
    </Field>
  );
}
