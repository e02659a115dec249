import type { ReactNode } from 'react';

import { EmptyState, Loading } from '@/components/ui/states';
import { useOnline } from '@/hooks/use-online';
import { useWords } from '@/hooks/use-words';
import { codeOf, describeFailure } from '@/lib/api/failure';

interface Props {
  read: { error: unknown; isFetching: boolean; refetch: () => Promise<unknown> };
  /** What to say if the thing no longer exists. */
  gone?: { title: string; hint: string };
}

/** Stands in for data that has not come: loading, offline, gone or failed. */
export function Awaiting({ read, gone }: Props): ReactNode {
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
  if (!read.error || read.isFetching) return <Loading />;
  if (gone && codeOf(read.error) === 'not_found') return <EmptyState drawing="search" {...gone} />;
  return (
    <EmptyState
      drawing="pipes"
      title={t('common.loadFailed')}
      hint={describeFailure(read.error)}
      action={{ label: t('common.retry'), onPress: () => void read.refetch() }}
    />
  );
}
