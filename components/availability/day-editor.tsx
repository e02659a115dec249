import type { FieldCode } from '@racord/domain/errors';
import { LIMITS } from '@racord/domain/limits';
import { formatMinute, isOvernight, type Weekday } from '@racord/domain/schedule';
import type { ReactNode } from 'react';

import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Field } from '@/components/ui/field';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { TextBox } from '@/components/ui/text-box';
import { useWords } from '@/hooks/use-words';
import { space } from '@/lib/theme';
import { readRanges, type TypedRange } from '@/lib/typed-schedule';

const FIRST_RANGE = { start: '08:00', end: '17:00' };
const SECOND_RANGE = { start: '18:00', end: '20:00' };

interface Props {
  weekday: Weekday;
  ranges: TypedRange[];
  problem: FieldCode | undefined;
  onChange: (ranges: TypedRange[]) => void;
  onCopy?: () => void;
}

export function DayEditor({ weekday, ranges, problem, onChange, onCopy }: Props): ReactNode {
  const { t, format } = useWords();
  const day = format.weekday(weekday);
  const night = readRanges(ranges)?.find(isOvernight);
  const addButton = ranges.length < LIMITS.rangesPerDay && (
    <IconButton
      icon="plus-circle-outline"
      color="brand"
      label={t('schedule.add', { day })}
      onPress={() => onChange([...ranges, ranges.length > 0 ? SECOND_RANGE : FIRST_RANGE])}
    />
  );

  return (
    <Card style={{ gap: 0, paddingVertical: space.sm }}>
      <Field
        label={day}
        problem={problem}
        hint={night && t('schedule.endsNextDay', { hour: formatMinute(night.endMin) })}
        aside={
          <Row>
            {ranges.length === 0 && <Text color="secondary">{t('schedule.dayOff')}</Text>}
            {addButton}
          </Row>
        }
      >
        {ranges.map((range, index) => (
          <Row key={index}>
            {(['start', 'end'] as const).map((edge) => (
              <Column key={edge} fill>
                <TextBox
                  label={t(`schedule.${edge}`, { day, number: index + 1 })}
                  value={range[edge]}
                  error={problem !== undefined}
                  inputMode="decimal"
                  selectTextOnFocus
                  maxFontSizeMultiplier={1.35}
                  onChangeText={(typed) =>
                    onChange(
                      ranges.map((other, at) =>
                        at === index ? { ...range, [edge]: typed } : other,
                      ),
                    )
                  }
                />
              </Column>
            ))}
            <IconButton
              icon="close"
              color="icon"
              label={t('schedule.remove', { day, number: index + 1 })}
              onPress={() => onChange(ranges.filter((_, at) => at !== index))}
            />
          </Row>
        ))}
      </Field>
      {onCopy && (
        <Row>
          <Button kind="link" icon="content-copy" label={t('schedule.copy')} onPress={onCopy} />
        </Row>
      )}
    </Card>
  );
}
