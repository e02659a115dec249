import { pageOf, pageQuery } from '@racord/domain/schemas/envelopes';
import { idParams } from '@racord/domain/schemas/fields';
import { review, reviewInput } from '@racord/domain/schemas/reviews';

import { CLIENTS, OPTIONAL_SIGN_IN, type Routes } from '../platform/routes';
import { listReviews } from './queries';
import { writeReview } from './write-review';

export const reviewRoutes: Routes = async (app) => {
  app.get(
    '/installers/:id/reviews',
    {
      config: OPTIONAL_SIGN_IN,
      schema: { params: idParams, querystring: pageQuery, response: { 200: pageOf(review) } },
    },
    ({ scope, params, query }) => listReviews(scope, params.id, query),
  );

  app.post(
    '/requests/:id/review',
    { config: CLIENTS, schema: { params: idParams, body: reviewInput, response: { 201: review } } },
    async ({ scope, caller, params, body }, reply) =>
      reply.code(201).send(await writeReview(scope, caller.id, params.id, body)),
  );
};
