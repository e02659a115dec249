import type { Notice } from '@racord/domain/schemas/trust';
import { type ReactNode, useEffect, useState } from 'react';

import { PagedList } from '@/components/data/paged-list';
import { DecisionCard, Redress } from '@/components/trust/decision';
import { BackHeader } from '@/components/ui/header';
import { Column } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { useWords } from '@/hooks/use-words';
import { markNoticeRead, useNotices } from '@/lib/api/trust';

/** It counts as read once it is drawn, and keeps its badge until the screen is left. */
function NoticeItem({ notice, isLast }: { notice: Notice; isLast: boolean }): ReactNode {
  const [isNew] = useState(!notice.read);
  useEffect(() => {
    if (isNew) markNoticeRead(notice.id);
  }, [isNew, notice.id]);
  return (
    <Column gap="lg">
      <DecisionCard notice={notice} isNew={isNew} />
      {isLast && <Redress />}
    </Column>
  );
}

export default function NoticesScreen(): ReactNode {
  const { t } = useWords();
  const query = useNotices();
  return (
    <Screen header={<BackHeader title={t('notices.title')} />}>
      <PagedList
        query={query}
        items={query.data}
        empty={
          <EmptyState drawing="bell" title={t('notices.empty')} hint={t('notices.emptyHint')} />
        }
        renderItem={(notice) => (
          <NoticeItem notice={notice} isLast={notice === query.data?.at(-1)} />
        )}
      />
    </Screen>
  );
}
