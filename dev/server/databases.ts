/** Creates the databases that development, tests and the benchmark use, on the developer's server. */
import { randomBytes } from 'node:crypto';

import { DatabaseError, escapeIdentifier } from 'pg';

import { createClient } from '../../server/src/platform/database';

const MISSING_DATABASE = '3D000';

export const databaseUrl = process.env.DATABASE_URL ?? 'postgres://127.0.0.1:5432/racord_dev';

/** Matched by hand because `URL` rejects a user without a host, which PostgreSQL allows. */
const DATABASE_PART = /^([^/]*\/\/[^/?]*)\/?([^?]*)/;

const sibling = (name: string): string => databaseUrl.replace(DATABASE_PART, `$1/${name}`);

export async function runOnce<Row>(
  url: string,
  statement: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const client = createClient(url);
  try {
    await client.connect();
    return (await client.query(statement, values)).rows as Row[];
  } finally {
    await client.end();
  }
}

async function administer(statement: string): Promise<void> {
  await runOnce(sibling('postgres'), statement);
}

export async function createDatabaseIfMissing(): Promise<void> {
  try {
    await runOnce(databaseUrl, 'SELECT');
  } catch (error) {
    if (!(error instanceof DatabaseError && error.code === MISSING_DATABASE)) throw error;
    const name = decodeURIComponent(DATABASE_PART.exec(databaseUrl)?.[2] ?? '');
    await administer(
      `CREATE DATABASE ${escapeIdentifier(name)} ENCODING 'UTF8' TEMPLATE template0`,
    );
  }
}

export async function createThrowAwayDatabase(): Promise<{
  url: string;
  drop: () => Promise<void>;
}> {
  const name = `racord_tmp_${randomBytes(6).toString('hex')}`;
  await administer(`CREATE DATABASE ${name} ENCODING 'UTF8' TEMPLATE template0`);
  return { url: sibling(name), drop: () => administer(`DROP DATABASE ${name} WITH (FORCE)`) };
}
