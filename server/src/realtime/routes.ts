import websocket from '@fastify/websocket';
import { HEARTBEAT_MS } from '@racord/domain/connection';

import { keepRunning } from '../platform/keep-running';
import { PUBLIC, type Routes } from '../platform/routes';
import { scopeOf } from '../platform/services';
import { admit } from './admit';
import { beat } from './heartbeat';
import { type Change, listenForChanges } from './listener';
import { catchUp, relay } from './relay';
import { SocketIndex } from './sockets';
import { webSocketUpgrades } from './upgrades';

const PATH = '/ws';
const MAX_FRAME_BYTES = 4096;

export const realtimeRoutes: Routes = async (app, services) => {
  const sockets = { byUser: new SocketIndex(), bySession: new SocketIndex() };
  const onLost = (err: unknown): void => app.log.warn({ err }, 'realtime lost the database');

  // One batch at a time, which keeps frames in order and reads a post's 20 alerts in one query.
  const waiting: Change[] = [];
  let relaying = Promise.resolve();
  const onChange = (change: Change): void => {
    if (waiting.push(change) > 1) return;
    relaying = relaying
      .then(() => relay(scopeOf(services), sockets, waiting.splice(0)))
      .catch(onLost);
  };

  const onListening = (): Promise<void> => catchUp(scopeOf(services), sockets);
  const stopListening = keepRunning(
    (stopping) =>
      listenForChanges(services.config.DATABASE_URL, { onChange, onListening }, stopping),
    onLost,
  );
  const heartbeat = setInterval(() => beat(sockets.byUser.all()), HEARTBEAT_MS);
  app.addHook('preClose', async () => {
    clearInterval(heartbeat);
    // A phone out of signal never answers a polite close, and would hold up the shutdown.
    for (const socket of app.websocketServer.clients) socket.terminate();
    await stopListening();
    await relaying;
  });

  const server = webSocketUpgrades(app.server, PATH);
  await app.register(websocket, { options: { server, maxPayload: MAX_FRAME_BYTES } });
  // The plugin leaves the connection open when an earlier hook, such as the rate limit, refuses it.
  app.addHook('onResponse', async (request) => void request.socket.destroy());
  app.get(PATH, { config: PUBLIC, websocket: true }, (socket, { scope }) =>
    admit(scope, sockets, socket),
  );
};
