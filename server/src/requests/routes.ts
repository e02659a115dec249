import { acceptInput } from '@racord/domain/schemas/applications';
import { pageOf, pageQuery } from '@racord/domain/schemas/envelopes';
import { idParams } from '@racord/domain/schemas/fields';
import {
  clientRequest,
  installerRequest,
  ownRequestsQuery,
  postHeaders,
  reach,
  reachQuery,
  requestInput,
} from '@racord/domain/schemas/requests';

import { measureReach } from '../matching/nearest';
import { markOpened } from '../notifications/queries';
import { CLIENTS, INSTALLERS, type Routes } from '../platform/routes';
import { listClientRequests, readClientRequest } from './client-view';
import { acceptApplication, cancelRequest, completeRequest } from './close-request';
import { editRequest } from './edit-request';
import { listOpportunities, readInstallerRequest } from './installer-view';
import { postRequest } from './post-request';

export const requestRoutes: Routes = async (app) => {
  app.get(
    '/requests/reach',
    { config: CLIENTS, schema: { querystring: reachQuery, response: { 200: reach } } },
    ({ scope, query }) => measureReach(scope, query),
  );

  app.post(
    '/requests',
    {
      config: CLIENTS,
      schema: { headers: postHeaders, body: requestInput, response: { 201: clientRequest } },
    },
    async ({ scope, caller, headers, body }, reply) => {
      const id = await postRequest(scope, caller.id, body, headers['idempotency-key']);
      return reply.code(201).send(await readClientRequest(scope, caller.id, id));
    },
  );

  app.get(
    '/requests/mine',
    {
      config: CLIENTS,
      schema: { querystring: ownRequestsQuery, response: { 200: pageOf(clientRequest) } },
    },
    ({ scope, caller, query }) => listClientRequests(scope, caller.id, query),
  );

  app.get(
    '/requests/open',
    {
      config: INSTALLERS,
      schema: { querystring: pageQuery, response: { 200: pageOf(installerRequest) } },
    },
    ({ scope, caller, query }) => listOpportunities(scope, caller.id, query),
  );

  app.get(
    '/requests/:id',
    { schema: { params: idParams, response: { 200: clientRequest.or(installerRequest) } } },
    async ({ scope, caller, params }) => {
      if (caller.role === 'client') return readClientRequest(scope, caller.id, params.id);
      await markOpened(scope, caller.id, params.id);
      return readInstallerRequest(scope, caller.id, params.id);
    },
  );

  const schema = { params: idParams, response: { 200: clientRequest } };

  app.put(
    '/requests/:id',
    { config: CLIENTS, schema: { ...schema, body: requestInput } },
    async ({ scope, caller, params, body }) => {
      await editRequest(scope, caller, params.id, body);
      return readClientRequest(scope, caller.id, params.id);
    },
  );

  app.post(
    '/requests/:id/accept',
    { config: CLIENTS, schema: { ...schema, body: acceptInput } },
    async ({ scope, caller, params, body }) => {
      await acceptApplication(scope, caller, params.id, body.applicationId);
      return readClientRequest(scope, caller.id, params.id);
    },
  );

  for (const [action, close] of Object.entries({
    cancel: cancelRequest,
    complete: completeRequest,
  })) {
    app.post(
      `/requests/:id/${action}`,
      { config: CLIENTS, schema },
      async ({ scope, caller, params }) => {
        await close(scope, caller, params.id);
        return readClientRequest(scope, caller.id, params.id);
      },
    );
  }
};
