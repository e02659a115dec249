/** The frames of `/ws`. */
import { z } from 'zod';

import type { Alert } from './alerts';
import type { Application } from './applications';

export const authFrame = z.object({ type: z.literal('auth'), token: z.string() });
export type AuthFrame = z.output<typeof authFrame>;

export type ServerFrame =
  | { type: 'ready' }
  | { type: 'heartbeat' }
  | { type: 'notification.created'; notification: Alert }
  | { type: 'application.updated'; application: Application };
