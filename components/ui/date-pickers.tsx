/**
 * The library's calendar and clock, in Bucharest time instead of the phone's. Its own modals are not
 * used: they stay on top of a screen that an alert opens, and are wider than a small phone.
 */
import { ZONE } from '@racord/domain/time';
import { DateTime } from 'luxon';
import { type ReactNode, useState } from 'react';
import { Calendar, enGB, registerTranslation, ro, TimePicker } from 'react-native-paper-dates';

import { makeStyles } from '@/hooks/use-theme';
import { useWords } from '@/hooks/use-words';
import { space } from '@/lib/theme';

import { Button } from './button';
import { Column } from './layout';
import { FullOverlay } from './overlay';

registerTranslation('ro', ro);
registerTranslation('en', enGB);

const sameDateOnPhone = ({ year, month, day }: DateTime): Date => new Date(year, month - 1, day);

const sameDateInBucharest = (date: Date): DateTime =>
  DateTime.fromObject(
    { year: date.getFullYear(), month: date.getMonth() + 1, day: date.getDate() },
    { zone: ZONE },
  );

interface PickerProps {
  label: string;
  value: DateTime;
  onPick: (value: DateTime) => void;
  onClose: () => void;
}

function PickerFrame({
  label,
  value,
  onPick,
  onClose,
  children,
}: PickerProps & { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  function save(): void {
    onClose();
    onPick(value);
  }
  return (
    <FullOverlay
      title={label}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <Column fill gap="sm" style={styles.ground}>
        {children}
      </Column>
    </FullOverlay>
  );
}

/** Changes the day of `value` and keeps its hour. */
export function DayPicker({
  value,
  earliest,
  ...frame
}: PickerProps & { earliest: DateTime }): ReactNode {
  const { language } = useWords();
  const [date, setDate] = useState(() => sameDateOnPhone(value));
  const [validRange] = useState(() => ({ startDate: sameDateOnPhone(earliest) }));
  const { hour, minute } = value;
  return (
    <PickerFrame {...frame} value={sameDateInBucharest(date).set({ hour, minute })}>
      <Column fill testID="calendar">
        <Calendar
          mode="single"
          locale={language}
          date={date}
          validRange={validRange}
          startWeekOnMonday
          startYear={earliest.year}
          endYear={earliest.year + 2}
          onChange={(picked) => setDate(picked.date ?? date)}
        />
      </Column>
    </PickerFrame>
  );
}

export function HourPicker({ value, ...frame }: PickerProps): ReactNode {
  const { t, language } = useWords();
  const [time, setTime] = useState({ hours: value.hour, minutes: value.minute });
  const [focused, setFocused] = useState<'hours' | 'minutes'>('hours');
  // A screen reader cannot turn the clock's hand.
  const [typing, setTyping] = useState(false);
  return (
    <PickerFrame {...frame} value={value.set({ hour: time.hours % 24, minute: time.minutes })}>
      <TimePicker
        {...time}
        use24HourClock
        locale={language}
        inputType={typing ? 'keyboard' : 'picker'}
        focused={focused}
        onFocusInput={setFocused}
        onChange={({ hours, minutes, focused: next }) => {
          setTime({ hours, minutes });
          if (next) setFocused(next);
        }}
      />
      {!typing && (
        <Button
          kind="link"
          icon="keyboard-outline"
          label={t('draft.window.typeHour')}
          onPress={() => setTyping(true)}
        />
      )}
    </PickerFrame>
  );
}

// The calendar paints its own header in this colour.
const useStyles = makeStyles(({ colors }) => ({
  ground: { paddingTop: space.sm, backgroundColor: colors.surface },
}));
