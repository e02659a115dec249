import { credentialsInput } from '@racord/domain/schemas/accounts';
import type { ReactNode } from 'react';

import { FormField, FormRefusal } from '@/components/ui/form';
import { FormScreen } from '@/components/ui/form-screen';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useWords } from '@/hooks/use-words';
import { useProfile } from '@/lib/api/account';
import { useChangeEmail } from '@/lib/api/auth';
import type { ScreenProps } from '@/lib/routes';

export default function EmailChangeScreen({ navigation }: ScreenProps<'EmailChange'>): ReactNode {
  const { t } = useWords();
  const change = useChangeEmail();
  const form = useSchemaForm(credentialsInput, {
    email: useProfile().data?.email ?? '',
    password: '',
  });
  const { control } = form;
  const submit = useFormSubmit(form, change, () => navigation.popTo('EmailConfirm'));
  return (
    <FormScreen
      title={t('email.change')}
      hint={t('email.changeHint')}
      submit={{ label: t('common.save'), busy: change.isPending, onPress: submit }}
    >
      <FormRefusal control={control} />
      <FormField control={control} name="email" kind="email" label={t('auth.email')} />
      <FormField
        control={control}
        name="password"
        kind="password"
        label={t('auth.password')}
        onSubmitEditing={submit}
      />
    </FormScreen>
  );
}
