import { NEW_DRAFT } from '../draft/state';
import { resumeDraft } from '../draft/steps';
import { useSetup } from '../installer-setup';
import { usePreferences } from '../preferences';
import { type Destination, SETUP_STEPS } from '../routes';
import { useSession } from './session';

/** The stack with which the app opens, at its start and after each sign-in or sign-out. */
export function firstScreens(): Destination[] {
  const { account, expired, heading } = useSession.getState();
  if (!account) {
    if (expired) return [{ name: 'Welcome' }, { name: 'SignIn' }];
    return [{ name: usePreferences.getState().browsesAsGuest ? 'Tabs' : 'Welcome' }];
  }
  if (account.isPublished === false) {
    const reached = SETUP_STEPS.indexOf(useSetup.getState().step ?? 'SetupIdentity');
    return SETUP_STEPS.slice(0, reached + 1).map((name) => ({ name }));
  }
  if (heading !== 'posting') return [{ name: 'Tabs' }, ...(heading ? [heading] : [])];
  return [{ name: 'Tabs' }, ...(account.role === 'client' ? resumeDraft(NEW_DRAFT) : [])];
}
