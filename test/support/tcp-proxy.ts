import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { Client } from 'pg';

/** Stands between a server and its database, so that a test can cut or freeze the line. */
export async function proxyDatabase(databaseUrl) {
  const { host, port, user, password, database } = new Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const open = new Set();
  let state = 'up';
  const proxy = createServer((near) => {
    if (state === 'cut') return near.destroy();
    const far = connect(target);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      open.add(from);
      from.setNoDelay();
      from.on('data', (chunk) => state === 'up' && to.write(chunk));
      from.on('error', () => undefined).on('close', () => open.delete(from) && to.destroy());
    }
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const become = (next) => {
    state = next;
    for (const socket of open) socket.destroy();
  };
  const login = [user, password].filter(Boolean).map(encodeURIComponent).join(':');
  return {
    url: `postgres://${login}@127.0.0.1:${proxy.address().port}/${database}`,
    cut: () => become('cut'),
    freeze: () => void (state = 'frozen'),
    restore: () => become('up'),
    stop() {
      become('cut');
      proxy.close();
    },
  };
}
