import type { Review } from '@racord/domain/schemas/reviews';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ReportButton } from '@/components/trust/report-button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useWords } from '@/hooks/use-words';
import { space } from '@/lib/theme';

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
      <Row spread style={styles.footer}>
        <Text variant="meta" color="secondary">
          {format.day(review.createdAt, now)}
        </Text>
        <ReportButton subject="review" id={review.id} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: { marginVertical: -space.md, marginRight: -space.md },
});
