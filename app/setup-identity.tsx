import { LIMITS } from '@racord/domain/limits';
import { INSTALLER_KINDS } from '@racord/domain/schemas/installers';
import type { ReactNode } from 'react';

import { AvatarField } from '@/components/photos/avatar-field';
import { SetupFrame } from '@/components/setup/setup-frame';
import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/form';
import { LeaveGuard } from '@/components/ui/leave-guard';
import { Segments } from '@/components/ui/segments';
import { useAvatarUpload } from '@/hooks/use-avatar-upload';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useWords } from '@/hooks/use-words';
import { changeSetup, clearSetup, hasEdits, identityFields, useSetup } from '@/lib/installer-setup';
import type { ScreenProps } from '@/lib/routes';

export default function SetupIdentityScreen({
  navigation,
}: ScreenProps<'SetupIdentity'>): ReactNode {
  const { t } = useWords();
  const setup = useSetup();
  const { displayName, companyName, phone, kind, photoUrl } = setup;
  const avatar = useAvatarUpload(changeSetup);
  const { control, whenValid } = useSchemaForm(
    identityFields[kind],
    { displayName, companyName, phone },
    changeSetup,
  );
  const next = whenValid(() => {
    changeSetup({ step: 'SetupServices' });
    navigation.navigate('SetupServices');
  });
  return (
    <SetupFrame
      title={t('setup.identity')}
      hint={t('setup.identityHint')}
      footer={<Button label={t('common.next')} busy={avatar.busy} onPress={next} />}
    >
      <AvatarField person={{ displayName, photoUrl }} avatar={avatar} />
      <Segments
        options={INSTALLER_KINDS}
        value={kind}
        labelOf={(option) => t(`installer.kind.${option}`)}
        onChange={(option) => changeSetup({ kind: option })}
      />
      <FormField
        control={control}
        name="displayName"
        kind="name"
        limit={LIMITS.name}
        label={t('setup.displayName')}
      />
      {kind === 'company' && (
        <FormField
          control={control}
          name="companyName"
          limit={LIMITS.name}
          label={t('setup.companyName')}
        />
      )}
      <FormField
        control={control}
        name="phone"
        kind="phone"
        label={t('account.phone')}
        hint={t('setup.phoneIsPublic')}
        onSubmitEditing={next}
      />
      <LeaveGuard when={hasEdits(setup)} onLeave={clearSetup} />
    </SetupFrame>
  );
}
