import { idParams } from '@racord/domain/schemas/fields';
import { anyRequest } from '@racord/domain/schemas/requests';

import type { Routes } from '../platform/routes';
import { clientRequestRoutes } from './client-routes';
import { readClientRequest } from './client-view';
import { installerRequestRoutes } from './installer-routes';
import { openInstallerRequest } from './installer-view';

export const requestRoutes: Routes = async (app, services) => {
  await app.register(clientRequestRoutes, services);
  await app.register(installerRequestRoutes, services);

  app.get(
    '/requests/:id',
    { schema: { params: idParams, response: { 200: anyRequest } } },
    ({ scope, caller, params }) =>
      (caller.role === 'client' ? readClientRequest : openInstallerRequest)(
        scope,
        caller.id,
        params.id,
      ),
  );
};
