/** Jobs are added by SQL, so they commit or vanish with the change that needs them. */
import sql from 'sql-template-tag';

import type { Scope } from './services';

export interface JobPayloads {
  mail_code: { codeId: string };
  queue_alert_mail: { createdAt?: string };
  mail_alerts: { userId: string };
  expire_requests: object;
  welcome_back: object;
  remove_ownerless_photos: object;
  tidy_up: object;
}

interface JobOptions {
  delaySeconds?: number;
  /** Replaces the waiting job that has the same key. */
  key?: string;
}

export function addJob<Name extends keyof JobPayloads>(
  { db }: Scope,
  name: Name,
  payload: JobPayloads[Name],
  { delaySeconds = 0, key }: JobOptions = {},
): Promise<void> {
  return db.run(sql`
    SELECT FROM graphile_worker.add_job(${name}, ${JSON.stringify(payload)},
      run_at := now() + make_interval(secs := ${delaySeconds}), job_key := ${key})`);
}
