import type { Alert } from '@racord/domain/schemas/alerts';
import type { ServerFrame } from '@racord/domain/schemas/socket';

/** `ready` means that events may have been missed; `revoked`, that the token no longer works. */
export type RealtimeEvent = ServerFrame | { type: 'revoked' };

export interface Realtime {
  /** Connects, and keeps reconnecting, until the returned function is called. */
  open: (token: string) => () => void;
  onEvent: (listener: (event: RealtimeEvent) => void) => () => void;
}

export interface PushGateway {
  register: () => Promise<void>;
  /** Alerts come newest first, and may come more than once. */
  onMessage: (listener: (alerts: Alert[]) => void) => () => void;
}
