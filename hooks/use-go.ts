import type { InstallerProfile } from '@racord/domain/schemas/installers';
import { CommonActions, useNavigation } from '@react-navigation/native';

import { type SessionState, useSession } from '@/lib/auth/session';
import { resumeDraft } from '@/lib/draft/steps';
import { beginSetup, clearSetup } from '@/lib/installer-setup';
import type { Navigation, Routes } from '@/lib/routes';

interface Go {
  navigate: <Name extends keyof Routes>(
    name: Name,
    ...params: Routes[Name] extends undefined ? [] : [Routes[Name]]
  ) => void;
  goBack: () => void;
  /** Sends a guest to Sign-in, and afterwards on to where they were heading. */
  signInFirst: (heading?: SessionState['heading']) => void;
  openDraft: (draftId: string) => void;
  editInstaller: (published: InstallerProfile) => void;
}

/** Typed navigation for components, with the journeys that take more than one step. */
export function useGo(): Go {
  const navigation = useNavigation<Navigation>();
  const navigate = (name: string, params?: object): void =>
    navigation.dispatch(CommonActions.navigate(name, params));
  return {
    navigate,
    goBack: () => navigation.goBack(),
    signInFirst(heading) {
      useSession.setState({ heading });
      navigation.navigate('SignIn');
    },
    editInstaller(published) {
      clearSetup();
      beginSetup(published);
      navigation.navigate('SetupIdentity');
    },
    openDraft(draftId) {
      for (const { name, params } of resumeDraft(draftId)) navigate(name, params);
    },
  };
}
