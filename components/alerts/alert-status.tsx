import type { InstallerProfile } from '@racord/domain/schemas/installers';
import { Fragment, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { EmailNotice } from '@/components/account/email-notice';
import { InactiveNotice } from '@/components/availability/inactive-notice';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useGo } from '@/hooks/use-go';
import { usePresentPeriod } from '@/hooks/use-inactive-periods';
import { useNotificationPermission } from '@/hooks/use-notification-permission';
import { useSubmit } from '@/hooks/use-submit';
import { useTheme } from '@/hooks/use-theme';
import { useWords } from '@/hooks/use-words';
import { useChangeProfile, useProfile } from '@/lib/api/account';
import { radii, space } from '@/lib/theme';
import { tones } from '@/lib/theme/colors';

/** The gravest first. */
const OBSTACLES = ['inactive', 'mailboxMissing', 'unconfirmed', 'mailOff', 'notPermitted'] as const;

/** Whatever stands between an installer and their alerts, each with its fix one tap away. */
function useObstacles(): Record<(typeof OBSTACLES)[number], ReactNode> {
  const { t } = useWords();
  const permission = useNotificationPermission();
  const turnMailOn = useSubmit(useChangeProfile(), () => ({ emailAlerts: true }));
  const { emailConfirmed = true, emailAlerts = true, mailboxMissing } = useProfile().data ?? {};
  return {
    inactive: usePresentPeriod() && <InactiveNotice />,
    mailboxMissing: mailboxMissing && <EmailNotice />,
    unconfirmed: !emailConfirmed && !mailboxMissing && <EmailNotice />,
    mailOff: !emailAlerts && (
      <Notice
        tone="warning"
        icon="email-off-outline"
        text={t('alerts.mailOff')}
        action={{ label: t('alerts.turnMailOn'), onPress: turnMailOn }}
      />
    ),
    notPermitted: permission.missing && (
      <Notice
        tone="warning"
        icon="bell-off-outline"
        text={t('alerts.notPermitted')}
        action={{ label: t('alerts.permit'), onPress: permission.fix }}
      />
    ),
  };
}

/** One line that says what an installer hears about, or what is in the way. A tap unfolds it. */
export function AlertStatus({ installer }: { installer: InstallerProfile }): ReactNode {
  const { colors } = useTheme();
  const { t, format } = useWords();
  const go = useGo();
  const [unfolded, setUnfolded] = useState(false);
  const notices = useObstacles();
  const obstacles = OBSTACLES.filter((name) => Boolean(notices[name]));
  const [gravest, ...others] = obstacles;
  const tone = gravest ? 'warning' : 'brand';

  const names = installer.categories.map(format.category);
  const area = { km: installer.radiusKm, city: installer.city };
  const categories =
    names.length > 1
      ? t('common.and', { some: names.slice(0, -1).join(', '), last: names.at(-1) })
      : names[0];

  return (
    <>
      <Tappable
        aria-expanded={unfolded}
        style={[styles.line, { backgroundColor: colors[tones[tone].fill] }]}
        onPress={() => setUnfolded(!unfolded)}
      >
        <Row>
          <Icon
            name={gravest ? 'bell-alert-outline' : 'bell-ring-outline'}
            size={20}
            color={tones[tone].text}
          />
          <Column fill>
            <Text variant="medium" tone={tone} numberOfLines={1}>
              {gravest ? t(`alerts.obstacle.${gravest}`) : t('opportunities.area', area)}
            </Text>
          </Column>
          {others.length > 0 && (
            <Text variant="strong" tone={tone}>
              +{others.length}
            </Text>
          )}
          <Icon
            name={unfolded ? 'chevron-up' : 'chevron-down'}
            size={20}
            color={tones[tone].text}
          />
        </Row>
      </Tappable>
      {unfolded && (
        <>
          {obstacles.map((name) => (
            <Fragment key={name}>{notices[name]}</Fragment>
          ))}
          <Notice
            tone="brand"
            icon="map-marker-radius-outline"
            text={t('opportunities.coverage', { categories, ...area })}
            action={{
              label: t('opportunities.widen'),
              onPress: () => go.editInstaller(installer, 'SetupServices'),
            }}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.md, borderRadius: radii.md },
});
