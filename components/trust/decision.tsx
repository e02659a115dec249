/** What the operator decided, and how to contest it. */
import { MODERATION, type NoticeFacts, noticeText } from '@racord/domain/wording/moderation';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { Badge } from '@/components/ui/labels';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/use-now';
import { useWords } from '@/hooks/use-words';
import { useOperator } from '@/lib/api/account';

interface Props {
  notice: NoticeFacts & { createdAt: string };
  isNew?: boolean;
}

export function DecisionCard({ notice, isNew }: Props): ReactNode {
  const { t, format, language } = useWords();
  const now = useNow();
  const { title, lines } = noticeText(language, notice);
  return (
    <Card>
      <Text role="heading" variant="cardTitle">
        {title}
      </Text>
      <Column gap="sm">
        {lines.map((line) => (
          <Text key={line}>{line}</Text>
        ))}
      </Column>
      <Row spread wrap>
        <Text variant="meta" color="secondary">
          {format.day(notice.createdAt, now)}
        </Text>
        {isNew && <Badge tone="brand" label={t('notices.isNew')} />}
      </Row>
    </Card>
  );
}

export function Redress(): ReactNode {
  const { language } = useWords();
  const operator = useOperator().data;
  return (
    operator && (
      <Text selectable variant="meta" color="secondary">
        {MODERATION[language].redress(operator.contact)}
      </Text>
    )
  );
}
