import { codeInput } from '@racord/domain/schemas/accounts';
import type { ReactNode } from 'react';

import { FormField, FormRefusal } from '@/components/ui/form';
import { FormScreen } from '@/components/ui/form-screen';
import { ActionRow, RowGroup } from '@/components/ui/rows';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useSubmit } from '@/hooks/use-submit';
import { useWords } from '@/hooks/use-words';
import { useProfile } from '@/lib/api/account';
import { useConfirmEmail, useResendCode } from '@/lib/api/auth';
import type { ScreenProps } from '@/lib/routes';
import { showToast } from '@/lib/toasts';

export default function EmailConfirmScreen({ navigation }: ScreenProps<'EmailConfirm'>): ReactNode {
  const { t } = useWords();
  const email = useProfile().data?.email;
  const confirm = useConfirmEmail();
  const resend = useSubmit(useResendCode(), () => undefined, {
    onSuccess: () => showToast(t('email.resent')),
  });
  const form = useSchemaForm(codeInput, { code: '' });
  const { control } = form;
  const submit = useFormSubmit(form, confirm, () => {
    showToast(t('email.confirmed'));
    navigation.goBack();
  });
  return (
    <FormScreen
      title={t('email.confirm')}
      hint={t('email.confirmHint')}
      submit={{ label: t('email.submitCode'), busy: confirm.isPending, onPress: submit }}
      alternative={{ label: t('email.later'), onPress: () => navigation.goBack() }}
    >
      <FormRefusal control={control} />
      <FormField
        control={control}
        name="code"
        kind="code"
        label={t('email.code')}
        hint={t('email.codeHint')}
        onSubmitEditing={submit}
      />
      <RowGroup>
        <ActionRow
          icon="email-sync-outline"
          label={t('email.resend')}
          detail={email}
          onPress={resend}
        />
        <ActionRow
          icon="email-edit-outline"
          label={t('email.wrongAddress')}
          onPress={() => navigation.navigate('EmailChange')}
        />
      </RowGroup>
    </FormScreen>
  );
}
