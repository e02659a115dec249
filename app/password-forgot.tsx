import { forgotPasswordInput } from '@racord/domain/schemas/accounts';
import type { ReactNode } from 'react';

import { EmailField } from '@/components/account/email-field';
import { FormRefusal } from '@/components/ui/form';
import { FormScreen } from '@/components/ui/form-screen';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useWords } from '@/hooks/use-words';
import { useRequestReset } from '@/lib/api/auth';
import type { ScreenProps } from '@/lib/routes';

export default function PasswordForgotScreen({
  navigation,
  route,
}: ScreenProps<'PasswordForgot'>): ReactNode {
  const { t } = useWords();
  const requestReset = useRequestReset();
  const form = useSchemaForm(forgotPasswordInput, route.params);
  const { control, getValues } = form;
  const submit = useFormSubmit(form, requestReset, () =>
    navigation.navigate('PasswordReset', { email: getValues('email').trim() }),
  );
  return (
    <FormScreen
      title={t('password.title')}
      hint={t('password.forgotHint')}
      submit={{ label: t('password.sendCode'), busy: requestReset.isPending, onPress: submit }}
    >
      <FormRefusal control={control} />
      <EmailField control={control} onSubmitEditing={submit} />
    </FormScreen>
  );
}
