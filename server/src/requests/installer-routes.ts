import { application, applicationInput } from '@racord/domain/schemas/applications';
import { pageOf, pageQuery } from '@racord/domain/schemas/envelopes';
import { idParams } from '@racord/domain/schemas/fields';
import {
  areaRequest,
  installerRequest,
  sentApplication,
  sentApplicationsQuery,
} from '@racord/domain/schemas/requests';

import { INSTALLERS, NO_CONTENT, type Routes } from '../platform/routes';
import {
  apply,
  backOut,
  decline,
  reviseApplication,
  undoDecline,
  withdraw,
} from './installer-actions';
import { openInstallerRequest } from './installer-view';
import { listOpportunities } from './opportunities';
import { listSentApplications } from './sent-applications';

export const installerRequestRoutes: Routes = async (app) => {
  const config = INSTALLERS;

  app.get(
    '/requests/open',
    { config, schema: { querystring: pageQuery, response: { 200: pageOf(areaRequest) } } },
    ({ scope, caller, query }) => listOpportunities(scope, caller.id, query),
  );

  app.get(
    '/applications/mine',
    {
      config,
      schema: { querystring: sentApplicationsQuery, response: { 200: pageOf(sentApplication) } },
    },
    ({ scope, caller, query }) => listSentApplications(scope, caller.id, query),
  );

  app.post(
    '/requests/:id/applications',
    {
      config,
      schema: { params: idParams, body: applicationInput, response: { 201: application } },
    },
    async ({ scope, caller, params, body }, reply) =>
      reply.code(201).send(await apply(scope, caller.id, params.id, body)),
  );

  app.put(
    '/applications/:id',
    {
      config,
      schema: { params: idParams, body: applicationInput, response: { 200: application } },
    },
    ({ scope, caller, params, body }) => reviseApplication(scope, caller.id, params.id, body),
  );

  app.post(
    '/applications/:id/withdraw',
    { config, schema: { params: idParams, response: { 200: application } } },
    ({ scope, caller, params }) => withdraw(scope, caller.id, params.id),
  );

  app.route({
    method: ['POST', 'DELETE'],
    url: '/requests/:id/decline',
    config,
    schema: { params: idParams, response: NO_CONTENT },
    async handler({ scope, caller, params, method }, reply) {
      await (method === 'POST' ? decline : undoDecline)(scope, caller.id, params.id);
      return reply.code(204).send();
    },
  });

  app.post(
    '/requests/:id/back-out',
    { config, schema: { params: idParams, response: { 200: installerRequest } } },
    async ({ scope, caller, params }) => {
      await backOut(scope, caller.id, params.id);
      return openInstallerRequest(scope, caller.id, params.id);
    },
  );
};
