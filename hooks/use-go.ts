import type { InstallerProfile } from '@racord/domain/schemas/installers';
import { CommonActions, useNavigation } from '@react-navigation/native';

import { type SessionState, useSession } from '@/lib/auth/session';
import { resumeDraft } from '@/lib/draft/steps';
import { beginSetup } from '@/lib/installer-setup';
import type { Navigation } from '@/lib/routes';

interface Go extends Pick<Navigation, 'navigate' | 'goBack' | 'canGoBack'> {
  /** Sends a guest to Sign-in, and afterwards on to where they were heading. */
  signInFirst: (heading?: SessionState['heading']) => void;
  openDraft: (draftId: string) => void;
  editInstaller: (published: InstallerProfile) => void;
}

/** Typed navigation for components, with the journeys that take more than one step. */
export function useGo(): Go {
  const navigation = useNavigation<Navigation>();
  return {
    navigate: navigation.navigate.bind(navigation),
    goBack: () => navigation.goBack(),
    canGoBack: () => navigation.canGoBack(),
    signInFirst(heading) {
      useSession.setState({ heading });
      navigation.navigate('SignIn');
    },
    editInstaller(published) {
      beginSetup(published);
      navigation.navigate('SetupIdentity');
    },
    openDraft(draftId) {
      for (const { name, params } of resumeDraft(draftId))
        navigation.dispatch(CommonActions.navigate(name, params));
    },
  };
}
