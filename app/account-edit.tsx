import { LIMITS } from '@racord/domain/limits';
import { formatPhone } from '@racord/domain/phone';
import { profile, profileChanges } from '@racord/domain/schemas/accounts';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { AvatarField } from '@/components/photos/avatar-field';
import { FormField, FormRefusal } from '@/components/ui/form';
import { FormScreen } from '@/components/ui/form-screen';
import { LeaveGuard } from '@/components/ui/leave-guard';
import { Notice } from '@/components/ui/notice';
import { useAvatarUpload } from '@/hooks/use-avatar-upload';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { useSavedForm } from '@/hooks/use-saved-form';
import { useWords } from '@/hooks/use-words';
import { useChangeProfile } from '@/lib/api/account';
import type { ScreenProps } from '@/lib/routes';

/** The picture's address is in the form only so that it is saved with the rest. */
const fields = profileChanges.extend({ photoUrl: profile.shape.photoUrl });

export default function AccountEditScreen({ route }: ScreenProps<'AccountEdit'>): ReactNode {
  const { t } = useWords();
  const { displayName, phone } = route.params;
  const save = useChangeProfile();
  const form = useSavedForm('account-edit', fields, {
    ...route.params,
    phone: formatPhone(phone ?? ''),
  });
  const { control, setValue } = form;
  const submit = useFormSubmit(form, save);
  const photoUrl = useWatch({ control, name: 'photoUrl' });
  const isPhotoGone = useFormState({ control }).errors.photoId !== undefined;
  const avatar = useAvatarUpload((choice) => {
    form.clearErrors('photoId');
    setValue('photoId', choice.photoId);
    setValue('photoUrl', choice.photoUrl);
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
      <LeaveGuard when={form.hasInput} done={save.isSuccess} onLeave={form.forget} />
      <FormRefusal control={control} />
      <AvatarField person={{ displayName, photoUrl }} avatar={avatar} />
      {isPhotoGone && (
        <Notice blocking tone="danger" icon="image-off-outline" text={t('field.unknown_photo')} />
      )}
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
