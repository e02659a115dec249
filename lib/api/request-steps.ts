/** The steps that either side takes on a request. */
import type { AcceptInput } from '@racord/domain/schemas/applications';
import type { Page } from '@racord/domain/schemas/envelopes';
import type { CancelInput, ClientRequest, InstallerRequest } from '@racord/domain/schemas/requests';
import type { ReviewInput } from '@racord/domain/schemas/reviews';
import type { InfiniteData, UseMutationResult } from '@tanstack/react-query';

import { queryClient } from './cache';
import { call } from './client';
import { useApiMutation } from './mutations';
import {
  type AnyRequest,
  cacheRequest,
  OPPORTUNITIES_PATH,
  patchRequest,
  requestIf,
} from './requests';

type StepMutation<Body = void> = UseMutationResult<unknown, Error, Body>;

export const takeStep = (id: string, step: string, body?: object): Promise<AnyRequest> =>
  call<AnyRequest>('POST', `/requests/${id}/${step}`, { body }).then(cacheRequest);

export function useAccept(id: string): StepMutation<AcceptInput> {
  return useApiMutation({
    mutationFn: (body) => takeStep(id, 'accept', body),
    recover: ({ applicationId }) =>
      requestIf<ClientRequest>(id, ({ applications }) =>
        applications.some((one) => one.id === applicationId && one.status === 'accepted'),
      ),
    invalidates: ['requests'],
  });
}

export function useComplete(id: string): StepMutation {
  return useApiMutation({
    mutationFn: () => takeStep(id, 'complete'),
    recover: () => requestIf(id, ({ status }) => status === 'completed'),
    invalidates: ['requests'],
  });
}

export function useCancel(id: string): StepMutation<CancelInput> {
  return useApiMutation({
    mutationFn: (body) => takeStep(id, 'cancel', body),
    recover: () => requestIf(id, ({ status }) => status === 'cancelled'),
    invalidates: ['requests', 'alerts'],
  });
}

export function useWriteReview(id: string): StepMutation<ReviewInput> {
  return useApiMutation<object, ReviewInput>({
    mutationFn: (body) => call('POST', `/requests/${id}/review`, { body }),
    recover: () => requestIf<ClientRequest>(id, ({ reviewed }) => reviewed),
    onSuccess: () => patchRequest(id, { reviewed: true, actions: [] }),
    invalidates: ['requests', 'installers', 'favourites'],
  });
}

export function useBackOut(id: string): StepMutation {
  return useApiMutation({
    mutationFn: () => takeStep(id, 'back-out'),
    recover: () => requestIf(id, ({ backedOut }) => backedOut),
    invalidates: ['requests'],
  });
}

function dropOpportunity(id: string): void {
  queryClient.setQueriesData<InfiniteData<Page<InstallerRequest>>>(
    { queryKey: ['requests', OPPORTUNITIES_PATH] },
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page) => ({
          ...page,
          items: page.items.filter((request) => request.id !== id),
        })),
      },
  );
}

/** Says "Not for me", or takes it back. */
export function useSetDeclined(): StepMutation<{ id: string; declined: boolean }> {
  return useApiMutation({
    mutationFn: ({ id, declined }) =>
      call<unknown>(declined ? 'POST' : 'DELETE', `/requests/${id}/decline`),
    recover: ({ id, declined }) =>
      requestIf<InstallerRequest>(id, (request) => request.declined === declined),
    onSuccess(_reply, { id, declined }) {
      patchRequest(id, { declined });
      if (declined) dropOpportunity(id);
    },
    invalidates: ['requests', 'alerts'],
  });
}
