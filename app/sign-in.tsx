import { credentialsInput } from '@racord/domain/schemas/accounts';
import type { ReactNode } from 'react';

import { SignInFields } from '@/components/account/credential-fields';
import { FormRefusal } from '@/components/ui/form';
import { FormScreen } from '@/components/ui/form-screen';
import { PageIntro } from '@/components/ui/labels';
import { useDevice } from '@/context/DeviceContext';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useWords } from '@/hooks/use-words';
import { useSignIn } from '@/lib/api/auth';
import { beginSession } from '@/lib/auth/lifecycle';
import type { ScreenProps } from '@/lib/routes';
import { useSession } from '@/lib/session';

export default function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { t } = useWords();
  const device = useDevice();
  const { expired } = useSession();
  const signIn = useSignIn((session) => beginSession(device, session));
  const form = useSchemaForm(credentialsInput, {
    email: '',
    password: '',
  });
  const { control } = form;
  const submit = useFormSubmit(form, signIn);
  return (
    <FormScreen
      title={t('auth.signInTitle')}
      submit={{ label: t('auth.signIn'), busy: signIn.isPending, onPress: submit }}
      alternative={{ label: t('auth.noAccount'), onPress: () => navigation.navigate('SignUpRole') }}
    >
      <PageIntro
        title={t('auth.welcomeBack')}
        hint={t(expired ? 'auth.expired' : 'auth.signInHint')}
      />
      <FormRefusal control={control} />
      <SignInFields control={control} onSubmitEditing={submit} />
    </FormScreen>
  );
}
