import type { ReactNode } from 'react';

import { SetupFrame } from '@/components/setup/setup-frame';
import { Button } from '@/components/ui/button';
import { ChoiceCard } from '@/components/ui/card';
import { type IconName, IconTile } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { useSendSetup } from '@/hooks/use-send-setup';
import { useWords } from '@/hooks/use-words';
import { usePublishProfile } from '@/lib/api/publishing';
import { changeSetup, useSetup, USUAL_HOURS, type UsualHours } from '@/lib/installer-setup';
import { tones } from '@/lib/theme/colors';

const ICONS: Record<UsualHours, IconName> = {
  weekdays: 'briefcase-outline',
  sixDays: 'calendar-week-outline',
  always: 'hours-24',
  later: 'pencil-outline',
};

export default function SetupHoursScreen(): ReactNode {
  const { t } = useWords();
  const chosen = useSetup(({ hours }) => hours);
  const publish = usePublishProfile();
  const submit = useSendSetup(publish);
  return (
    <SetupFrame
      title={t('setup.hours')}
      hint={t('schedule.purpose')}
      footer={
        <Button needsNetwork label={t('setup.publish')} busy={publish.isPending} onPress={submit} />
      }
    >
      <Column gap="md">
        {USUAL_HOURS.map((hours) => (
          <ChoiceCard
            key={hours}
            tile={<IconTile name={ICONS[hours]} look={tones.brand} size={44} />}
            title={t(`setup.usual.${hours}.title`)}
            detail={t(`setup.usual.${hours}.detail`, { tab: t('tabs.availability') })}
            selected={hours === chosen}
            onPress={() => changeSetup({ hours })}
          />
        ))}
      </Column>
    </SetupFrame>
  );
}
