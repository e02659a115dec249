import { expect, test } from 'vitest';

import { hoursFromNow } from '../support/places';
import { serverForTests } from '../support/server';

const server = await serverForTests();

test('jobs that will never run are removed after a week, and one that still may stays', async () => {
  const add = async (task, key) => {
    const [{ id }] = await server.query(
      `SELECT id FROM graphile_worker.add_job($1, job_key := $2, run_at := now() + interval '1 day')`,
      [task, `test ${key}`],
    );
    return id;
  };
  await add('expire_requests', 'waiting');
  await add('mail_alerts', 'of release 1.0');
  await server.query('SELECT FROM graphile_worker.permanently_fail_jobs($1)', [
    [await add('expire_requests', 'failed')],
  ]);
  for (const [days, left] of [
    [6.9, ['test failed', 'test of release 1.0', 'test waiting']],
    [7.1, ['test waiting']],
  ]) {
    server.setTime(hoursFromNow(days * 24));
    await server.runJob('tidy_up');
    const jobs = await server.query(`SELECT key FROM graphile_worker.jobs WHERE key LIKE 'test %'`);
    expect(jobs.map(({ key }) => key).sort()).toEqual(left);
  }
});
