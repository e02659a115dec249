import type { InstallerInput } from '@racord/domain/schemas/installers';

import { useAccount } from '../session';
import { type Change, useChange } from './cache';
import { call } from './client';

export function usePublishProfile(): Change<InstallerInput> {
  const account = useAccount();
  return useChange((body) => call('PUT', `/installers/${account?.id ?? ''}`, { body }), {
    refreshes: ['account', 'installers', 'requests'],
  });
}
