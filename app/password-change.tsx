import { passwordChange } from '@racord/domain/schemas/accounts';
import type { ReactNode } from 'react';

import { FormField, FormRefusal } from '@/components/ui/form';
import { FormScreen } from '@/components/ui/form-screen';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useWords } from '@/hooks/use-words';
import { useChangePassword } from '@/lib/api/auth';
import type { ScreenProps } from '@/lib/routes';
import { showToast } from '@/lib/toasts';

export default function PasswordChangeScreen({
  navigation,
}: ScreenProps<'PasswordChange'>): ReactNode {
  const { t } = useWords();
  const change = useChangePassword();
  const form = useSchemaForm(passwordChange, { password: '', newPassword: '' });
  const { control } = form;
  const submit = useFormSubmit(form, change, () => {
    showToast(t('password.changed'));
    navigation.goBack();
  });
  return (
    <FormScreen
      title={t('password.change')}
      hint={t('password.changeHint')}
      submit={{ label: t('common.save'), busy: change.isPending, onPress: submit }}
    >
      <FormRefusal control={control} />
      <FormField control={control} name="password" kind="password" label={t('password.present')} />
      <FormField
        control={control}
        name="newPassword"
        kind="newPassword"
        label={t('password.new')}
        hint={t('password.rule')}
        onSubmitEditing={submit}
      />
    </FormScreen>
  );
}
