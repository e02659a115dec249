import { deviceInput, profile, profileChanges } from '@racord/domain/schemas/accounts';
import { z } from 'zod';

import { spend } from '../platform/allowances';
import { NO_CONTENT, type Routes, SUSPENDED_TOO } from '../platform/routes';
import { changeProfile, readProfile, registerDevice } from '../profiles/queries';
import { deleteAccount } from './delete-account';
import { exportAccount } from './export-account';

export const accountRoutes: Routes = async (app) => {
  app.get(
    '/me',
    { config: SUSPENDED_TOO, schema: { response: { 200: profile } } },
    ({ scope, caller }) => readProfile(scope, caller.id),
  );

  app.get(
    '/me/export',
    { config: SUSPENDED_TOO, schema: { response: { 200: z.record(z.string(), z.unknown()) } } },
    async ({ scope, caller }) => {
      await spend(scope, 'export', caller.id);
      return exportAccount(scope, caller.id);
    },
  );

  app.patch(
    '/me',
    { schema: { body: profileChanges, response: { 200: profile } } },
    async ({ scope, caller, body }) => {
      await changeProfile(scope, caller.id, body);
      return readProfile(scope, caller.id);
    },
  );

  app.post(
    '/devices',
    { schema: { body: deviceInput, response: NO_CONTENT } },
    async ({ scope, caller, body }, reply) => {
      await registerDevice(scope, caller, body);
      return reply.code(204).send();
    },
  );

  app.delete(
    '/account',
    { config: SUSPENDED_TOO, schema: { response: NO_CONTENT } },
    async ({ scope, caller }, reply) => {
      await deleteAccount(scope, caller.id);
      return reply.code(204).send();
    },
  );
};
