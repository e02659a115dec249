import type { ReactNode } from 'react';

import { ChoiceCard } from '@/components/ui/card';
import { BackHeader } from '@/components/ui/header';
import { IconTile } from '@/components/ui/icon';
import { PageIntro } from '@/components/ui/labels';
import { Screen } from '@/components/ui/screen';
import { Scroller } from '@/components/ui/scroller';
import { useWords } from '@/hooks/use-words';
import type { ScreenProps } from '@/lib/routes';
import { categoryColors, colors } from '@/lib/theme';

const ROLES = [
  { role: 'client', icon: 'home-outline', fill: categoryColors.water },
  { role: 'installer', icon: 'pipe-wrench', fill: categoryColors.renewable },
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
            tile={<IconTile name={icon} size={48} look={{ text: colors.surface, fill }} />}
            title={t(`auth.role.${role}.title`)}
            detail={t(`auth.role.${role}.text`)}
            onPress={() => navigation.navigate('SignUpDetails', { role })}
          />
        ))}
      </Scroller>
    </Screen>
  );
}
