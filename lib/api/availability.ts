import type { InactivePeriod } from '@racord/domain/inactive-period';
import type { Slot } from '@racord/domain/schemas/availability';
import type { UseMutationResult } from '@tanstack/react-query';

import { call } from './client';
import { useApiMutation } from './mutations';

export function useSaveSchedule(): UseMutationResult<unknown, Error, Slot[]> {
  return useApiMutation({
    mutationFn: (slots) => call('PUT', '/me/schedule', { body: { slots } }),
    invalidates: ['installers'],
  });
}

export function useSetInactivePeriod(): UseMutationResult<unknown, Error, InactivePeriod> {
  return useApiMutation({
    mutationFn: (body) => call('PUT', '/me/inactive', { body }),
    invalidates: ['account', 'installers'],
  });
}
