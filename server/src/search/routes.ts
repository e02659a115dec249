import { pageOf } from '@racord/domain/schemas/envelopes';
import { installerCard } from '@racord/domain/schemas/installers';
import { cardsQuery, searchQuery } from '@racord/domain/schemas/search';

import { searchInstallers, topRated } from './queries';
import { OPTIONAL_SIGN_IN, type Routes } from '../platform/routes';

export const searchRoutes: Routes = async (app) => {
  const response = { 200: pageOf(installerCard) };

  app.get(
    '/installers',
    { config: OPTIONAL_SIGN_IN, schema: { querystring: searchQuery, response } },
    ({ scope, query }) => searchInstallers(scope, query),
  );

  app.get(
    '/installers/top',
    { config: OPTIONAL_SIGN_IN, schema: { querystring: cardsQuery, response } },
    ({ scope, query }) => topRated(scope, query),
  );
};
