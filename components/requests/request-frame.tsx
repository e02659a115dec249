import type { ClientRequest, InstallerRequest } from '@racord/domain/schemas/requests';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';

import { Awaiting } from '@/components/data/awaiting';
import { BackHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { Scroller } from '@/components/ui/scroller';
import { useWords } from '@/hooks/use-words';
import { markRequestRead } from '@/lib/api/alerts';
import { stillThere } from '@/lib/api/queries';
import { useRequest } from '@/lib/api/requests';

interface Props<View> {
  id: string;
  footer: (request: View) => ReactNode;
  children: (request: View) => ReactNode;
}

/** Request Detail for either role: loads the request and keeps it fresh while it is on screen. */
export function RequestFrame<View extends ClientRequest | InstallerRequest>({
  id,
  footer,
  children,
}: Props<View>): ReactNode {
  const { t } = useWords();
  const query = useRequest<View>(id, useIsFocused());
  const request = stillThere(query);
  useEffect(() => {
    if (query.isSuccess) markRequestRead(id);
  }, [query.isSuccess, id]);
  return (
    <Screen header={<BackHeader title={t('request.title')} />} footer={request && footer(request)}>
      <Scroller>
        {request ? (
          children(request)
        ) : (
          <Awaiting query={query} gone={t('request.gone', { returnObjects: true })} />
        )}
      </Scroller>
    </Screen>
  );
}
