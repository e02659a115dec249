/** What each background job does, and which run on a timer. */
import { once } from 'node:events';

import type { FastifyBaseLogger } from 'fastify';
import { Logger, run, type TaskList } from 'graphile-worker';

import { eraseClosedAccounts } from './account/delete-account';
import { queueAlertMail } from './alert-mail/queue-alert-mail';
import { removeOldAlerts } from './alerts/changes';
import { removeExpiredResetLinks } from './auth/reset-links';
import { removeIdleSessions } from './auth/sessions';
import { welcomeBack } from './availability/inactive-periods';
import { removeSettledMail } from './mail/outbox';
import { freePlacesOf, refillPlaces } from './matching/free-places';
import { announceQueue } from './moderation/announce-queue';
import { removeOldDecisions } from './moderation/reports';
import { sweepPhotos } from './photos/sweep-photos';
import { removeOldUses } from './platform/allowances';
import { type JobPayloads, removeDeadJobs } from './platform/jobs';
import { scopeOf, type Services } from './platform/services';
import { remindBeforeLapse } from './publishing/reminders';
import { expireRequests, followUpRequests } from './requests/timed-actions';

/** The priority keeps these ahead of the jobs that a burst of posts adds. */
const CRONTAB = `
  * * * * * queue_alert_mail ?jobKey=queue_alert_mail&priority=-2
  * * * * * erase_closed_accounts ?jobKey=erase_closed_accounts
  * * * * * expire_requests ?jobKey=expire_requests&priority=-2
  * * * * * follow_up_requests ?jobKey=follow_up_requests&priority=-2
  * * * * * welcome_back ?jobKey=welcome_back&priority=-2
  * * * * * announce_queue ?jobKey=announce_queue&priority=-2
  * * * * * remind_before_lapse ?jobKey=remind_before_lapse
  30 1 * * * tidy_up ?fill=1d
`;

type Tasks = { [Name in keyof JobPayloads]: (payload: JobPayloads[Name]) => Promise<void> };

export function createTasks(services: Services): Tasks {
  const tasks: Tasks = {
    erase_closed_accounts: () => eraseClosedAccounts(scopeOf(services)),
    queue_alert_mail: ({ batch }) => queueAlertMail(scopeOf(services), batch),
    expire_requests: () => expireRequests(scopeOf(services)),
    follow_up_requests: () => followUpRequests(scopeOf(services)),
    welcome_back: () => welcomeBack(scopeOf(services)),
    remind_before_lapse: () => remindBeforeLapse(scopeOf(services)),
    remove_ownerless_photos: () => sweepPhotos(scopeOf(services), 'ownerless'),
    announce_queue: () => announceQueue(scopeOf(services)),
    replace_suspended: ({ personId }) => freePlacesOf(scopeOf(services), personId),
    refill_places: ({ requestIds }) => refillPlaces(scopeOf(services), requestIds),
    tidy_up: async () => {
      const scope = scopeOf(services);
      await removeIdleSessions(scope);
      await removeOldUses(scope);
      await removeExpiredResetLinks(scope);
      await removeOldAlerts(scope);
      await removeSettledMail(scope);
      await removeOldDecisions(scope);
      await removeDeadJobs(scope, Object.keys(tasks));
      await sweepPhotos(scope, 'abandoned');
    },
  };
  return tasks;
}

/** Settles when `stopping` aborts, or when the runner gives up because it lost the database. */
export async function runJobs(
  services: Services,
  log: FastifyBaseLogger,
  stopping: AbortSignal,
): Promise<void> {
  const runner = await run({
    pgPool: services.db.pool,
    taskList: createTasks(services) as TaskList,
    crontab: CRONTAB,
    // Of the pool's five connections, one listens for new jobs and one is left for mail.
    concurrency: 3,
    pollInterval: 500,
    noHandleSignals: true,
    // Unbatched, a failure to record a job's result is an unhandled rejection that ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(() => (level: string, message) => {
      if (level === 'error' || level === 'warning') log.warn(message);
    }),
  });
  try {
    await Promise.race([
      runner.promise,
      once(runner.events, 'pool:fatalError', { signal: stopping }),
    ]);
  } finally {
    // After such a failure the runner takes no more jobs, but never finishes stopping.
    const stopped = runner.stop().catch(() => undefined);
    if (stopping.aborted) await stopped;
  }
}
