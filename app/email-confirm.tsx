import { addressToProve } from '@racord/domain/email';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent } from 'react';

import { CodeField, CodeRemedies, useCodeForm } from '@/components/account/email-code';
import { EmailNotice } from '@/components/account/email-notice';
import { FormScreen } from '@/components/ui/form-screen';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useOnline } from '@/hooks/use-online';
import { useSubmit } from '@/hooks/use-submit';
import { useWords } from '@/hooks/use-words';
import { useProfile } from '@/lib/api/account';
import { useCodeState, useRenewCode } from '@/lib/api/email-address';
import type { ScreenProps } from '@/lib/routes';

/** Sees to it that a code is on its way, and says so only when one is. */
function SentCode({ email }: { email: string }): ReactNode {
  const { t } = useWords();
  const online = useOnline();
  const state = useCodeState().data;
  const renewal = useRenewCode();
  const renew = useSubmit(renewal, () => undefined);
  const onReachable = useEffectEvent(() => renew());
  useEffect(() => {
    if (online) onReachable();
  }, [online]);
  const withoutCode = renewal.isSuccess ? 'email.expired' : 'email.sendingTo';
  return <Text variant="medium">{t(state?.isLive ? 'email.sentTo' : withoutCode, { email })}</Text>;
}

export default function EmailConfirmScreen({ navigation }: ScreenProps<'EmailConfirm'>): ReactNode {
  const { t } = useWords();
  const form = useCodeForm();
  const profile = useProfile().data;
  const email = profile && addressToProve(profile);
  const getsNoMail = profile && (!profile.emailConfirmed || profile.mailboxMissing);
  const needsOtherAddress =
    profile && !profile.pendingEmail && (!profile.email || profile.mailboxMissing);

  const isDone = useIsFocused() && Boolean(profile?.email) && !email;
  useEffect(() => {
    if (isDone) navigation.goBack();
  }, [isDone, navigation]);

  return (
    <FormScreen
      title={t('email.confirm')}
      hint={t(profile?.pendingEmail ? 'email.pendingHint' : 'email.confirmHint', {
        email: profile?.email,
      })}
      submit={form.submit}
      alternative={{ label: t('email.later'), onPress: () => navigation.goBack() }}
    >
      {needsOtherAddress && <EmailNotice />}
      {email && <SentCode email={email} />}
      <CodeField {...form} />
      {email && <CodeRemedies />}
      {getsNoMail && profile.role === 'installer' && (
        <Notice
          tone="warning"
          icon="clock-alert-outline"
          title={t('email.ifLater')}
          text={t('email.costOfLater')}
        />
      )}
    </FormScreen>
  );
}
