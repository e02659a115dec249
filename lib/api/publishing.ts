import type { InstallerInput } from '@racord/domain/schemas/installers';
import type { UseMutationResult } from '@tanstack/react-query';

import { useAccount } from '../session';
import { call } from './client';
import { useApiMutation } from './mutations';

export function usePublishProfile(): UseMutationResult<unknown, Error, InstallerInput> {
  const account = useAccount();
  return useApiMutation({
    mutationFn: (body) => call('PUT', `/installers/${account?.id ?? ''}`, { body }),
    invalidates: ['account', 'installers', 'requests'],
  });
}
