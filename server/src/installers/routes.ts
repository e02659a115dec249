import { idParams } from '@racord/domain/schemas/fields';
import { installerProfile } from '@racord/domain/schemas/installers';
import { originQuery } from '@racord/domain/schemas/search';

import { OPTIONAL_SIGN_IN, type Routes } from '../platform/routes';
import { readInstaller } from './queries';

export const installerRoutes: Routes = async (app) => {
  app.get(
    '/installers/:id',
    {
      config: OPTIONAL_SIGN_IN,
      schema: { params: idParams, querystring: originQuery, response: { 200: installerProfile } },
    },
    ({ scope, params, query }) => readInstaller(scope, params.id, query.origin),
  );
};
