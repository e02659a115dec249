import type { Profile } from '@racord/domain/schemas/accounts';
import type { InstallerProfile } from '@racord/domain/schemas/installers';
import type { UseMutationResult } from '@tanstack/react-query';

import { i18n } from '../i18n';
import {
  changeSetup,
  followProfile,
  profileBody,
  type Setup,
  usualSlots,
} from '../installer-setup';
import { useAccount } from '../session';
import { showToast } from '../toasts';
import { fetchProfile } from './account';
import { saveSchedule } from './availability';
import { setQueryData } from './cache';
import { call } from './client';
import { useApiMutation } from './mutations';

const useOwnPath = (): string => `/installers/${useAccount()?.id ?? ''}`;

/** Ends setup. It never overwrites a profile that was published meanwhile, on this phone or another. */
export function usePublishProfile(): UseMutationResult<unknown, Error, Setup> {
  const path = useOwnPath();
  return useApiMutation({
    async mutationFn(setup: Setup): Promise<Profile> {
      const profile = await fetchProfile();
      if (profile.isPublished) return profile;
      await saveSchedule(usualSlots(setup.hours));
      changeSetup({ sent: true });
      await call('PUT', path, { body: profileBody(setup) });
      return { ...profile, isPublished: true };
    },
    async recover() {
      const profile = await fetchProfile();
      return profile.isPublished ? profile : undefined;
    },
    onSuccess: (profile) => setQueryData('account', '/me', profile),
    invalidates: ['account', 'installers', 'requests'],
  });
}

export function useSaveProfile(): UseMutationResult<unknown, Error, Setup> {
  const path = useOwnPath();
  return useApiMutation({
    mutationFn: (setup: Setup) => call<InstallerProfile>('PUT', path, { body: profileBody(setup) }),
    onSuccess(published, sent) {
      setQueryData('installers', path, published);
      followProfile(published, sent);
      showToast(i18n.t('setup.saved'));
    },
    invalidates: ['account', 'installers', 'requests'],
  });
}
