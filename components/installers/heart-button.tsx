import { type ReactNode, useEffect } from 'react';

import { IconButton } from '@/components/ui/button';
import { useGo } from '@/hooks/use-go';
import { useWords } from '@/hooks/use-words';
import { useFavourite, useSetFavourite } from '@/lib/api/favourites';
import { useAccount } from '@/lib/session';

/** `saveOnArrival` finishes the tap of a guest who has just signed in. */
export function HeartButton({
  id,
  saveOnArrival,
}: {
  id: string;
  saveOnArrival?: boolean;
}): ReactNode {
  const { t } = useWords();
  const go = useGo();
  const role = useAccount()?.role;
  const stored = useFavourite(id).data?.saved;
  const { mutate: save, isPending, variables: wanted } = useSetFavourite(id);
  const saved = isPending ? wanted : stored;

  useEffect(() => {
    if (saveOnArrival && role === 'client') save(true);
  }, [saveOnArrival, role, save]);

  if (role === 'installer') return null;
  return (
    <IconButton
      filled
      icon={saved ? 'heart' : 'heart-outline'}
      color={saved ? 'error' : 'ink'}
      label={t(saved ? 'favourites.remove' : 'favourites.add')}
      onPress={() =>
        role
          ? save(!saved)
          : go.signInFirst({ name: 'Installer', params: { id, saveOnArrival: true } })
      }
    />
  );
}
