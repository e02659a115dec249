import { acceptInput } from '@racord/domain/schemas/applications';
import { pageOf } from '@racord/domain/schemas/envelopes';
import { idParams } from '@racord/domain/schemas/fields';
import {
  cancelInput,
  clientRequest,
  ownRequestsQuery,
  postHeaders,
  postInput,
  reach,
  reachQuery,
  requestInput,
} from '@racord/domain/schemas/requests';

import { measureReach } from '../matching/nearest';
import { CLIENTS, type Routes } from '../platform/routes';
import { acceptApplication, cancelRequest, completeRequest } from './client-actions';
import { listClientRequests, readClientRequest } from './client-view';
import { editRequest } from './edit-request';
import { leftOutOfRepost, postRequest } from './post-request';

export const clientRequestRoutes: Routes = async (app) => {
  const config = CLIENTS;

  app.get(
    '/requests/reach',
    { config, schema: { querystring: reachQuery, response: { 200: reach } } },
    async ({ scope, caller, query }) => {
      const leftOutInstallerIds = await leftOutOfRepost(scope, caller.id, query.repostOf);
      return measureReach(scope, { ...query, clientId: caller.id, leftOutInstallerIds });
    },
  );

  app.post(
    '/requests',
    { config, schema: { headers: postHeaders, body: postInput, response: { 201: clientRequest } } },
    async ({ scope, caller, headers, body }, reply) => {
      const id = await postRequest(scope, caller.id, body, headers['idempotency-key']);
      return reply.code(201).send(await readClientRequest(scope, caller.id, id));
    },
  );

  app.get(
    '/requests/mine',
    { config, schema: { querystring: ownRequestsQuery, response: { 200: pageOf(clientRequest) } } },
    ({ scope, caller, query }) => listClientRequests(scope, caller.id, query),
  );

  const schema = { params: idParams, response: { 200: clientRequest } };

  app.put(
    '/requests/:id',
    { config, schema: { ...schema, body: requestInput } },
    async ({ scope, caller, params, body }) => {
      await editRequest(scope, caller.id, params.id, body);
      return readClientRequest(scope, caller.id, params.id);
    },
  );

  app.post(
    '/requests/:id/accept',
    { config, schema: { ...schema, body: acceptInput } },
    async ({ scope, caller, params, body }) => {
      await acceptApplication(scope, caller.id, params.id, body);
      return readClientRequest(scope, caller.id, params.id);
    },
  );

  app.post(
    '/requests/:id/cancel',
    { config, schema: { ...schema, body: cancelInput.nullish() } },
    async ({ scope, caller, params, body }) => {
      await cancelRequest(scope, caller.id, params.id, body?.reason);
      return readClientRequest(scope, caller.id, params.id);
    },
  );

  app.post('/requests/:id/complete', { config, schema }, async ({ scope, caller, params }) => {
    await completeRequest(scope, caller.id, params.id);
    return readClientRequest(scope, caller.id, params.id);
  });
};
