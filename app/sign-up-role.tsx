import type { ReactNode } from 'react';

import { ChoiceCard } from '@/components/ui/card';
import { BackHeader } from '@/components/ui/header';
import { IconTile } from '@/components/ui/icon';
import { PageIntro } from '@/components/ui/labels';
import { Screen } from '@/components/ui/screen';
import { Scroller } from '@/components/ui/scroller';
import { useWords } from '@/hooks/use-words';
import type { ScreenProps } from '@/lib/routes';

const ROLES = [
  { role: 'client', icon: 'home-outline', fill: 'water' },
  { role: 'installer', icon: 'pipe-wrench', fill: 'renewable' },
] as const;

export default function SignUpRoleScreen({ navigation }: ScreenProps<'SignUpRole'>): ReactNode {
  const { t } = useWords();
  return (
    <Screen header={<BackHeader title={t('auth.signUpTitle')} />}>
      <Scroller>
        <PageIntro title={t('auth.roleQuestion')} />
        {ROLES.map(({ role, icon, fill }) => (
          <ChoiceCard
            key={role}
            tile={<IconTile name={icon} size={48} look={{ text: 'onCategory', fill }} />}
            title={t(`auth.role.${role}.title`)}
            detail={t(`auth.role.${role}.text`)}
            onPress={() => navigation.navigate('SignUpDetails', { role })}
          />
        ))}
      </Scroller>
    </Screen>
  );
}
