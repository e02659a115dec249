import { operator } from '@racord/domain/schemas/accounts';
import sql from 'sql-template-tag';
import { z } from 'zod';

import { PUBLIC, type Routes } from '../platform/routes';

export const statusRoutes: Routes = async (app, { db, config }) => {
  app.get(
    '/health',
    { config: PUBLIC, schema: { response: { 200: z.object({ ok: z.boolean() }) } } },
    () => db.one<{ ok: boolean }>(sql`SELECT true AS ok`),
  );

  app.get('/operator', { config: PUBLIC, schema: { response: { 200: operator } } }, () => ({
    name: config.OPERATOR_NAME,
    contact: config.OPERATOR_CONTACT,
  }));

  // Where "Update Racord" leads, so that an old app needs to know no store's address.
  const stores = { ios: config.APP_STORE_URL, android: config.PLAY_STORE_URL };
  app.get(
    '/store/:platform',
    { config: PUBLIC, schema: { params: z.object({ platform: z.enum(['ios', 'android']) }) } },
    ({ params }, reply) => reply.redirect(stores[params.platform] ?? `${config.PUBLIC_URL}/`),
  );

  app.get('/openapi.json', { config: PUBLIC }, () => app.swagger());
};
