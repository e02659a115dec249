import { LIMITS } from '@racord/domain/limits';
import type { ReactNode } from 'react';

import { InactiveNotice } from '@/components/availability/inactive-notice';
import { PeriodRow } from '@/components/availability/period-row';
import { Awaiting } from '@/components/data/awaiting';
import { WeeklyHours } from '@/components/installers/weekly-hours';
import { TabHeader } from '@/components/navigation/tab-header';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { Scroller } from '@/components/ui/scroller';
import { Text } from '@/components/ui/text';
import { useGo } from '@/hooks/use-go';
import { useInactivePeriods } from '@/hooks/use-inactive-periods';
import { useWords } from '@/hooks/use-words';
import { useProfile } from '@/lib/api/account';
import { useOwnInstaller } from '@/lib/api/installers';

export default function AvailabilityTab(): ReactNode {
  const { t } = useWords();
  const go = useGo();
  const profile = useProfile();
  const periods = useInactivePeriods();
  const installer = useOwnInstaller();
  const slots = installer.data?.schedule;
  return (
    <Screen header={<TabHeader title={t('tabs.availability')} />}>
      <Scroller>
        {slots && profile.data ? (
          <>
            <InactiveNotice />
            <Card>
              <Text role="heading" variant="cardTitle">
                {t('inactive.list')}
              </Text>
              {periods.length === 0 && <Text color="secondary">{t('inactive.hint')}</Text>}
              {periods.map((period) => (
                <PeriodRow key={period.until} period={period} />
              ))}
              {periods.length < LIMITS.inactivePeriods ? (
                <Button
                  compact
                  kind="secondary"
                  label={t('inactive.plan')}
                  onPress={() => go.navigate('InactivePeriod', {})}
                />
              ) : (
                <Text color="secondary">{t('field.too_many_periods')}</Text>
              )}
            </Card>
            <Card>
              <Text role="heading" variant="cardTitle">
                {t('schedule.title')}
              </Text>
              <Text color="secondary">{t('schedule.purpose')}</Text>
              <WeeklyHours slots={slots} />
              <Button
                compact
                kind="secondary"
                label={t('schedule.change')}
                onPress={() => go.navigate('Schedule', { slots })}
              />
            </Card>
          </>
        ) : (
          <Awaiting query={slots ? profile : installer} />
        )}
      </Scroller>
    </Screen>
  );
}
