import { pageOf } from '@racord/domain/schemas/envelopes';
import { installerCard } from '@racord/domain/schemas/installers';
import { searchQuery, topRatedQuery } from '@racord/domain/schemas/search';

import { OPTIONAL_SIGN_IN, type Routes } from '../platform/routes';
import { searchInstallers, topRated } from './queries';

export const searchRoutes: Routes = async (app) => {
  const response = { 200: pageOf(installerCard) };

  app.get(
    '/installers',
    { config: OPTIONAL_SIGN_IN, schema: { querystring: searchQuery, response } },
    ({ scope, query, viewer }) => searchInstallers(scope, query, viewer?.id),
  );

  app.get(
    '/installers/top',
    { config: OPTIONAL_SIGN_IN, schema: { querystring: topRatedQuery, response } },
    ({ scope, query, viewer }) => topRated(scope, query, viewer?.id),
  );
};
