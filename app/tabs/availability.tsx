import type { ReactNode } from 'react';

import { InactiveNotice } from '@/components/availability/inactive-notice';
import { Awaiting } from '@/components/data/awaiting';
import { WeeklyHours } from '@/components/installers/weekly-hours';
import { TabHeader } from '@/components/navigation/tab-header';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { Scroller } from '@/components/ui/scroller';
import { Text } from '@/components/ui/text';
import { useGo } from '@/hooks/use-go';
import { useWords } from '@/hooks/use-words';
import { useProfile } from '@/lib/api/account';
import { useOwnInstaller } from '@/lib/api/installers';

export default function AvailabilityTab(): ReactNode {
  const { t } = useWords();
  const go = useGo();
  const hasPeriod = Boolean(useProfile().data?.inactiveUntil);
  const installer = useOwnInstaller();
  const slots = installer.data?.schedule;
  return (
    <Screen header={<TabHeader title={t('inactive.availability')} />}>
      <Scroller>
        {slots ? (
          <>
            <Card>
              <Text role="heading" variant="cardTitle">
                {t('inactive.title')}
              </Text>
              {hasPeriod ? (
                <InactiveNotice withPlanned />
              ) : (
                <Text color="secondary">{t('inactive.hint')}</Text>
              )}
              <Button
                compact
                kind="secondary"
                label={t(hasPeriod ? 'inactive.change' : 'inactive.plan')}
                onPress={() => go.navigate('InactivePeriod')}
              />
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
          <Awaiting query={installer} />
        )}
      </Scroller>
    </Screen>
  );
}
