import { alertPage, alertsQuery, deliveredInput, readInput } from '@racord/domain/schemas/alerts';

import { NO_CONTENT, type Routes } from '../platform/routes';
import { markDelivered, markRead } from './changes';
import { listAlerts } from './queries';

export const alertRoutes: Routes = async (app) => {
  app.get(
    '/notifications',
    { schema: { querystring: alertsQuery, response: { 200: alertPage } } },
    ({ scope, caller, query }) => listAlerts(scope, caller.id, query),
  );

  app.post(
    '/notifications/read',
    { schema: { body: readInput, response: NO_CONTENT } },
    async ({ scope, caller, body }, reply) => {
      await markRead(scope, caller.id, body ?? {});
      return reply.code(204).send();
    },
  );

  app.post(
    '/notifications/delivered',
    { schema: { body: deliveredInput, response: NO_CONTENT } },
    async ({ scope, caller, body }, reply) => {
      await markDelivered(scope, caller.id, body.ids);
      return reply.code(204).send();
    },
  );
};
