import type { Config } from '../config';
import type { Database, Queries } from './database';
import type { Mailer } from './mail';

/** What the server is handed at its start. */
export interface Services {
  config: Config;
  db: Database;
  mailer: Mailer;
  clock: () => Date;
}

/** What one call or job works with. All its queries see the same `now`. */
export interface Scope {
  config: Config;
  db: Queries;
  now: Date;
}

export function scopeOf({ config, db, clock }: Services): Scope {
  return { config, db, now: clock() };
}

export function inTransaction<Result>(
  scope: Scope,
  work: (scope: Scope) => Promise<Result>,
): Promise<Result> {
  return scope.db.transaction((db) => work({ ...scope, db }));
}
