import type { ReactNode } from 'react';

import { EmptyState, Loading } from '@/components/ui/states';
import { useOnline } from '@/hooks/use-online';
import { useWords } from '@/hooks/use-words';
import { codeOf, describeFailure } from '@/lib/api/failure';

interface Props {
  query: { error: unknown; isFetching: boolean; refetch: () => Promise<unknown> };
  /** What to say if the thing no longer exists. */
  gone?: { title: string; hint: string };
}

/** Stands in for data that has not come: loading, offline, gone or failed. */
export function Awaiting({ query, gone }: Props): ReactNode {
  const { t } = useWords();
  const online = useOnline();
  if (!online)
    return (
      <EmptyState
        drawing="pipes"
        title={t('common.needsNetwork')}
        hint={t('common.loadsWhenOnline')}
      />
    );
  if (!query.error || query.isFetching) return <Loading />;
  if (gone && codeOf(query.error) === 'not_found') return <EmptyState drawing="search" {...gone} />;
  return (
    <EmptyState
      drawing="pipes"
      title={t('common.loadFailed')}
      hint={describeFailure(query.error)}
      action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
    />
  );
}
