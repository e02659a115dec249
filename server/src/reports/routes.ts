import { pageOf, pageQuery } from '@racord/domain/schemas/envelopes';
import { notice, readNoticesInput, report, reportInput } from '@racord/domain/schemas/trust';

import { NO_CONTENT, type Routes } from '../platform/routes';
import { fileReport } from './file-report';
import { listNotices, markNoticesRead } from './notices';

export const reportRoutes: Routes = async (app) => {
  app.post(
    '/reports',
    { schema: { body: reportInput, response: { 201: report } } },
    async ({ scope, caller, body }, reply) =>
      reply.code(201).send(await fileReport(scope, caller, body)),
  );

  app.get(
    '/notices',
    { schema: { querystring: pageQuery, response: { 200: pageOf(notice) } } },
    ({ scope, caller, query }) => listNotices(scope, caller.id, query),
  );

  app.post(
    '/notices/read',
    { schema: { body: readNoticesInput, response: NO_CONTENT } },
    async ({ scope, caller, body }, reply) => {
      await markNoticesRead(scope, caller.id, body.ids);
      return reply.code(204).send();
    },
  );
};
