import type { Block } from '@racord/domain/schemas/trust';
import type { ReactNode } from 'react';

import { PagedList } from '@/components/data/paged-list';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { BackHeader } from '@/components/ui/header';
import { IconTile } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/use-now';
import { useSubmit } from '@/hooks/use-submit';
import { useWords } from '@/hooks/use-words';
import { useBlocks, useUnblock } from '@/lib/api/trust';
import { tones } from '@/lib/theme/colors';
import { showToast } from '@/lib/toasts';

function BlockItem({ block, now }: { block: Block; now: Date }): ReactNode {
  const { t, format } = useWords();
  const mutation = useUnblock(block.id);
  const unblock = useSubmit(mutation, () => undefined, {
    onSuccess: () => showToast(t('block.undone')),
  });
  return (
    <Card>
      <Row gap="md">
        <IconTile round name="account-cancel-outline" look={tones.neutral} />
        <Column fill>
          <Text variant="strong">{block.label || t('erasedRequest')}</Text>
          <Text variant="meta" color="secondary">
            {t(`block.source.${block.subject}`, '')} · {format.day(block.createdAt, now)}
          </Text>
        </Column>
      </Row>
      <Button
        compact
        needsNetwork
        kind="secondary"
        label={t('block.undo')}
        busy={mutation.isPending}
        onPress={unblock}
      />
    </Card>
  );
}

export default function BlocksScreen(): ReactNode {
  const { t } = useWords();
  const now = useNow();
  const query = useBlocks();
  return (
    <Screen header={<BackHeader title={t('block.list')} />}>
      <PagedList
        query={query}
        items={query.data}
        empty={<EmptyState drawing="pipes" title={t('block.empty')} hint={t('block.emptyHint')} />}
        renderItem={(block) => <BlockItem block={block} now={now} />}
      />
    </Screen>
  );
}
