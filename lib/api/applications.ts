import { LIMITS } from '@racord/domain/limits';
import type {
  Application,
  ApplicationGroup,
  ApplicationInput,
} from '@racord/domain/schemas/applications';
import type { InstallerRequest, SentApplication } from '@racord/domain/schemas/requests';
import type { UseInfiniteQueryResult, UseMutationResult } from '@tanstack/react-query';

import { call } from './client';
import { useApiMutation } from './mutations';
import { useApiInfiniteQuery } from './queries';
import { patchRequest, requestIf } from './requests';

export const SENT_APPLICATIONS_PATH = '/applications/mine';

export function useSentApplications(
  group: ApplicationGroup,
  enabled = true,
): UseInfiniteQueryResult<SentApplication[]> {
  // All that is still to do is saved for use offline, so it comes in one page.
  const limit = group === 'to_do' ? LIMITS.page.max : undefined;
  return useApiInfiniteQuery('requests', SENT_APPLICATIONS_PATH, { group, limit }, enabled);
}

const revise = ({ id }: Application, body: ApplicationInput): Promise<Application> =>
  call('PUT', `/applications/${id}`, { body });

const says = (
  stored: Application,
  { message, priceEstimateRon = null }: ApplicationInput,
): boolean => stored.message === message && stored.priceEstimateRon === priceEstimateRon;

/** Applies, or corrects the application that is there already. */
export function useSendApplication({
  id,
  myApplication,
}: InstallerRequest): UseMutationResult<Application, Error, ApplicationInput> {
  return useApiMutation({
    mutationFn: (body) =>
      myApplication
        ? revise(myApplication, body)
        : call<Application>('POST', `/requests/${id}/applications`, { body }),
    async recover(body) {
      const { myApplication: stored } = await call<InstallerRequest>('GET', `/requests/${id}`);
      if (stored?.status !== 'pending' && stored?.status !== 'accepted') return undefined;
      if (says(stored, body)) return stored;
      // An earlier try got through, and the text has been edited since.
      return myApplication ? undefined : revise(stored, body);
    },
    onSuccess: (sent) => patchRequest(id, { myApplication: sent }),
    invalidates: ['requests'],
  });
}

export function useWithdraw({
  id,
  requestId,
}: Application): UseMutationResult<unknown, Error, void> {
  return useApiMutation<unknown>({
    mutationFn: () =>
      call<Application>('POST', `/applications/${id}/withdraw`).then((myApplication) =>
        patchRequest(requestId, { myApplication }),
      ),
    recover: () =>
      requestIf<InstallerRequest>(
        requestId,
        ({ myApplication }) => myApplication?.status === 'withdrawn',
      ),
    invalidates: ['requests'],
  });
}
