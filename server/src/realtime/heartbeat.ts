import type { WebSocket } from '@fastify/websocket';

import { sendFrame } from './sockets';

const owingPong = new WeakSet<WebSocket>();

/**
 * One beat: drops sockets that did not answer the last. The protocol's ping is for us, since a
 * phone answers it even while its timers are paused. The frame is for the app, which sees no pings.
 */
export function beat(sockets: WebSocket[]): void {
  for (const socket of sockets) {
    if (owingPong.has(socket)) socket.terminate();
    owingPong.add(socket);
    socket.once('pong', () => owingPong.delete(socket)).ping();
  }
  sendFrame(sockets, { type: 'heartbeat' });
}
