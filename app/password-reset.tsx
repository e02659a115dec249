import { resetPasswordInput } from '@racord/domain/schemas/accounts';
import type { ReactNode } from 'react';

import { FormField, FormRefusal } from '@/components/ui/form';
import { FormScreen } from '@/components/ui/form-screen';
import { useDevice } from '@/context/DeviceContext';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useSubmit } from '@/hooks/use-submit';
import { useWords } from '@/hooks/use-words';
import { useRequestReset, useResetPassword } from '@/lib/api/auth';
import { beginSession } from '@/lib/auth/lifecycle';
import type { ScreenProps } from '@/lib/routes';
import { showToast } from '@/lib/toasts';

export default function PasswordResetScreen({ route }: ScreenProps<'PasswordReset'>): ReactNode {
  const { t } = useWords();
  const { email } = route.params;
  const device = useDevice();
  const reset = useResetPassword((session) => beginSession(device, session));
  const resend = useSubmit(useRequestReset(), () => ({ email }), {
    onSuccess: () => showToast(t('email.resent')),
  });
  const form = useSchemaForm(resetPasswordInput, {
    email,
    code: '',
    password: '',
  });
  const { control } = form;
  const submit = useFormSubmit(form, reset);
  return (
    <FormScreen
      title={t('password.title')}
      hint={t('password.resetHint', { email })}
      submit={{
        label: t('password.reset'),
        busy: reset.isPending,
        onPress: submit,
      }}
      alternative={{
        label: t('email.resend'),
        onPress: resend,
      }}
    >
      <FormRefusal control={control} />
      <FormField control={control} name="code" kind="code" label={t('email.code')} />
      <FormField
        control={control}
        name="password"
        kind="newPassword"
        label={t('password.new')}
        hint={t('password.rule')}
      />
    </FormScreen>
  );
}
