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

  app.get('/openapi.json', { config: PUBLIC }, () => app.swagger());
};
