import { LIMITS } from '@racord/domain/limits';
import { formatPhone } from '@racord/domain/phone';
import { profileChanges } from '@racord/domain/schemas/accounts';
import { type ReactNode, useState } from 'react';
import { useFormState } from 'react-hook-form';

import { AvatarField } from '@/components/photos/avatar-field';
import { FormField, FormRefusal } from '@/components/ui/form';
import { FormScreen } from '@/components/ui/form-screen';
import { LeaveGuard } from '@/components/ui/leave-guard';
import { useAvatarUpload } from '@/hooks/use-avatar-upload';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useWords } from '@/hooks/use-words';
import { useChangeProfile } from '@/lib/api/account';
import type { ScreenProps } from '@/lib/routes';

export default function AccountEditScreen({ route }: ScreenProps<'AccountEdit'>): ReactNode {
  const { t } = useWords();
  const { displayName, phone } = route.params;
  const save = useChangeProfile();
  const [photoUrl, setPhotoUrl] = useState(route.params.photoUrl);
  const form = useSchemaForm(profileChanges, {
    displayName,
    phone: formatPhone(phone ?? ''),
  });
  const { control, setValue } = form;
  const submit = useFormSubmit(form, save);
  const { isDirty } = useFormState({ control });
  const avatar = useAvatarUpload((choice) => {
    setPhotoUrl(choice.photoUrl);
    setValue('photoId', choice.photoId, { shouldDirty: true });
  });
  return (
    <FormScreen
      title={t('account.edit')}
      submit={{
        label: t('common.save'),
        busy: save.isPending || avatar.busy,
        onPress: submit,
      }}
    >
      <LeaveGuard when={isDirty} done={save.isSuccess} />
      <FormRefusal control={control} />
      <AvatarField person={{ displayName, photoUrl }} avatar={avatar} />
      <FormField
        control={control}
        name="displayName"
        kind="name"
        limit={LIMITS.name}
        label={t('account.name')}
      />
      <FormField
        control={control}
        name="phone"
        kind="phone"
        label={t('account.phone')}
        hint={t('account.phoneIsPrivate')}
      />
    </FormScreen>
  );
}
