import { Image } from 'expo-image';
import type { ReactNode } from 'react';

import { CategoryTile } from '@/components/installers/category-tile';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useAge } from '@/hooks/use-age';
import { useGo } from '@/hooks/use-go';
import { useNow } from '@/hooks/use-now';
import { makeStyles } from '@/hooks/use-theme';
import { useWords } from '@/hooks/use-words';
import type { AnyRequest } from '@/lib/api/requests';
import { resolveRequest } from '@/lib/requests/state';
import { radii, space } from '@/lib/theme';

import { RequestFacts } from './request-facts';
import { StatusBadge, UrgentBadge } from './status-badge';

const THUMBNAIL_SIZE = 48;

interface Props {
  request: AnyRequest;
  /** Shown after the request's own badges. */
  badge?: ReactNode;
  /** Shown across from the badges, in place of the request's age. */
  aside?: ReactNode;
  /** Controls of its own, under the part that opens the request. */
  children?: ReactNode;
  onOpen?: () => void;
}

/** A request in any list. */
export function RequestCard({ request, badge, aside, children, onOpen }: Props): ReactNode {
  const styles = useStyles();
  const { format } = useWords();
  const go = useGo();
  const ageOf = useAge();
  const state = resolveRequest(request, useNow());
  const [photo] = request.photos;
  return (
    <Card style={styles.stack}>
      <Tappable
        role="link"
        style={styles.stack}
        onPress={() => {
          onOpen?.();
          go.navigate('Request', { id: request.id });
        }}
      >
        <Row spread wrap>
          <Row wrap gap="xs">
            {state.isUrgent && <UrgentBadge />}
            <StatusBadge badge={state.badge} />
            {badge}
          </Row>
          {aside ?? (
            <Text variant="meta" color="secondary">
              {ageOf(request.createdAt)}
            </Text>
          )}
        </Row>
        <Row gap="md">
          {photo ? (
            <Image source={photo.thumbnailUrl} accessibilityLabel="" style={styles.thumbnail} />
          ) : (
            <CategoryTile category={request.category} size={THUMBNAIL_SIZE} />
          )}
          <Column fill>
            <Text variant="cardTitle">{format.requestTitle(request)}</Text>
            <Text color="secondary" numberOfLines={1}>
              {request.description || format.category(request.category)}
            </Text>
          </Column>
        </Row>
        <RequestFacts request={request} />
      </Tappable>
      {children}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stack: { gap: space.sm },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radii.sm,
    backgroundColor: colors.sunken,
  },
}));
