import type { ClientRequest, ReceivedApplication } from '@racord/domain/schemas/requests';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Rating } from '@/components/installers/installer-facts';
import { StatusBadge } from '@/components/requests/status-badge';
import { ReportButton } from '@/components/trust/report-button';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Segments } from '@/components/ui/segments';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useGo } from '@/hooks/use-go';
import { useNow } from '@/hooks/use-now';
import { useWords } from '@/hooks/use-words';
import {
  APPLICATION_SORTS,
  type ApplicationSort,
  isPending,
  priceRange,
  sortApplications,
} from '@/lib/requests/applications';
import { applicationBadge, type RequestState } from '@/lib/requests/state';
import { isListedAt } from '@/lib/search/availability';
import { replaceSavedCard } from '@/lib/search/saved-cards';
import { space } from '@/lib/theme';

import { FoldedMessage, Price } from './application-text';
import { CompactCallButton } from './compact-call-button';

function ApplicationCard({
  application,
  children,
}: {
  application: ReceivedApplication;
  /** Shown on the last line, across from the flag. */
  children: ReactNode;
}): ReactNode {
  const { format } = useWords();
  const go = useGo();
  const { installer } = application;
  return (
    <Card style={styles.card}>
      <Tappable role="link" onPress={() => go.navigate('Installer', { id: installer.id })}>
        <Row gap="md">
          <Avatar person={installer} size={44} />
          <Column fill>
            <Row spread wrap gap="xs">
              <Text variant="strong" numberOfLines={2} style={styles.name}>
                {installer.displayName}
              </Text>
              <Price application={application} />
            </Row>
            <Row spread wrap gap="xs">
              <Rating installer={installer} />
              {installer.distanceKm !== null && (
                <Text variant="meta" color="secondary">
                  {format.distance(installer.distanceKm)}
                </Text>
              )}
            </Row>
          </Column>
        </Row>
      </Tappable>
      <FoldedMessage application={application} />
      <Row>
        <Row fill wrap>
          {children}
        </Row>
        <ReportButton
          subject="application"
          id={application.id}
          onBlocked={() => replaceSavedCard(installer.id)}
        />
      </Row>
    </Card>
  );
}

function CallApplicant({ installer }: Pick<ReceivedApplication, 'installer'>): ReactNode {
  const { t } = useWords();
  const isListed = isListedAt(installer, useNow());
  const { phone } = installer;
  const unavailable = {
    disabled: true,
    icon: 'phone-off-outline',
    label: t('application.unavailable'),
  } as const;
  return <CompactCallButton phone={phone} kind="secondary" {...(!isListed && unavailable)} />;
}

/** Applications that have had their answer. */
export function SettledApplications({
  applications,
  state,
}: {
  applications: ReceivedApplication[];
  state: RequestState;
}): ReactNode {
  return applications.map((application) => (
    <ApplicationCard key={application.id} application={application}>
      <StatusBadge badge={applicationBadge(application, state)} />
    </ApplicationCard>
  ));
}

/** The applications to choose from, small enough to be compared on one screen. */
export function PendingApplications({
  request,
  onAccept,
}: {
  request: ClientRequest;
  onAccept: (seen: ReceivedApplication) => void;
}): ReactNode {
  const { t, format } = useWords();
  const [sort, setSort] = useState<ApplicationSort>('price');
  const pending = sortApplications(request.applications.filter(isPending), sort);
  const range = priceRange(pending);
  return (
    <Column gap="sm">
      <Row spread wrap>
        <Text role="heading" variant="section">
          {t('application.count', { count: pending.length })}
        </Text>
        {range && (
          <Text variant="medium" color="secondary">
            {format.price(range.low)} – {format.price(range.high)}
          </Text>
        )}
      </Row>
      {pending.length > 1 && (
        <Segments
          options={APPLICATION_SORTS}
          value={sort}
          labelOf={(option) => t(`application.sort.${option}`)}
          onChange={setSort}
        />
      )}
      {pending.map((application) => (
        <ApplicationCard key={application.id} application={application}>
          <CallApplicant installer={application.installer} />
          {request.actions.includes('accept') && (
            <Button
              grow
              compact
              needsNetwork
              label={t('accept.yes')}
              onPress={() => onAccept(application)}
            />
          )}
        </ApplicationCard>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.md },
  // A long name gives way to the price, until large text leaves no room for both.
  name: { flexGrow: 1, flexBasis: 120 },
});
