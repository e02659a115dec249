import { pageOf, pageQuery } from '@racord/domain/schemas/envelopes';
import { idParams } from '@racord/domain/schemas/fields';
import { block, blockInput, sharedRequests, target } from '@racord/domain/schemas/trust';

import { NO_CONTENT, type Routes } from '../platform/routes';
import { addBlock } from './add-block';
import { findAuthor } from './authors';
import { assignedBetween, listBlocks, removeBlock } from './queries';

export const blockRoutes: Routes = async (app) => {
  app.get(
    '/blocks',
    { schema: { querystring: pageQuery, response: { 200: pageOf(block) } } },
    ({ scope, caller, query }) => listBlocks(scope, caller.id, query),
  );

  app.get(
    '/blocks/assigned',
    { schema: { querystring: target, response: { 200: sharedRequests } } },
    async ({ scope, caller, query }) => {
      const { authorId } = await findAuthor(scope, caller, query);
      return { items: await assignedBetween(scope, caller, authorId, query) };
    },
  );

  app.post(
    '/blocks',
    { schema: { body: blockInput, response: { 201: block } } },
    async ({ scope, caller, body }, reply) =>
      reply.code(201).send(await addBlock(scope, caller, body)),
  );

  app.delete(
    '/blocks/:id',
    { schema: { params: idParams, response: NO_CONTENT } },
    async ({ scope, caller, params }, reply) => {
      await removeBlock(scope, caller.id, params.id);
      return reply.code(204).send();
    },
  );
};
