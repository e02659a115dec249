import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import { useOnline } from '@/hooks/use-online';
import type { SearchResults } from '@/hooks/use-search-results';
import { useWords } from '@/hooks/use-words';

interface Props extends Pick<SearchResults, 'query'> {
  city: string | undefined;
}

/** Without it, a list that failed would read as if nobody else came to the town. */
export function VisitorsFailure({ city, query }: Props): ReactNode {
  const { t } = useWords();
  const retry = { label: t('common.retry'), onPress: () => void query.refetch() };
  return (
    <Notice
      tone="warning"
      icon="alert-outline"
      text={t('search.alsoComeFailed', { city })}
      action={useOnline() ? retry : undefined}
    />
  );
}
