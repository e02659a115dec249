import { NEW_DRAFT } from '../draft/state';
import { resumeDraft } from '../draft/steps';
import { setupScreens, useSetup } from '../installer-setup';
import { usePreferences } from '../preferences';
import type { Destination } from '../routes';
import { useSession } from '../session';

/** The stack with which the app opens, at its start and after each sign-in or sign-out. */
export function firstScreens(): Destination[] {
  const { account, expired, heading } = useSession.getState();
  if (!account) {
    if (expired) return [{ name: 'Welcome' }, { name: 'SignIn' }];
    return [{ name: usePreferences.getState().browsesAsGuest ? 'Tabs' : 'Welcome' }];
  }
  if (account.isPublished === false) return setupScreens(useSetup.getState().step);
  if (heading !== 'posting') return [{ name: 'Tabs' }, ...(heading ? [heading] : [])];
  return [{ name: 'Tabs' }, ...(account.role === 'client' ? resumeDraft(NEW_DRAFT) : [])];
}
