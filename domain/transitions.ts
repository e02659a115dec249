/** Who may do what to a request. The server enforces this table; screens draw their buttons from it. */

export const REQUEST_STATUSES = ['open', 'assigned', 'completed', 'cancelled', 'expired'] as const;
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

/** `system` is the clock, or the deletion of an account. */
export type Actor = 'client' | 'installer' | 'system';

interface Transition {
  from: RequestStatus[];
  by: Actor[];
  to: RequestStatus;
}

export const TRANSITIONS = {
  edit: { from: ['open'], by: ['client'], to: 'open' },
  apply: { from: ['open'], by: ['installer'], to: 'open' },
  withdraw: { from: ['open'], by: ['installer'], to: 'open' },
  accept: { from: ['open'], by: ['client'], to: 'assigned' },
  complete: { from: ['assigned'], by: ['client'], to: 'completed' },
  cancel: { from: ['open', 'assigned'], by: ['client', 'system'], to: 'cancelled' },
  expire: { from: ['open'], by: ['system'], to: 'expired' },
  review: { from: ['completed'], by: ['client'], to: 'completed' },
} satisfies Record<string, Transition>;

export type RequestAction = keyof typeof TRANSITIONS;

export function isAllowed(action: RequestAction, actor: Actor, status: RequestStatus): boolean {
  const { from, by }: Transition = TRANSITIONS[action];
  return from.includes(status) && by.includes(actor);
}
