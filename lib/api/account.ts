import type {
  DeviceInput,
  Operator,
  Profile,
  ProfileChanges,
} from '@racord/domain/schemas/accounts';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '../session';
import { setQueryData } from './cache';
import { call } from './client';
import { useApiMutation } from './mutations';
import { useApiQuery } from './queries';

/** A busy installer's export runs to megabytes. */
const EXPORT_TIMEOUT_MS = 120_000;

export async function fetchProfile(): Promise<Profile> {
  const profile = await call<Profile>('GET', '/me');
  setQueryData('account', '/me', profile);
  return profile;
}

export function useProfile(): UseQueryResult<Profile> {
  return useApiQuery('account', '/me', { enabled: useAccount() !== undefined });
}

export async function changeProfile(body: ProfileChanges): Promise<void> {
  setQueryData('account', '/me', await call<Profile>('PATCH', '/me', { body }));
}

export function useChangeProfile(): UseMutationResult<unknown, Error, ProfileChanges> {
  return useApiMutation({ mutationFn: changeProfile });
}

export function fetchExport(): Promise<object> {
  return call('GET', '/me/export', { timeoutMs: EXPORT_TIMEOUT_MS });
}

export function registerDevice(body: DeviceInput): Promise<void> {
  return call('POST', '/devices', { body });
}

export function useOperator(): UseQueryResult<Operator> {
  return useApiQuery('account', '/operator');
}
