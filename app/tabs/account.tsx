import { formatPhone } from '@racord/domain/phone';
import { hasAcceptedTerms } from '@racord/domain/wording/terms';
import type { ReactNode } from 'react';

import { DownloadRow } from '@/components/account/download-row';
import { EmailNotice } from '@/components/account/email-notice';
import { LanguageSwitch } from '@/components/account/language-switch';
import { LeavingRows } from '@/components/account/leaving-rows';
import { Awaiting } from '@/components/data/awaiting';
import { TabHeader } from '@/components/navigation/tab-header';
import { TrustRows } from '@/components/trust/trust-rows';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { AfterFirstPaint, Column, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { ActionRow, GroupCaption, RowGroup } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import { Scroller } from '@/components/ui/scroller';
import { Text } from '@/components/ui/text';
import { ThemeSwitch } from '@/components/ui/theme-switch';
import { useGo } from '@/hooks/use-go';
import { useNotificationPermission } from '@/hooks/use-notification-permission';
import { useSubmit } from '@/hooks/use-submit';
import { useWords } from '@/hooks/use-words';
import { useChangeProfile, useProfile } from '@/lib/api/account';
import { useOwnInstaller } from '@/lib/api/installers';
import { useAccount } from '@/lib/session';

const ABOUT_ROWS = [
  { screen: 'Help', icon: 'help-circle-outline', label: 'help.title' },
  { screen: 'Terms', icon: 'file-document-outline', label: 'account.terms' },
  { screen: 'Privacy', icon: 'shield-lock-outline', label: 'account.privacy' },
  { screen: 'About', icon: 'information-outline', label: 'about.title' },
] as const;

function GuestCard(): ReactNode {
  const { t } = useWords();
  const go = useGo();
  return (
    <Card>
      <Text color="secondary">{t('auth.signInHint')}</Text>
      <Button label={t('auth.signIn')} onPress={go.signInFirst} />
      <Button kind="secondary" label={t('auth.signUp')} onPress={() => go.navigate('SignUpRole')} />
    </Card>
  );
}

function OwnProfile(): ReactNode {
  const { t } = useWords();
  const go = useGo();
  const query = useProfile();
  const installer = useOwnInstaller().data;
  const setEmailAlerts = useSubmit(useChangeProfile(), (emailAlerts: boolean) => ({ emailAlerts }));
  const permission = useNotificationPermission();
  if (!query.data) return <Awaiting query={query} />;

  const { id, role, displayName, phone, photoUrl, email, emailAlerts } = query.data;
  return (
    <>
      <Card>
        <Row gap="md">
          <Avatar person={query.data} size={64} />
          <Column fill>
            <Text variant="cardTitle">{displayName}</Text>
            <Text color="secondary">{email}</Text>
            {phone && <Text color="secondary">{formatPhone(phone)}</Text>}
          </Column>
        </Row>
      </Card>
      <EmailNotice />
      {!hasAcceptedTerms(query.data) && (
        <Notice
          tone="info"
          icon="file-document-outline"
          text={t('account.newTerms')}
          action={{ label: t('account.readTerms'), onPress: () => go.navigate('Terms') }}
        />
      )}
      <RowGroup caption={t('account.profile')}>
        {role === 'client' && (
          <ActionRow
            icon="account-edit-outline"
            label={t('account.edit')}
            onPress={() => go.navigate('AccountEdit', { displayName, phone, photoUrl })}
          />
        )}
        {installer && (
          <ActionRow
            icon="account-edit-outline"
            label={t('account.edit')}
            onPress={() => go.editInstaller(installer)}
          />
        )}
        {installer && (
          <ActionRow
            icon="eye-outline"
            tone="good"
            label={t('account.publicProfile')}
            onPress={() => go.navigate('Installer', { id })}
          />
        )}
        <ActionRow
          icon="email-edit-outline"
          tone="info"
          label={t('email.change')}
          onPress={() => go.navigate('EmailChange')}
        />
        <ActionRow
          icon="lock-outline"
          tone="warning"
          label={t('password.change')}
          onPress={() => go.navigate('PasswordChange')}
        />
        <DownloadRow />
      </RowGroup>
      <RowGroup caption={t('alerts.title')}>
        <ActionRow
          icon="email-fast-outline"
          label={t('account.emailAlerts')}
          detail={t('account.emailAlertsHint')}
          on={emailAlerts}
          onPress={() => setEmailAlerts(!emailAlerts)}
        />
        {permission.missing && (
          <ActionRow
            icon="bell-off-outline"
            tone="warning"
            label={t('alerts.permit')}
            onPress={permission.fix}
          />
        )}
      </RowGroup>
    </>
  );
}

function AppSettings(): ReactNode {
  const { t } = useWords();
  const go = useGo();
  return (
    <>
      <Column gap="sm">
        <GroupCaption text={t('account.language')} />
        <LanguageSwitch />
      </Column>
      <Column gap="sm">
        <GroupCaption text={t('theme.title')} />
        <ThemeSwitch />
      </Column>
      <RowGroup caption={t('common.appName')}>
        {ABOUT_ROWS.map(({ screen, icon, label }) => (
          <ActionRow
            key={screen}
            icon={icon}
            tone="info"
            label={t(label)}
            onPress={() => go.navigate(screen)}
          />
        ))}
      </RowGroup>
    </>
  );
}

export default function AccountTab(): ReactNode {
  const { t } = useWords();
  const account = useAccount();
  return (
    <Screen header={<TabHeader title={t('tabs.account')} />}>
      <Scroller>
        {account ? (
          <>
            <OwnProfile />
            <AfterFirstPaint>
              <TrustRows />
              <AppSettings />
              <LeavingRows />
            </AfterFirstPaint>
          </>
        ) : (
          <>
            <GuestCard />
            <AppSettings />
          </>
        )}
      </Scroller>
    </Screen>
  );
}
