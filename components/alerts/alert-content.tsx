import type { AlertType } from '@racord/domain/alerts';
import type { Alert } from '@racord/domain/schemas/alerts';
import type { ReactNode } from 'react';

import { UrgentBadge } from '@/components/requests/status-badge';
import { type IconName, IconTile } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/use-now';
import { useWords } from '@/hooks/use-words';
import { describeAlert } from '@/lib/alerts/describe';
import { type Tone, tones } from '@/lib/theme/colors';

const LOOKS: Record<AlertType | 'unknown', [IconName, Tone]> = {
  new_request_nearby: ['map-marker-radius-outline', 'info'],
  new_application: ['account-wrench-outline', 'info'],
  application_accepted: ['check-circle-outline', 'good'],
  application_rejected: ['close-circle-outline', 'neutral'],
  request_cancelled: ['cancel', 'danger'],
  request_updated: ['pencil-outline', 'warning'],
  request_expired: ['clock-alert-outline', 'neutral'],
  application_updated: ['pencil-outline', 'info'],
  no_offers_yet: ['phone-outline', 'warning'],
  installer_backed_out: ['account-cancel-outline', 'danger'],
  window_ended: ['help-circle-outline', 'brand'],
  review_received: ['star-outline', 'warning'],
  unknown: ['bell-outline', 'neutral'],
};

interface Props {
  alert: Alert;
  /** A banner says first what has happened. In a list of look-alikes, the request's title leads. */
  leadsWith: 'headline' | 'title';
  footnote?: string;
}

/** An alert as both the banner and the list show it. */
export function AlertContent({ alert, leadsWith, footnote }: Props): ReactNode {
  const { t, format } = useWords();
  const { type, headline, isUrgent } = describeAlert(t, alert, useNow());
  const [icon, tone] = LOOKS[type ?? 'unknown'];
  const title = format.requestTitle(alert);
  const [first, second] = leadsWith === 'title' ? [title, headline] : [headline, title];
  return (
    <Row fill top gap="md">
      <IconTile round name={icon} look={tones[tone]} size={48} />
      <Column fill gap="xs">
        <Text variant="strong">{first}</Text>
        <Row wrap>
          {isUrgent && <UrgentBadge />}
          <Text numberOfLines={leadsWith === 'headline' ? 2 : undefined}>{second}</Text>
        </Row>
        <Text variant="meta" color="secondary">
          {format.alertFacts(alert)}
        </Text>
        {footnote && (
          <Text variant="meta" color="secondary">
            {footnote}
          </Text>
        )}
      </Column>
    </Row>
  );
}
