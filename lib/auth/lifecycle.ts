/** How an account arrives on the phone and leaves it. */
import type { Session } from '@racord/domain/schemas/accounts';
import type { QueryCacheNotifyEvent, QueryKey } from '@tanstack/react-query';
import { z } from 'zod';

import { revokeToken } from '../api/auth';
import { queryClient, setQueryData } from '../api/cache';
import { abortCalls, call } from '../api/client';
import { codeOf, isWorthRetrying } from '../api/failure';
import { dismissBanner } from '../banner';
import { serverNow } from '../clock';
import type { DeviceServices } from '../device/types';
import { adoptGuestDraft, type Draft, findDraft, GUEST_DRAFT, setDraft } from '../draft/state';
import { beginSetup } from '../installer-setup';
import { usePreferences } from '../preferences';
import { createSavedStore, erasePersonalState } from '../saved-state';
import { type Account, savedAccount, type SessionState, useSession } from '../session';
import { dismissToast } from '../toasts';

const ACCOUNT_KEY = 'account';
/** How long a deletion that got no answer may still be on its way. */
const DELETION_MS = 60_000;

/** Whose drafts are on the phone. It outlives an expired sign-in, as they do. */
const useOwner = createSavedStore(
  {
    name: 'owner',
    personal: true,
    version: 1,
    schema: z.object({ id: z.string(), askedToDeleteAt: z.number() }).partial(),
  },
  {},
);

async function saveAccount({ secrets }: DeviceServices, account: Account): Promise<void> {
  useSession.setState({ account, expired: false });
  await secrets.setItem(ACCOUNT_KEY, JSON.stringify(account));
}

async function dropAccount(
  { secrets, notifications }: DeviceServices,
  next: SessionState,
): Promise<void> {
  useSession.setState(next, true);
  abortCalls();
  queryClient.clear();
  dismissBanner();
  dismissToast();
  await Promise.all([secrets.removeItem(ACCOUNT_KEY), notifications.dismissAll()]);
}

/** A guest's draft is spared when its writer signs in over another account's belongings. */
async function eraseBelongings(device: DeviceServices, guestDraft?: Draft): Promise<void> {
  erasePersonalState();
  setDraft(GUEST_DRAFT, guestDraft);
  await Promise.all([
    device.photoFiles.removeAll(guestDraft?.photos.map(({ key }) => key)),
    device.sharedFiles.removeAll(),
  ]);
}

/** A profile that still loads shows that the deletion failed, so a later refusal erases nothing. */
function forgetFailedDeletion(event: QueryCacheNotifyEvent): void {
  if (event.type !== 'updated' || event.action.type !== 'success') return;
  const [, path] = event.query.queryKey as QueryKey;
  const { askedToDeleteAt = Infinity } = useOwner.getState();
  if (path === '/me' && serverNow().getTime() > askedToDeleteAt + DELETION_MS)
    useOwner.setState({ askedToDeleteAt: undefined });
}

/** iOS keeps the Keychain when an app is removed, so a token with no owner is an earlier install's. */
export async function restoreSession({ secrets }: DeviceServices): Promise<void> {
  queryClient.getQueryCache().subscribe(forgetFailedDeletion);
  const saved = await secrets.getItem(ACCOUNT_KEY);
  const { data } = savedAccount.safeParse(JSON.parse(saved ?? 'null'));
  const account = data?.id === useOwner.getState().id ? data : undefined;
  useSession.setState({ account });
  if (saved && !account) await secrets.removeItem(ACCOUNT_KEY);
}

export async function beginSession(
  device: DeviceServices,
  { token, profile }: Session,
): Promise<void> {
  const { id, role, isPublished } = profile;
  if ((useOwner.getState().id ?? id) !== id) await eraseBelongings(device, findDraft(GUEST_DRAFT));
  useOwner.setState({ id }, true);
  if (role === 'client') adoptGuestDraft();
  if (isPublished === false) beginSetup(profile);
  dismissToast();
  // What a guest saw may hold people whom this account has blocked.
  queryClient.clear();
  setQueryData('account', '/me', profile);
  await saveAccount(device, { token, id, role, isPublished });
}

/** Ends a sign-in that the phone will not use. If that fails, nobody holds its token. */
export function declineSession({ token }: Session): void {
  const headers = { Authorization: `Bearer ${token}` };
  call('POST', '/auth/logout', { headers }).catch(() => undefined);
}

export async function markPublished(device: DeviceServices): Promise<void> {
  const { account } = useSession.getState();
  if (account) await saveAccount(device, { ...account, isPublished: true });
}

/** Keeps drafts for the same account's return. A late answer about an older token changes nothing. */
export async function expireSession(device: DeviceServices, token: string): Promise<void> {
  if (useSession.getState().account?.token !== token) return;
  if (useOwner.getState().askedToDeleteAt) await forgetAccount(device);
  else await dropAccount(device, { expired: true });
}

/**
 * The wish is saved first. If the reply is lost, the next call is refused, now or after a restart,
 * and that then means "deleted" instead of "sign in again".
 */
export async function deleteAccount(device: DeviceServices): Promise<void> {
  useOwner.setState({ askedToDeleteAt: serverNow().getTime() });
  try {
    await call('DELETE', '/account');
  } catch (failure) {
    if (isWorthRetrying(failure)) await call('GET', '/me');
    else if (codeOf(failure) !== 'cancelled') useOwner.setState({ askedToDeleteAt: undefined });
    throw failure;
  }
  await forgetAccount(device);
}

/** Leaves nothing of the account on the phone. */
async function forgetAccount(device: DeviceServices): Promise<void> {
  usePreferences.setState({ browsesAsGuest: false });
  await Promise.all([dropAccount(device, {}), eraseBelongings(device)]);
}

/** Works offline too: the only copy of the token goes, and the server's record of it expires. */
export async function signOut(device: DeviceServices): Promise<void> {
  await Promise.allSettled([revokeToken(), forgetAccount(device)]);
}
