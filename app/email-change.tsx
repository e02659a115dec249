import { addressToProve } from '@racord/domain/email';
import { credentialsInput } from '@racord/domain/schemas/accounts';
import type { ReactNode } from 'react';

import { EmailField } from '@/components/account/email-field';
import { FormField, FormRefusal } from '@/components/ui/form';
import { FormScreen } from '@/components/ui/form-screen';
import { Text } from '@/components/ui/text';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { useSavedForm } from '@/hooks/use-saved-form';
import { useWords } from '@/hooks/use-words';
import { useProfile } from '@/lib/api/account';
import { useChangeEmail } from '@/lib/api/email-address';
import type { ScreenProps } from '@/lib/routes';
import { showToast } from '@/lib/toasts';

export default function EmailChangeScreen({ navigation }: ScreenProps<'EmailChange'>): ReactNode {
  const { t } = useWords();
  const profile = useProfile().data;
  const change = useChangeEmail();
  const form = useSavedForm('email-change', credentialsInput, {
    email: profile?.pendingEmail ?? profile?.email ?? '',
    password: '',
  });
  const { control } = form;
  const submit = useFormSubmit(form, change, (changed) => {
    if (addressToProve(changed)) {
      navigation.popTo('EmailConfirm');
    } else {
      showToast(t('email.unchanged'));
      navigation.goBack();
    }
  });
  return (
    <FormScreen
      title={t('email.change')}
      hint={t('email.changeHint')}
      submit={{ label: t('common.save'), busy: change.isPending, onPress: submit }}
    >
      <FormRefusal control={control} />
      <EmailField control={control} />
      <FormField
        control={control}
        name="password"
        kind="password"
        label={t('auth.password')}
        onSubmitEditing={submit}
      />
      {profile?.pendingEmail && (
        <Text color="secondary">{t('email.howToCancel', { email: profile.email })}</Text>
      )}
    </FormScreen>
  );
}
