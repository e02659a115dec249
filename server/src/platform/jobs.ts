/** Jobs are added by SQL, so they commit or vanish with the change that needs them. */
import sql from 'sql-template-tag';

import type { Scope } from './services';

/** The alerts that one call made. */
export interface AlertBatch {
  userIds: string[];
  createdAt: string;
}

export interface JobPayloads {
  mail_code: { codeId: string };
  queue_unsent_codes: object;
  queue_alert_mail: { batch?: AlertBatch };
  expire_requests: object;
  follow_up_requests: object;
  welcome_back: object;
  remove_ownerless_photos: object;
  announce_queue: object;
  tidy_up: object;
}

interface JobOptions {
  delaySeconds?: number;
  /** Replaces the waiting job that has the same key. */
  key?: string;
  /** Runs ahead of any backlog. */
  urgent?: boolean;
}

export function addJob<Name extends keyof JobPayloads>(
  { db }: Scope,
  name: Name,
  payload: JobPayloads[Name],
  { delaySeconds = 0, key, urgent }: JobOptions = {},
): Promise<void> {
  return db.run(sql`
    SELECT FROM graphile_worker.add_job(${name}, ${JSON.stringify(payload)},
      run_at := now() + make_interval(secs := ${delaySeconds}), job_key := ${key},
      priority := ${urgent ? -1 : 0})`);
}
