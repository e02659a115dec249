import { idParams } from '@racord/domain/schemas/fields';
import { installerInput, installerProfile } from '@racord/domain/schemas/installers';

import { readInstaller } from '../installers/queries';
import { Refusal } from '../platform/errors';
import { INSTALLERS, type Routes } from '../platform/routes';
import { keepPage } from './keep-page';
import { publishProfile } from './publish-profile';

export const publishingRoutes: Routes = async (app, services) => {
  await app.register(keepPage, services);

  app.put(
    '/installers/:id',
    {
      config: INSTALLERS,
      schema: { params: idParams, body: installerInput, response: { 200: installerProfile } },
    },
    async ({ scope, caller, params, body }) => {
      if (params.id !== caller.id) throw new Refusal('forbidden');
      await publishProfile(scope, caller.id, body);
      return readInstaller(scope, caller.id);
    },
  );
};
