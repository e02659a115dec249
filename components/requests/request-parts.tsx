/** The parts of a request that both roles see. */
import type { RequestSummary } from '@racord/domain/schemas/requests';
import type { ReactNode } from 'react';

import { CategoryTile } from '@/components/installers/category-tile';
import { Gallery } from '@/components/photos/gallery';
import { Card } from '@/components/ui/card';
import { Fact } from '@/components/ui/labels';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useGo } from '@/hooks/use-go';
import { useWords } from '@/hooks/use-words';
import { cityLabel } from '@/lib/places';

import { StatusBadge } from './status-badge';

interface Props {
  request: RequestSummary & { distanceKm?: number | null };
  /** Shown under the facts. */
  badges?: ReactNode;
}

function RequestHead({ request, badges }: Props): ReactNode {
  const { t, format } = useWords();
  const { distanceKm = null } = request;
  return (
    <>
      <Row top gap="md">
        <CategoryTile category={request.category} />
        <Column fill>
          <Text variant="cardTitle">{format.requestTitle(request)}</Text>
          <Text color="secondary">{t(`category.${request.category}`)}</Text>
        </Column>
      </Row>
      <Column gap="xs">
        <Fact icon="map-marker-outline">
          {cityLabel(request)}
          {distanceKm !== null && ` · ${format.distance(distanceKm)}`}
        </Fact>
        <Fact icon="clock-outline">{format.window(request)}</Fact>
      </Column>
      {badges && <Row wrap>{badges}</Row>}
    </>
  );
}

/** A request's card in a list. It opens the request. */
export function RequestItem({ onOpen, ...head }: Props & { onOpen?: () => void }): ReactNode {
  const go = useGo();
  return (
    <Card
      role="link"
      onPress={() => {
        onOpen?.();
        go.navigate('Request', { id: head.request.id });
      }}
    >
      <RequestHead {...head} />
    </Card>
  );
}

export function RequestOverview({ request }: Pick<Props, 'request'>): ReactNode {
  return (
    <Card>
      <RequestHead request={request} badges={<StatusBadge status={request.status} />} />
      {request.description !== '' && <Text selectable>{request.description}</Text>}
      <Gallery photos={request.photos} />
    </Card>
  );
}
