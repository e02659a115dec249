import type {
  DeviceInput,
  Operator,
  Profile,
  ProfileChanges,
} from '@racord/domain/schemas/accounts';

import { useAccount } from '../session';
import { type Change, type Read, remember, useChange, useRead } from './cache';
import { call } from './client';

export function useProfile(): Read<Profile> {
  return useRead('account', '/me', { enabled: useAccount() !== undefined });
}

export async function changeProfile(body: ProfileChanges): Promise<void> {
  remember('account', '/me', await call<Profile>('PATCH', '/me', { body }));
}

export function useChangeProfile({ inForm = false } = {}): Change<ProfileChanges> {
  return useChange(changeProfile, { inForm });
}

export function deleteAccount(): Promise<void> {
  return call('DELETE', '/account');
}

export function registerDevice(body: DeviceInput): Promise<void> {
  return call('POST', '/devices', { body });
}

export function useOperator(): Read<Operator> {
  return useRead('account', '/operator');
}
