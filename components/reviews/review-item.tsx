import type { Review } from '@racord/domain/schemas/reviews';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useWords } from '@/hooks/use-words';

import { Stars } from './stars';

export function ReviewItem({ review, now }: { review: Review; now: Date }): ReactNode {
  const { t, format } = useWords();
  return (
    <Card>
      <Row spread wrap>
        <Text variant="strong">{review.authorName ?? t('review.anonymous')}</Text>
        <Stars value={review.stars} />
      </Row>
      {review.comment && <Text>{review.comment}</Text>}
      <Text variant="meta" color="secondary">
        {format.day(review.createdAt, now)}
      </Text>
    </Card>
  );
}
