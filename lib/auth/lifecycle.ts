/** How an account arrives on the phone and leaves it. */
import type { Session } from '@racord/domain/schemas/accounts';

import { revokeToken } from '../api/auth';
import { queryClient, remember } from '../api/cache';
import { dismissBanner } from '../banner';
import type { DeviceServices } from '../device/types';
import { beginSetup } from '../installer-setup';
import { usePreferences } from '../preferences';
import { createSavedStore, erasePersonalState } from '../saved-state';
import { type Account, type SessionState, useSession } from '../session';
import { dismissToast } from '../toasts';

const ACCOUNT_KEY = 'account';

/** Whose drafts are on the phone. It outlives an expired sign-in, as they do. */
const useOwner = createSavedStore<{ id?: string }>({ name: 'owner', personal: true }, {});

async function saveAccount({ secrets }: DeviceServices, account: Account): Promise<void> {
  useSession.setState({ account, expired: false });
  await secrets.setItem(ACCOUNT_KEY, JSON.stringify(account));
}

async function dropAccount(
  { secrets, notifications }: DeviceServices,
  next: SessionState,
): Promise<void> {
  useSession.setState(next, true);
  queryClient.clear();
  dismissBanner();
  dismissToast();
  await Promise.all([secrets.removeItem(ACCOUNT_KEY), notifications.dismissAll()]);
}

function eraseBelongings({ photoFiles }: DeviceServices): Promise<void> {
  erasePersonalState();
  return photoFiles.removeAll();
}

export async function restoreSession({ secrets }: DeviceServices): Promise<void> {
  const saved = await secrets.getItem(ACCOUNT_KEY);
  useSession.setState({ account: saved ? (JSON.parse(saved) as Account) : undefined });
}

export async function beginSession(
  device: DeviceServices,
  { token, profile }: Session,
): Promise<void> {
  const { id, role, isPublished } = profile;
  if ((useOwner.getState().id ?? id) !== id) await eraseBelongings(device);
  useOwner.setState({ id });
  if (isPublished === false) beginSetup(profile);
  dismissToast();
  remember('account', '/me', profile);
  await saveAccount(device, { token, id, role, isPublished });
}

export async function markPublished(device: DeviceServices): Promise<void> {
  const { account } = useSession.getState();
  if (account) await saveAccount(device, { ...account, isPublished: true });
}

/** Keeps drafts for the same account's return. A late answer about an older token changes nothing. */
export async function expireSession(device: DeviceServices, token: string): Promise<void> {
  if (useSession.getState().account?.token === token) await dropAccount(device, { expired: true });
}

/** Leaves nothing of the account on the phone. */
export async function forgetAccount(device: DeviceServices): Promise<void> {
  usePreferences.setState({ browsesAsGuest: false });
  await Promise.all([dropAccount(device, {}), eraseBelongings(device)]);
}

/** Works offline too: the only copy of the token goes, and the server's record of it expires. */
export async function signOut(device: DeviceServices): Promise<void> {
  await Promise.allSettled([revokeToken(), forgetAccount(device)]);
}
