import type { ReactNode } from 'react';

import { CategoryTile } from '@/components/installers/category-tile';
import type { IconName } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useAge } from '@/hooks/use-age';
import { useWords } from '@/hooks/use-words';
import type { AnyRequest } from '@/lib/api/requests';
import type { BadgeName, RequestState } from '@/lib/requests/state';
import type { Tone } from '@/lib/theme/colors';

import { StatusBadge, UrgentBadge } from './status-badge';

const LOOKS: Partial<Record<BadgeName, [IconName, Tone]>> = {
  pending: ['timer-sand', 'brand'],
  accepted: ['check-circle-outline', 'good'],
  assigned: ['check-circle-outline', 'good'],
  awaitsOutcome: ['help-circle-outline', 'brand'],
  backedOut: ['account-cancel-outline', 'danger'],
  awaitsReview: ['star-outline', 'good'],
  completed: ['check-circle-outline', 'good'],
  cancelled: ['cancel', 'neutral'],
  expired: ['clock-alert-outline', 'neutral'],
};

/** The top of Request Detail: which request this is, and how things stand. */
export function RequestHeading({
  request,
  state: { badge, heading, isOpen, isUrgent },
}: {
  request: AnyRequest;
  state: RequestState;
}): ReactNode {
  const { t, format } = useWords();
  const ageOf = useAge();
  const count = request.view === 'owner' ? 0 : request.applicationCount;
  const [icon, tone] = LOOKS[badge] ?? ['information-outline', 'neutral'];
  return (
    <>
      <Row top gap="md">
        <CategoryTile category={request.category} size={48} />
        <Column fill gap="xs">
          <Text role="heading" variant="cardTitle">
            {format.requestTitle(request)}
          </Text>
          <Row wrap gap="xs">
            {isUrgent && <UrgentBadge />}
            <StatusBadge badge={badge} />
            {isOpen && (
              <Text variant="meta" color="secondary">
                {ageOf(request.createdAt)}
                {count > 0 && ` · ${t('application.count', { count })}`}
              </Text>
            )}
          </Row>
        </Column>
      </Row>
      {heading && (
        <Notice icon={icon} tone={tone} {...t(`heading.${heading}`, { returnObjects: true })} />
      )}
    </>
  );
}
