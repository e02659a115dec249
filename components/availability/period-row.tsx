import { hasBegun, type InactivePeriod, withoutPeriod } from '@racord/domain/inactive-periods';
import { inBucharest } from '@racord/domain/time';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/button';
import { ConfirmMutation } from '@/components/ui/confirm';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useGo } from '@/hooks/use-go';
import { useNow } from '@/hooks/use-now';
import { useWords } from '@/hooks/use-words';
import { useChangePeriods } from '@/lib/api/availability';

export function PeriodRow({ period }: { period: InactivePeriod }): ReactNode {
  const { t, format } = useWords();
  const go = useGo();
  const now = useNow();
  const removal = useChangePeriods((kept) => withoutPeriod(kept, period));

  const from = hasBegun(period, now) ? null : period.from;
  const last = format.day(period.until, now);
  const days = from
    ? [...new Set([format.day(from, now), last])].join(' – ')
    : t('inactive.untilDay', { last });
  const count = Math.ceil(
    inBucharest(period.until).diff(inBucharest(from ?? now).startOf('day'), 'days').days,
  );

  return (
    <Row gap="xs">
      <Column fill>
        <Text variant="medium">{days}</Text>
        <Text variant="meta" color="secondary">
          {from ? t('inactive.days', { count }) : t('inactive.underWay')}
        </Text>
      </Column>
      <IconButton
        icon="pencil-outline"
        color="brand"
        label={t('inactive.change', { days })}
        onPress={() => go.navigate('InactivePeriod', { period })}
      />
      <ConfirmMutation
        danger
        mutation={removal}
        words={{
          title: t('inactive.removal.title'),
          text: from ? t('inactive.removal.planned', { days }) : t('inactive.removal.present'),
          yes: t('inactive.removal.yes'),
        }}
      >
        {(ask) => (
          <IconButton
            icon="trash-can-outline"
            color="icon"
            label={t('inactive.remove', { days })}
            onPress={ask}
          />
        )}
      </ConfirmMutation>
    </Row>
  );
}
