import { resetByCodeInput } from '@racord/domain/schemas/accounts';
import { type ReactNode, useState } from 'react';

import { FormField, FormRefusal } from '@/components/ui/form';
import { FormScreen } from '@/components/ui/form-screen';
import { Notice } from '@/components/ui/notice';
import { useDevice } from '@/context/DeviceContext';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useSubmit } from '@/hooks/use-submit';
import { useWords } from '@/hooks/use-words';
import { useReleaseAddress, useRequestReset, useResetPassword } from '@/lib/api/auth';
import { codeOf } from '@/lib/api/failure';
import { beginSession } from '@/lib/auth/lifecycle';
import type { ScreenProps } from '@/lib/routes';
import { startSignUpWith } from '@/lib/sign-up-form';
import { showToast } from '@/lib/toasts';

export default function PasswordResetScreen({
  navigation,
  route,
}: ScreenProps<'PasswordReset'>): ReactNode {
  const { t } = useWords();
  const { email } = route.params;
  const device = useDevice();
  const form = useSchemaForm(resetByCodeInput, { email, code: '', password: '', phone: '' });
  const { control, getValues } = form;
  const reset = useResetPassword((session) => beginSession(device, session));
  const submit = useFormSubmit(form, reset);
  const resend = useSubmit(useRequestReset(), () => ({ email }), {
    onSuccess: () => showToast(t('password.askedAgain')),
  });
  const release = useSubmit(useReleaseAddress(), () => ({ email, code: getValues('code') }), {
    onSuccess() {
      startSignUpWith(email);
      navigation.replace('SignUpRole');
      showToast(t('password.release.done'));
    },
  });

  const [needsPhone, setNeedsPhone] = useState(false);
  if (!needsPhone && codeOf(reset.error) === 'phone_proof_required') setNeedsPhone(true);

  return (
    <FormScreen
      title={t('password.title')}
      hint={t('password.resetHint', { email })}
      submit={{ label: t('password.change'), busy: reset.isPending, onPress: submit }}
      alternative={{ label: t('password.askAgain'), onPress: resend }}
    >
      <FormRefusal control={control} />
      <FormField control={control} name="code" kind="code" label={t('email.code')} />
      <FormField
        control={control}
        name="password"
        kind="newPassword"
        label={t('password.new')}
        hint={t('password.rule')}
        onSubmitEditing={needsPhone ? undefined : submit}
      />
      {needsPhone && (
        <>
          <Notice tone="info" icon="shield-account-outline" text={t('password.whyPhone')} />
          <FormField
            control={control}
            name="phone"
            kind="phone"
            label={t('password.phone')}
            onSubmitEditing={submit}
          />
          <Notice
            tone="neutral"
            icon="account-question-outline"
            title={t('password.release.title')}
            text={t('password.release.text')}
            action={{ label: t('password.release.action'), onPress: release }}
          />
        </>
      )}
    </FormScreen>
  );
}
