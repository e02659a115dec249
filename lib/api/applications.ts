import type { ApplicationInput } from '@racord/domain/schemas/applications';
import type { SentApplication } from '@racord/domain/schemas/requests';
import type { UseInfiniteQueryResult, UseMutationResult } from '@tanstack/react-query';

import { call } from './client';
import { useApiMutation } from './mutations';
import { useApiInfiniteQuery } from './queries';

export function useSentApplications(): UseInfiniteQueryResult<SentApplication[]> {
  return useApiInfiniteQuery('requests', '/applications/mine');
}

export function useApply(requestId: string): UseMutationResult<unknown, Error, ApplicationInput> {
  return useApiMutation({
    mutationFn: (body) => call('POST', `/requests/${requestId}/applications`, { body }),
    invalidates: ['requests'],
  });
}

export function useWithdraw(applicationId: string): UseMutationResult<unknown, Error, void> {
  return useApiMutation({
    mutationFn: () => call('POST', `/applications/${applicationId}/withdraw`),
    invalidates: ['requests'],
  });
}
