import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { type ReactNode, useEffect } from 'react';

import { SignInPrompt } from '@/components/account/sign-in-prompt';
import { PagedList } from '@/components/data/paged-list';
import { InstallerItem } from '@/components/installers/installer-item';
import { TabHeader } from '@/components/navigation/tab-header';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { useWords } from '@/hooks/use-words';
import { useFavourites } from '@/lib/api/favourites';
import type { TabRoutes } from '@/lib/routes';
import { seenFrom } from '@/lib/search/listings';
import { useSavedFavourites } from '@/lib/search/saved-cards';
import { useOrigin } from '@/lib/search/state';
import { useAccount } from '@/lib/session';

function SavedInstallers({ onSearch }: { onSearch: () => void }): ReactNode {
  const { t } = useWords();
  const origin = useOrigin();
  const query = useFavourites();
  const { refetch } = query;
  // Search has fetched them already, but that may have been a while ago.
  useEffect(() => void refetch({ cancelRefetch: false }), [refetch]);
  const { cards } = useSavedFavourites();
  const isKnown = cards.length > 0 || query.data?.length === 0;
  return (
    <PagedList
      query={query}
      items={isKnown ? cards.map((card) => seenFrom(origin, card)) : undefined}
      renderItem={(installer) => <InstallerItem installer={installer} />}
      empty={
        <EmptyState
          drawing="heart"
          title={t('favourites.empty')}
          hint={t('favourites.hint')}
          action={{ label: t('welcome.browse'), onPress: onSearch }}
        />
      }
    />
  );
}

export default function FavouritesTab({
  navigation,
}: BottomTabScreenProps<TabRoutes, 'favourites'>): ReactNode {
  const { t } = useWords();
  return (
    <Screen header={<TabHeader title={t('tabs.favourites')} />}>
      {useAccount() ? (
        <SavedInstallers onSearch={() => navigation.navigate('search')} />
      ) : (
        <SignInPrompt drawing="heart" hint={t('favourites.hint')} />
      )}
    </Screen>
  );
}
