import { application, applicationInput } from '@racord/domain/schemas/applications';
import { pageOf, pageQuery } from '@racord/domain/schemas/envelopes';
import { idParams } from '@racord/domain/schemas/fields';
import { sentApplication } from '@racord/domain/schemas/requests';

import { INSTALLERS, type Routes } from '../platform/routes';
import { listSentApplications } from '../requests/installer-view';
import { apply, withdraw } from './apply';

export const applicationRoutes: Routes = async (app) => {
  app.post(
    '/requests/:id/applications',
    {
      config: INSTALLERS,
      schema: { params: idParams, body: applicationInput, response: { 201: application } },
    },
    async ({ scope, caller, params, body }, reply) =>
      reply.code(201).send(await apply(scope, caller, params.id, body)),
  );

  app.get(
    '/applications/mine',
    {
      config: INSTALLERS,
      schema: { querystring: pageQuery, response: { 200: pageOf(sentApplication) } },
    },
    ({ scope, caller, query }) => listSentApplications(scope, caller.id, query),
  );

  app.post(
    '/applications/:id/withdraw',
    { config: INSTALLERS, schema: { params: idParams, response: { 200: application } } },
    ({ scope, caller, params }) => withdraw(scope, caller, params.id),
  );
};
