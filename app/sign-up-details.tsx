import { type SignUpInput, signUpInput } from '@racord/domain/schemas/accounts';
import type { ReactNode } from 'react';
import type { z } from 'zod';

import { SignUpFields, TermsLine } from '@/components/account/credential-fields';
import { FormField, FormRefusal } from '@/components/ui/form';
import { FormScreen } from '@/components/ui/form-screen';
import { PageIntro } from '@/components/ui/labels';
import { useDevice } from '@/context/DeviceContext';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { useSavedForm } from '@/hooks/use-saved-form';
import { useWords } from '@/hooks/use-words';
import { useSignUp } from '@/lib/api/auth';
import { beginSession } from '@/lib/auth/lifecycle';
import type { ScreenProps } from '@/lib/routes';
import { SIGN_UP_FORM } from '@/lib/sign-up-form';

const typedFields = signUpInput.omit({ role: true, language: true });

export default function SignUpDetailsScreen({ route }: ScreenProps<'SignUpDetails'>): ReactNode {
  const { t, language } = useWords();
  const { role } = route.params;
  const device = useDevice();
  const signUp = useSignUp((session) => beginSession(device, session));
  const asksPhone = role === 'client';
  const schema = (asksPhone ? typedFields : typedFields.omit({ phone: true })).transform(
    (typed) => ({ ...typed, role, language }),
  );
  const form = useSavedForm<z.input<typeof typedFields>, SignUpInput>(SIGN_UP_FORM, schema, {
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
      <SignUpFields control={control} onSubmitEditing={asksPhone ? undefined : submit} />
      {asksPhone && (
        <FormField
          control={control}
          name="phone"
          kind="phone"
          label={t('account.optionalPhone')}
          hint={t('account.phoneIsPrivate')}
          onSubmitEditing={submit}
        />
      )}
      <TermsLine />
    </FormScreen>
  );
}
