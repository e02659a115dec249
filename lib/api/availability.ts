import { type InactivePeriod, mergePeriods } from '@racord/domain/inactive-periods';
import { LIMITS } from '@racord/domain/limits';
import type { Profile } from '@racord/domain/schemas/accounts';
import type { Slot } from '@racord/domain/schemas/availability';
import type { Page } from '@racord/domain/schemas/envelopes';
import type { SentApplication } from '@racord/domain/schemas/requests';
import { hashKey, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { fetchProfile } from './account';
import { SENT_APPLICATIONS_PATH } from './applications';
import { setQueryData } from './cache';
import { call } from './client';
import { useApiMutation } from './mutations';
import { useApiQuery } from './queries';

/** `onSaved` runs even if the screen has been left meanwhile. */
export function useSaveSchedule(onSaved?: () => void): UseMutationResult<unknown, Error, Slot[]> {
  return useApiMutation({
    mutationFn: saveSchedule,
    invalidates: ['installers'],
    onSuccess: onSaved,
  });
}

export function saveSchedule(slots: Slot[]): Promise<void> {
  return call('PUT', '/me/schedule', { body: { slots } });
}

/**
 * The call replaces all the periods, so `change` is applied to what the server holds at that moment.
 * A period that was planned on another phone is then never erased.
 */
export function useChangePeriods<Variables = void>(
  change: (kept: InactivePeriod[], variables: Variables) => InactivePeriod[],
  onSaved?: () => void,
): UseMutationResult<Profile, Error, Variables> {
  return useApiMutation({
    async mutationFn(variables: Variables): Promise<Profile> {
      const profile = await fetchProfile();
      const body = { periods: change(profile.inactivePeriods ?? [], variables) };
      const { periods } = await call<typeof body>('PUT', '/me/inactive-periods', { body });
      return { ...profile, inactivePeriods: periods };
    },
    async recover(variables) {
      const profile = await fetchProfile();
      const kept = profile.inactivePeriods ?? [];
      return hashKey(mergePeriods(change(kept, variables))) === hashKey(kept) ? profile : undefined;
    },
    onSuccess(profile) {
      setQueryData('account', '/me', profile);
      onSaved?.();
    },
    invalidates: ['account', 'installers', 'requests'],
  });
}

async function allInGroup(
  group: string,
  signal: AbortSignal,
  cursor?: string,
): Promise<SentApplication[]> {
  const query = { group, cursor, limit: LIMITS.page.max };
  const { items, nextCursor } = await call<Page<SentApplication>>('GET', SENT_APPLICATIONS_PATH, {
    query,
    signal,
  });
  return nextCursor ? [...items, ...(await allInGroup(group, signal, nextCursor))] : items;
}

/** Every application that a client is counting on: the accepted ones, then the pending. */
export function useCommitments(): UseQueryResult<SentApplication[]> {
  const group = ['to_do', 'waiting'];
  return useApiQuery<SentApplication[]>('requests', SENT_APPLICATIONS_PATH, {
    query: { group },
    queryFn: async ({ signal }) =>
      (await Promise.all(group.map((one) => allInGroup(one, signal)))).flat(),
    // A list from an earlier visit could lack the very one that matters.
    gcTime: 0,
  });
}
