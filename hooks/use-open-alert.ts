import { useMarkRead } from '@/lib/api/alerts';
import { destinationOf } from '@/lib/routes';
import { useAccount } from '@/lib/session';

import { useGo } from './use-go';
import { useSubmit } from './use-submit';

/** Follows an alert's link, through Sign-in if need be. With an id, it also marks the alert read. */
export function useOpenAlert(): (alert: { id?: string; link: string }) => void {
  const go = useGo();
  const account = useAccount();
  const markRead = useSubmit(useMarkRead(), (id: string) => ({ ids: [id] }));
  return ({ id, link }) => {
    const destination = destinationOf(link);
    if (!destination) return;
    if (account && id) markRead(id);
    if (account) go.navigate(destination.name, destination.params);
    else go.signInFirst(destination);
  };
}
