import type { InstallerCard } from '@racord/domain/schemas/installers';
import { type ReactNode, useEffect, useEffectEvent } from 'react';

import { IconButton } from '@/components/ui/button';
import { useGo } from '@/hooks/use-go';
import { useSubmit } from '@/hooks/use-submit';
import { useWords } from '@/hooks/use-words';
import { useFavourite, useSetFavourite } from '@/lib/api/favourites';
import { useSavedFavourites } from '@/lib/search/saved-cards';
import { useAccount } from '@/lib/session';

/** `saveOnArrival` finishes the tap of a guest who has just signed in. */
export function HeartButton({
  installer,
  saveOnArrival,
}: {
  installer: InstallerCard;
  saveOnArrival?: boolean;
}): ReactNode {
  const { t } = useWords();
  const { id } = installer;
  const go = useGo();
  const role = useAccount()?.role;
  const lastKnown = useSavedFavourites(({ cards }) => cards.some((card) => card.id === id));
  const stored = useFavourite(id).data?.saved ?? (role === 'client' && lastKnown);
  const mutation = useSetFavourite(installer);
  const save = useSubmit(mutation, (wanted: boolean) => wanted);
  const saved = mutation.isPending ? mutation.variables : stored;

  const finishTap = useEffectEvent(() => save(true));
  useEffect(() => {
    if (saveOnArrival && role === 'client') finishTap();
  }, [saveOnArrival, role]);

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
