import { onTestFinished } from 'vitest';

import { createClient } from '../../server/src/platform/database';
import { eventually } from './surroundings';

/** Runs a statement in a transaction that stays open, so that a race can be made to overlap. */
export async function holdLock({ settings, query }, statement, values?) {
  const holder = createClient(settings.DATABASE_URL);
  onTestFinished(() => holder.end());
  await holder.connect();
  await holder.query('BEGIN');
  await holder.query(statement, values);
  const waiting = () =>
    query(
      `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
  return {
    waitedForBy: (count) => eventually(async () => (await waiting()).length >= count),
    release: () => holder.query('COMMIT'),
  };
}
