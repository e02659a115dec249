import type { InstallerProfile } from '@racord/domain/schemas/installers';
import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';

import { resumeDraft } from '@/lib/draft/steps';
import { beginEdit, setupScreens } from '@/lib/installer-setup';
import type { Navigation, Routes, SetupStep } from '@/lib/routes';
import { type SessionState, useSession } from '@/lib/session';

interface Go {
  navigate: <Name extends keyof Routes>(
    name: Name,
    ...params: Routes[Name] extends undefined ? [] : [Routes[Name]]
  ) => void;
  goBack: () => void;
  /** Sends a guest to Sign-in, and afterwards on to where they were heading. */
  signInFirst: (heading?: SessionState['heading']) => void;
  openDraft: (draftId: string) => void;
  editInstaller: (published: InstallerProfile, step?: SetupStep) => void;
}

const idIn = (params?: object): unknown => params && 'id' in params && params.id;

/** Typed navigation for components, with the journeys that take more than one step. */
export function useGo(): Go {
  const navigation = useNavigation<Navigation>();
  // Not `getId`: it lifts a buried screen to the top, which can freeze a native stack.
  const navigate = (name: string, params?: object): void =>
    navigation.dispatch(({ routes, index }) =>
      routes[index]?.name === name && idIn(routes[index].params) !== idIn(params)
        ? StackActions.push(name, params)
        : CommonActions.navigate(name, params),
    );
  return {
    navigate,
    goBack: () => navigation.goBack(),
    signInFirst(heading) {
      useSession.setState({ heading });
      navigation.navigate('SignIn');
    },
    editInstaller(published, step) {
      beginEdit(published);
      for (const { name } of setupScreens(step)) navigate(name);
    },
    openDraft(draftId) {
      for (const { name, params } of resumeDraft(draftId)) navigate(name, params);
    },
  };
}
