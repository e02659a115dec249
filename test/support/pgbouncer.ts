import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmod, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import getPort from 'get-port';
import { Client } from 'pg';
import which from 'which';

import { runOnce } from '../../dev/server/databases';
import { eventually } from './surroundings';

export const PGBOUNCER = which.sync('pgbouncer', {
  nothrow: true,
  path: `${process.env.PATH}:/usr/sbin`,
});

/** PgBouncer with its defaults, so in session mode, in front of a database. It asks for a password. */
export async function startPgBouncer(databaseUrl) {
  const { host, port, user, password, database } = new Client(databaseUrl);
  const target = `host=${host} port=${port} dbname=${database} user=${user} ${password ? `password='${password}'` : ''}`;
  const folder = await mkdtemp(join(tmpdir(), 'racord-pgbouncer-'));
  const listenPort = await getPort({ host: '127.0.0.1' });
  await writeFile(join(folder, 'users'), '"racord" "secret"\n');
  await writeFile(
    join(folder, 'settings'),
    `[databases]
racord = ${target}
racord_by_transaction = ${target} pool_mode=transaction
[pgbouncer]
listen_addr = 127.0.0.1
listen_port = ${listenPort}
unix_socket_dir =
auth_type = scram-sha-256
auth_file = ${join(folder, 'users')}
`,
  );
  // It refuses to run as root.
  const asUser = process.getuid() === 0 ? ['--user', 'nobody'] : [];
  if (asUser.length > 0) await chmod(folder, 0o755);
  const child = spawn(PGBOUNCER, [...asUser, join(folder, 'settings')], { stdio: 'ignore' });
  const url = `postgres://racord:secret@127.0.0.1:${listenPort}/racord`;
  await eventually(() => runOnce(url, 'SELECT').catch(() => false));
  return {
    url,
    async stop() {
      child.kill('SIGKILL');
      await once(child, 'close');
      await rm(folder, { recursive: true });
    },
  };
}
