import { findDraft, GUEST_DRAFT, useDrafts } from '../draft/state';
import { draftScreens, REQUESTS_TAB } from '../draft/steps';
import { setupScreens, useSetup } from '../installer-setup';
import { usePreferences } from '../preferences';
import type { Destination } from '../routes';
import { type Account, useSession } from '../session';

/** The draft for which the camera or library was open when the system closed the app. */
function interruptedDraft(account: Account | undefined): Destination[] {
  const { pickingFor: id } = useDrafts.getState();
  const isOwn = id === GUEST_DRAFT ? !account : account?.role === 'client';
  return id && isOwn && findDraft(id) ? draftScreens(id, 'DraftDescription') : [];
}

/** The stack with which the app opens, at its start and after each sign-in or sign-out. */
export function firstScreens(): Destination[] {
  const { account, expired, heading } = useSession.getState();
  if (!account) {
    if (expired) return [{ name: 'Welcome' }, { name: 'SignIn' }];
    const { browsesAsGuest } = usePreferences.getState();
    return [{ name: browsesAsGuest ? 'Tabs' : 'Welcome' }, ...interruptedDraft(account)];
  }
  if (account.isPublished === false) return setupScreens(useSetup.getState().step);
  if (heading?.name === 'DraftSummary')
    return account.role === 'client' ? [REQUESTS_TAB, heading] : [{ name: 'Tabs' }];
  return [{ name: 'Tabs' }, ...(heading ? [heading] : interruptedDraft(account))];
}
