import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import { useGo } from '@/hooks/use-go';
import { useNotificationPermission } from '@/hooks/use-notification-permission';
import { useSubmit } from '@/hooks/use-submit';
import { useWords } from '@/hooks/use-words';
import { useChangeProfile, useProfile } from '@/lib/api/account';

export function EmailReminder(): ReactNode {
  const { t } = useWords();
  const go = useGo();
  return (
    useProfile().data?.emailConfirmed === false && (
      <Notice
        tone="warning"
        icon="email-alert-outline"
        text={t('alerts.unconfirmed')}
        action={{ label: t('email.confirm'), onPress: () => go.navigate('EmailConfirm') }}
      />
    )
  );
}

/** Whatever stands between an installer and their alerts, each with its fix one tap away. */
export function AlertObstacles(): ReactNode {
  const { t } = useWords();
  const permission = useNotificationPermission();
  const turnMailOn = useSubmit(useChangeProfile(), () => ({ emailAlerts: true }));
  const mailIsOff = useProfile().data?.emailAlerts === false;
  return (
    <>
      {permission.missing && (
        <Notice
          tone="warning"
          icon="bell-off-outline"
          text={t('alerts.notPermitted')}
          action={{ label: t('alerts.permit'), onPress: permission.fix }}
        />
      )}
      <EmailReminder />
      {mailIsOff && (
        <Notice
          tone="warning"
          icon="email-off-outline"
          text={t('alerts.mailOff')}
          action={{
            label: t('alerts.turnMailOn'),
            onPress: turnMailOn,
          }}
        />
      )}
    </>
  );
}
