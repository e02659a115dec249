import type { ApplicationInput } from '@racord/domain/schemas/applications';
import type { SentApplication } from '@racord/domain/schemas/requests';

import { type Change, type PagedRead, useChange, usePages } from './cache';
import { call } from './client';

export function useSentApplications(): PagedRead<SentApplication> {
  return usePages('requests', '/applications/mine');
}

export function useApply(requestId: string): Change<ApplicationInput> {
  return useChange((body) => call('POST', `/requests/${requestId}/applications`, { body }), {
    inForm: true,
    refreshes: ['requests'],
  });
}

export function useWithdraw(applicationId: string): Change {
  return useChange(() => call('POST', `/applications/${applicationId}/withdraw`), {
    refreshes: ['requests'],
  });
}
