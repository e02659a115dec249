import { pageOf } from '@racord/domain/schemas/envelopes';
import { installerCard } from '@racord/domain/schemas/installers';
import { cardsQuery, searchQuery } from '@racord/domain/schemas/search';

import { PUBLIC, type Routes } from '../platform/routes';
import { searchInstallers, topRated } from './queries';

export const searchRoutes: Routes = async (app) => {
  const response = { 200: pageOf(installerCard) };

  app.get(
    '/installers',
    { config: PUBLIC, schema: { querystring: searchQuery, response } },
    ({ scope, query }) => searchInstallers(scope, query),
  );

  app.get(
    '/installers/top',
    { config: PUBLIC, schema: { querystring: cardsQuery, response } },
    ({ scope, query }) => topRated(scope, query),
  );
};
