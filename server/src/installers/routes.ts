import { idParams } from '@racord/domain/schemas/fields';
import { installerInput, installerProfile } from '@racord/domain/schemas/installers';
import { originQuery } from '@racord/domain/schemas/search';

import { Refusal } from '../platform/errors';
import { INSTALLERS, PUBLIC, type Routes } from '../platform/routes';
import { publishProfile } from './publish-profile';
import { readInstaller } from './queries';

export const installerRoutes: Routes = async (app) => {
  const schema = { params: idParams, response: { 200: installerProfile } };

  app.get(
    '/installers/:id',
    { config: PUBLIC, schema: { ...schema, querystring: originQuery } },
    ({ scope, params, query }) => readInstaller(scope, params.id, query.origin),
  );

  app.put(
    '/installers/:id',
    { config: INSTALLERS, schema: { ...schema, body: installerInput } },
    async ({ scope, caller, params, body }) => {
      if (params.id !== caller.id) throw new Refusal('forbidden');
      await publishProfile(scope, caller.id, body);
      return readInstaller(scope, caller.id);
    },
  );
};
