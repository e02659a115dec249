import { pageOf } from '@racord/domain/schemas/envelopes';
import { favouriteParams, favouriteState, installerCard } from '@racord/domain/schemas/installers';
import { cardsQuery } from '@racord/domain/schemas/search';

import { CLIENTS, NO_CONTENT, type Routes } from '../platform/routes';
import { addFavourite, listFavourites, readFavourite, removeFavourite } from './queries';

export const favouriteRoutes: Routes = async (app) => {
  app.get(
    '/favourites',
    {
      config: CLIENTS,
      schema: { querystring: cardsQuery, response: { 200: pageOf(installerCard) } },
    },
    ({ scope, caller, query }) => listFavourites(scope, caller.id, query),
  );

  app.get(
    '/favourites/:installerId',
    { config: CLIENTS, schema: { params: favouriteParams, response: { 200: favouriteState } } },
    ({ scope, caller, params }) => readFavourite(scope, caller.id, params.installerId),
  );

  const change = { config: CLIENTS, schema: { params: favouriteParams, response: NO_CONTENT } };

  app.put('/favourites/:installerId', change, async ({ scope, caller, params }, reply) => {
    await addFavourite(scope, caller.id, params.installerId);
    return reply.code(204).send();
  });

  app.delete('/favourites/:installerId', change, async ({ scope, caller, params }, reply) => {
    await removeFavourite(scope, caller.id, params.installerId);
    return reply.code(204).send();
  });
};
