/**
 * The requests that an installer has still to do, saved so that they open with no connection.
 * Each holds a client's address, which goes as soon as any reply or alert says that it has ended.
 */
import type { Category } from '@racord/domain/categories';
import type { Alert } from '@racord/domain/schemas/alerts';
import type { Page } from '@racord/domain/schemas/envelopes';
import {
  contactRequest,
  type ContactRequest,
  type SentApplication,
} from '@racord/domain/schemas/requests';
import type { RequestAction } from '@racord/domain/transitions';
import { hashKey, type InfiniteData, type QueryKey } from '@tanstack/react-query';
import { z } from 'zod';

import { ALERTS_PATH } from '../api/alerts';
import { SENT_APPLICATIONS_PATH } from '../api/applications';
import { queryClient } from '../api/cache';
import type { Query } from '../api/client';
import { codeOf } from '../api/failure';
import { type AnyRequest, requestKey } from '../api/requests';
import { createSavedStore } from '../saved-state';
import { isUnderWay } from './state';

/** It lets through a value that only a newer server knows. */
const anyName = <Name>(): z.ZodType<Name> => z.custom<Name>((name) => typeof name === 'string');

const assignment = contactRequest.extend({
  category: anyName<Category>(),
  actions: z.array(anyName<RequestAction>()),
});

/** Soonest first. */
export const useAssignments = createSavedStore(
  {
    name: 'assignments',
    personal: true,
    version: 1,
    schema: z.object({ requests: z.array(assignment) }),
  },
  { requests: [] },
);

const isAssignment = (request: AnyRequest | undefined): request is ContactRequest =>
  request?.view === 'contact' && request.status === 'assigned';

/** Saves those of `latest` that are assignments, in place of the saved ones that `isOutdated` picks. */
function update(isOutdated: (saved: ContactRequest) => boolean, latest: AnyRequest[] = []): void {
  const { requests } = useAssignments.getState();
  const outdated = requests.filter(isOutdated);
  const current = latest.filter(isAssignment);
  if (outdated.length + current.length === 0) return;
  useAssignments.setState({
    requests: [...requests.filter((saved) => !outdated.includes(saved)), ...current].sort(
      (a, b) =>
        Date.parse(a.windowStart) - Date.parse(b.windowStart) ||
        Date.parse(a.createdAt) - Date.parse(b.createdAt),
    ),
  });
  // Request Detail would go on showing its own copy until it could load another.
  for (const { id } of outdated.filter(({ id }) => !current.some((kept) => kept.id === id))) {
    if (isAssignment(queryClient.getQueryData(requestKey(id))))
      void queryClient.resetQueries({ queryKey: requestKey(id), exact: true });
  }
}

function learnFromRequests(requests: AnyRequest[]): void {
  update((saved) => requests.some(({ id }) => id === saved.id), requests);
}

export function learnFromAlerts(alerts: Alert[]): void {
  update(({ id }) =>
    alerts.some(({ targetId, requestStatus }) => targetId === id && !isUnderWay(requestStatus)),
  );
}

function learnFromReply([, path, query]: QueryKey, reply: unknown): void {
  if (path === SENT_APPLICATIONS_PATH && hasPages<SentApplication>(reply)) {
    const requests = reply.pages.flatMap(({ items }) => items.map(({ request }) => request));
    const isAllThereIs =
      (query as Query | undefined)?.group === 'to_do' && reply.pages.at(-1)?.nextCursor === null;
    if (isAllThereIs) update(() => true, requests);
    else learnFromRequests(requests);
  } else if (path === ALERTS_PATH && hasPages<Alert>(reply)) {
    learnFromAlerts(reply.pages.flatMap(({ items }) => items));
  } else if (isRequest(reply)) {
    learnFromRequests([reply]);
  }
}

const hasPages = <Item>(reply: unknown): reply is InfiniteData<Page<Item>> =>
  reply instanceof Object && 'pages' in reply;

const isRequest = (reply: unknown): reply is AnyRequest =>
  reply instanceof Object && 'view' in reply;

/** Follows every reply that the app loads, until the returned function is called. */
export function keepAssignmentsSaved(): () => void {
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated') return;
    const { action, query } = event;
    const key = query.queryKey as QueryKey;
    if (action.type === 'success') learnFromReply(key, action.data);
    if (action.type === 'error' && codeOf(action.error) === 'not_found')
      update(({ id }) => hashKey(requestKey(id)) === query.queryHash);
  });
}
