import type { ReactNode } from 'react';

import { PagedList } from '@/components/data/paged-list';
import { InstallerItem } from '@/components/installers/installer-item';
import { BackHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useWords } from '@/hooks/use-words';
import { useTopRated } from '@/lib/api/installers';
import { useOrigin } from '@/lib/search/state';

export default function TopRatedScreen(): ReactNode {
  const { t } = useWords();
  const query = useTopRated(useOrigin());
  return (
    <Screen header={<BackHeader title={t('topRated.title')} />}>
      <PagedList
        query={query}
        items={query.data}
        header={<Text color="secondary">{t('topRated.rule')}</Text>}
        renderItem={(installer) => <InstallerItem installer={installer} />}
        empty={
          <EmptyState
            drawing="heart"
            title={t('topRated.empty')}
            hint={t('review.onlyAfterJobs')}
          />
        }
      />
    </Screen>
  );
}
