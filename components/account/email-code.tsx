/** Entering the code that proves an address: the parts of its screen, and a box for other screens. */
import { codeInput } from '@racord/domain/schemas/accounts';
import type { ReactNode } from 'react';

import { type Action, Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FormField, FormRefusal, type InForm } from '@/components/ui/form';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { useGo } from '@/hooks/use-go';
import { useNow } from '@/hooks/use-now';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useSubmit } from '@/hooks/use-submit';
import { useWords } from '@/hooks/use-words';
import { useProfile } from '@/lib/api/account';
import { useCodeState, useConfirmEmail, useResendCode } from '@/lib/api/email-address';
import { showToast } from '@/lib/toasts';

import { EmailNotice } from './email-notice';

interface CodeForm extends InForm<{ code: string }, { code: string }> {
  submit: Action & { busy: boolean };
}

export function useCodeForm(): CodeForm {
  const { t } = useWords();
  const confirm = useConfirmEmail();
  const form = useSchemaForm(codeInput, { code: '' });
  const onPress = useFormSubmit(form, confirm);
  return {
    control: form.control,
    submit: { label: t('email.submitCode'), busy: confirm.isPending, onPress },
  };
}

export function CodeField({ control, submit }: CodeForm): ReactNode {
  const { t } = useWords();
  return (
    <>
      <FormRefusal control={control} />
      <FormField
        control={control}
        name="code"
        kind="code"
        label={t('email.code')}
        hint={t('email.codeHint')}
        onSubmitEditing={submit.onPress}
      />
    </>
  );
}

/** What to do when no code comes. */
export function CodeRemedies(): ReactNode {
  const { t, format } = useWords();
  const go = useGo();
  const now = useNow();
  const resendAt = useCodeState().data?.resendAt;
  const resending = useResendCode();
  const resend = useSubmit(resending, () => undefined, {
    onSuccess: () => showToast(t('email.resent')),
  });
  return (
    <Row spread wrap>
      {resendAt && new Date(resendAt) > now ? (
        <Text tone="warning">{t('email.resendAt', { time: format.moment(resendAt, now) })}</Text>
      ) : (
        <Button kind="link" label={t('email.resend')} busy={resending.isPending} onPress={resend} />
      )}
      <Button
        kind="link"
        label={t('email.wrongAddress')}
        onPress={() => go.navigate('EmailChange')}
      />
    </Row>
  );
}

function LiveCodeBox({ email }: { email: string }): ReactNode {
  const { t } = useWords();
  const form = useCodeForm();
  const code = useCodeState();
  if (code.isLoading) return null;
  // Only the code's own screen sends a fresh one, or each look at this box would cost a mail.
  if (!code.data?.isLive) return <EmailNotice />;
  return (
    <Card>
      <Text variant="strong">{t('email.whyConfirm')}</Text>
      <Text color="secondary">{t('email.sentTo', { email })}</Text>
      <CodeField {...form} />
      <Button compact needsNetwork {...form.submit} />
      <CodeRemedies />
    </Card>
  );
}

/** Asks for whatever mail needs to reach this person. It draws nothing once mail does. */
export function EmailCodeBox(): ReactNode {
  const profile = useProfile().data;
  if (!profile?.email || profile.mailboxMissing) return <EmailNotice />;
  return !profile.emailConfirmed && <LiveCodeBox email={profile.email} />;
}
