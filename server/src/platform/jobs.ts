/** Jobs are added by SQL, so they commit or vanish with the change that needs them. */
import sql from 'sql-template-tag';

import type { Scope } from './services';

/** The alerts that one call made. */
export interface AlertBatch {
  userIds: string[];
  createdAt: string;
}

export interface JobPayloads {
  erase_closed_accounts: object;
  queue_alert_mail: { batch?: AlertBatch };
  expire_requests: object;
  follow_up_requests: object;
  welcome_back: object;
  remind_before_lapse: object;
  remove_ownerless_photos: object;
  announce_queue: object;
  refill_places: { requestIds: string[] };
  replace_suspended: { personId: string };
  tidy_up: object;
}

export function addJob<Name extends keyof JobPayloads>(
  { db }: Scope,
  name: Name,
  payload: JobPayloads[Name],
  { delaySeconds = 0 } = {},
): Promise<void> {
  return db.run(sql`
    SELECT FROM graphile_worker.add_job(${name}, ${JSON.stringify(payload)},
      run_at := now() + make_interval(secs := ${delaySeconds}))`);
}

/** After a week: jobs that have used up their tries, or that no task of this release would run. */
export function removeDeadJobs({ db, now }: Scope, tasks: string[]): Promise<void> {
  return db.run(sql`
    SELECT FROM graphile_worker.complete_jobs(ARRAY(
      SELECT id FROM graphile_worker.jobs
      WHERE (attempts >= max_attempts OR task_identifier <> ALL (${tasks}))
        AND updated_at + interval '168 hours' < ${now}))`);
}
