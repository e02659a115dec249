import { holdLock } from './locks';

/** Starts each call and sees it wait inside PostgreSQL before `lock` is let go. They queue in order. */
export async function overlapping(server, lock, calls) {
  const held = await holdLock(server, lock);
  const started = [];
  for (const call of calls) await held.waitedForBy(started.push(call()));
  await held.release();
  return Promise.all(started);
}

/** Stops each call at its first write to a table, after all that it reads and checks before. */
export const beforeWriting = (table) => `LOCK ${table} IN SHARE MODE`;
