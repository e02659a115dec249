import { deviceInput, profile, profileChanges } from '@racord/domain/schemas/accounts';

import { deleteAccount } from './delete-account';
import { NO_CONTENT, type Routes } from '../platform/routes';
import { changeProfile, readProfile, registerDevice } from '../profiles/queries';

export const accountRoutes: Routes = async (app) => {
  app.get('/me', { schema: { response: { 200: profile } } }, ({ scope, caller }) =>
    readProfile(scope, caller.id),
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

  app.delete('/account', { schema: { response: NO_CONTENT } }, async ({ scope, caller }, reply) => {
    await deleteAccount(scope, caller.id);
    return reply.code(204).send();
  });
};
