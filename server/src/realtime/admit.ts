import type { WebSocket } from '@fastify/websocket';
import { CLOSE_NOT_SIGNED_IN } from '@racord/domain/connection';
import { authFrame } from '@racord/domain/schemas/socket';

import { digest } from '../auth/hashing';
import { findCaller } from '../auth/sessions';
import { Refusal } from '../platform/errors';
import type { Scope } from '../platform/services';
import { type OpenSockets, sendFrame } from './sockets';

const SIGN_IN_DEADLINE_MS = 5000;
const CLOSE_POLICY_VIOLATION = 1008;
const CLOSE_TRY_AGAIN = 1013;

/** Waits for a new socket's token, subscribes it, and only then says `ready`. */
export function admit(scope: Scope, sockets: OpenSockets, socket: WebSocket): void {
  const deadline = setTimeout(
    () => socket.close(CLOSE_POLICY_VIOLATION),
    SIGN_IN_DEADLINE_MS,
  ).unref();

  async function signIn(frame: Buffer): Promise<void> {
    const sessionHash = digest(authFrame.parse(JSON.parse(frame.toString())).token);
    // Listed before the check, so that a sign-out in between still closes it.
    sockets.bySession.add(sessionHash, socket);
    const caller = await findCaller(scope, sessionHash);
    if (!caller) {
      socket.close(CLOSE_NOT_SIGNED_IN);
    } else if (caller.isSuspended) {
      socket.close(CLOSE_POLICY_VIOLATION);
    } else if (socket.readyState === socket.OPEN) {
      sockets.byUser.add(caller.id, socket);
      sendFrame([socket], { type: 'ready' });
    }
  }

  socket.once('message', (frame: Buffer) => {
    clearTimeout(deadline);
    signIn(frame).catch((error: unknown) =>
      socket.close(error instanceof Refusal ? CLOSE_TRY_AGAIN : CLOSE_POLICY_VIOLATION),
    );
  });
}
