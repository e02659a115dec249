/** The dedicated LISTEN connection. */
import { once } from 'node:events';

import { createClient } from '../platform/database';

/** What the triggers in the migrations signal. */
export interface Change {
  table: string;
  key: string;
  userId: string;
}

interface Handlers {
  onChange: (change: Change) => void;
  /** Runs each time the connection listens, since signals before that were missed. */
  onListening: () => Promise<void>;
}

/** A connection that dies silently shows it only when asked something. */
const PROBE_MS = 5000;

/** Settles when the connection is lost or `signal` aborts. */
export async function listenForChanges(
  databaseUrl: string,
  handlers: Handlers,
  signal: AbortSignal,
): Promise<void> {
  const client = createClient(databaseUrl, PROBE_MS);
  const listen = (): Promise<unknown> => client.query('LISTEN changes');
  client.on('notification', ({ payload = '' }) => {
    const [table = '', key = '', userId = ''] = payload.split(' ');
    handlers.onChange({ table, key, userId });
  });
  const probe = setInterval(
    () => void listen().catch((error: unknown) => client.emit('error', error)),
    PROBE_MS,
  );
  try {
    // `once` rejects on the client's first error.
    await Promise.all([
      once(client, 'end', { signal }),
      client.connect().then(listen).then(handlers.onListening),
    ]);
  } finally {
    clearInterval(probe);
    await client.end();
  }
}

/** A pooler in transaction mode takes LISTEN without complaint, and then no signal ever comes. */
export async function checkSignalsArrive(databaseUrl: string): Promise<void> {
  const listener = createClient(databaseUrl, PROBE_MS);
  const speaker = createClient(databaseUrl, PROBE_MS);
  try {
    await listener.connect().then(() => listener.query('LISTEN probe'));
    await Promise.all([
      once(listener, 'notification', { signal: AbortSignal.timeout(PROBE_MS) }).catch(() => {
        throw new Error(
          'LISTEN hears nothing. Put the pooler in session mode, or connect directly.',
        );
      }),
      speaker.connect().then(() => speaker.query('NOTIFY probe')),
    ]);
  } finally {
    await Promise.all([listener.end(), speaker.end()]);
  }
}
