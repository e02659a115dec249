import { fileURLToPath } from 'node:url';

import { Logger, runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';

import { createClient } from './platform/database';

/** Beside both `src/` and `dist/`. */
const MIGRATIONS = fileURLToPath(new URL('../migrations', import.meta.url));

const silent = (): void => undefined;

/** Brings our schema and the job queue's up to date. Servers that start together take turns. */
export async function migrate(databaseUrl: string): Promise<void> {
  const dbClient = createClient(databaseUrl);
  await dbClient.connect();
  try {
    await dbClient.query(`SELECT pg_advisory_lock(hashtext('migrations'))`);
    await runner({
      dbClient,
      dir: MIGRATIONS,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      noLock: true,
      log: silent,
    });
    await runMigrations({ connectionString: databaseUrl, logger: new Logger(() => silent) });
  } finally {
    await dbClient.end();
  }
}
