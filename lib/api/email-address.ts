/** Proving and changing the account's address. */
import { addressToProve } from '@racord/domain/email';
import type { CodeState, Credentials, Profile } from '@racord/domain/schemas/accounts';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { i18n } from '../i18n';
import { showToast } from '../toasts';
import { fetchProfile } from './account';
import { setQueryData } from './cache';
import { call } from './client';
import { isRefusal } from './failure';
import { useApiMutation } from './mutations';
import { useApiQuery } from './queries';

const CODE_PATH = '/auth/email/code';

export function useCodeState(): UseQueryResult<CodeState> {
  return useApiQuery('account', CODE_PATH);
}

/** Has a code mailed, unless the last one can still be entered. */
export function useRenewCode(): UseMutationResult<CodeState, Error, void> {
  return useApiMutation({
    mutationFn: () => call<CodeState>('PUT', CODE_PATH),
    onSuccess: (state) => setQueryData('account', CODE_PATH, state),
    invalidates: ['account'],
  });
}

export function useResendCode(): UseMutationResult<unknown, Error, void> {
  return useApiMutation({
    mutationFn: () => call('POST', '/auth/email/resend'),
    invalidates: ['account'],
  });
}

export function useConfirmEmail(): UseMutationResult<Profile, Error, { code: string }> {
  return useApiMutation<Profile, { code: string }>({
    mutationFn: (body) => call('POST', '/auth/email/confirm', { body }).then(fetchProfile),
    async recover() {
      const profile = await fetchProfile();
      return profile.email && !addressToProve(profile) ? profile : undefined;
    },
    // The form goes as soon as the profile says so, too early to say this itself.
    onSuccess: () => showToast(i18n.t('email.confirmed')),
  });
}

export function useChangeEmail(): UseMutationResult<Profile, Error, Credentials> {
  return useApiMutation<Profile, Credentials>({
    mutationFn: (body) => call('PUT', '/me/email', { body }).then(fetchProfile),
    async recover({ email }, failure) {
      if (isRefusal(failure)) return undefined;
      const profile = await fetchProfile();
      return (profile.pendingEmail ?? profile.email) === email ? profile : undefined;
    },
    invalidates: ['account'],
  });
}
