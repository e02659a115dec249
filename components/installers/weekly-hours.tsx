import { formatMinute, joinAtMidnight, WEEK } from '@racord/domain/schedule';
import type { Slot } from '@racord/domain/schemas/availability';
import type { ReactNode } from 'react';

import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useWords } from '@/hooks/use-words';

export function WeeklyHours({ slots }: { slots: Slot[] }): ReactNode {
  const { t, format } = useWords();
  if (slots.length === 0) return <Text color="secondary">{t('schedule.none')}</Text>;
  const week = joinAtMidnight(slots);
  return WEEK.map((day) => {
    const hours = week[day]
      .map(({ startMin, endMin }) => `${formatMinute(startMin)}–${formatMinute(endMin)}`)
      .join(', ');
    return (
      <Row key={day} spread wrap>
        <Text color="secondary">{format.weekday(day)}</Text>
        <Text variant="medium" color={hours ? 'ink' : 'secondary'}>
          {hours || t('schedule.dayOff')}
        </Text>
      </Row>
    );
  });
}
