/**
 * The pickers work in the phone's zone. These take and give Bucharest time. They are native modals,
 * which would stay on top of a screen that an alert opens, so they show only while theirs does.
 */
import { ZONE } from '@racord/domain/time';
import { useIsFocused } from '@react-navigation/native';
import { DateTime } from 'luxon';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  DatePickerModal,
  enGB,
  registerTranslation,
  ro,
  TimePickerModal,
} from 'react-native-paper-dates';

import { useWords } from '@/hooks/use-words';

registerTranslation('ro', ro);
registerTranslation('en', enGB);

/** The library's clock face cannot be narrower. */
const CLOCK_WIDTH = 328;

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

/** Changes the day of `value` and keeps its hour. */
export function DayPicker({
  label,
  value,
  earliest,
  onPick,
  onClose,
}: PickerProps & { earliest: DateTime }): ReactNode {
  const { language } = useWords();
  const isFocused = useIsFocused();
  // Fixed while it is open: a new `date` would undo the day just tapped.
  const [range] = useState(() => ({
    date: sameDateOnPhone(value),
    validRange: { startDate: sameDateOnPhone(earliest) },
  }));
  return (
    <DatePickerModal
      {...range}
      visible={isFocused}
      mode="single"
      locale={language}
      label={label}
      startWeekOnMonday
      allowEditing={false}
      startYear={earliest.year}
      endYear={earliest.year + 2}
      onDismiss={onClose}
      onConfirm={({ date }) => {
        onClose();
        if (date) onPick(sameDateInBucharest(date).set({ hour: value.hour, minute: value.minute }));
      }}
    />
  );
}

export function HourPicker({ label, value, onPick, onClose }: PickerProps): ReactNode {
  const { t, language } = useWords();
  const isFocused = useIsFocused();
  const { width } = useWindowDimensions();
  return (
    <TimePickerModal
      visible={isFocused}
      use24HourClock
      defaultInputType={width < CLOCK_WIDTH ? 'keyboard' : 'picker'}
      locale={language}
      label={label}
      cancelLabel={t('common.dismiss')}
      confirmLabel={t('common.save')}
      hours={value.hour}
      minutes={value.minute}
      onDismiss={onClose}
      onConfirm={({ hours, minutes }) => {
        onClose();
        onPick(value.set({ hour: hours % 24, minute: minutes }));
      }}
    />
  );
}
