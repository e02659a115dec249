import { LIMITS } from '@racord/domain/limits';
import { signUpInput } from '@racord/domain/schemas/accounts';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { FormField, FormRefusal } from '@/components/ui/form';
import { FormScreen } from '@/components/ui/form-screen';
import { PageIntro } from '@/components/ui/labels';
import { useDevice } from '@/context/DeviceContext';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useWords } from '@/hooks/use-words';
import { useSignUp } from '@/lib/api/auth';
import { beginSession } from '@/lib/auth/lifecycle';
import type { ScreenProps } from '@/lib/routes';

export default function SignUpDetailsScreen({
  navigation,
  route,
}: ScreenProps<'SignUpDetails'>): ReactNode {
  const { t, language } = useWords();
  const { role } = route.params;
  const device = useDevice();
  const signUp = useSignUp((session) => beginSession(device, session));
  const form = useSchemaForm(signUpInput, {
    role,
    language,
    displayName: '',
    email: '',
    password: '',
    phone: '',
  });
  const { control } = form;
  const submit = useFormSubmit(form, signUp);
  return (
    <FormScreen
      title={t('auth.signUpTitle')}
      submit={{ label: t('auth.signUp'), busy: signUp.isPending, onPress: submit }}
    >
      <PageIntro title={t(`auth.role.${role}.title`)} />
      <FormRefusal control={control} />
      <FormField
        control={control}
        name="displayName"
        kind="name"
        limit={LIMITS.name}
        label={t('account.name')}
      />
      <FormField control={control} name="email" kind="email" label={t('auth.email')} />
      <FormField
        control={control}
        name="password"
        kind="newPassword"
        label={t('auth.password')}
        hint={t('password.rule')}
      />
      {role === 'client' && (
        <FormField
          control={control}
          name="phone"
          kind="phone"
          label={t('account.optionalPhone')}
          hint={t('account.phoneIsPrivate')}
        />
      )}
      <Button
        kind="link"
        icon="shield-lock-outline"
        label={t('auth.privacy')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </FormScreen>
  );
}
