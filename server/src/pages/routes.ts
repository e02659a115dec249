/** The few pages that people open in a browser. */
import { APP_LINK_PREFIX } from '@racord/domain/alerts';
import { language } from '@racord/domain/schemas/accounts';
import { id } from '@racord/domain/schemas/fields';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';

import { deadLinkPage, openAppPage, privacyPage, unsubscribedPage, unsubscribePage } from './views';
import { PUBLIC, type Routes } from '../platform/routes';
import { changeProfile, findSubscriber } from '../profiles/queries';

const querystring = z.object({ lang: language.catch('ro') });
const target = z.object({ kind: z.enum(['requests', 'installers']), id });

const sendPage = (reply: FastifyReply, page: string): FastifyReply =>
  reply.type('text/html; charset=utf-8').send(page);

export const pageRoutes: Routes = async (app, { config }) => {
  // One-click unsubscribe may post either form encoding. The token in the path is all that counts.
  app.addContentTypeParser('*', { parseAs: 'buffer' }, () => Promise.resolve());

  app.get('/privacy', { config: PUBLIC, schema: { querystring } }, ({ query }, reply) =>
    sendPage(
      reply,
      privacyPage(query.lang, { name: config.OPERATOR_NAME, contact: config.OPERATOR_CONTACT }),
    ),
  );

  app.get(
    '/open/:kind/:id',
    { config: PUBLIC, schema: { params: target, querystring } },
    ({ params, query }, reply) =>
      sendPage(reply, openAppPage(query.lang, `${APP_LINK_PREFIX}${params.kind}/${params.id}`)),
  );

  app.route({
    method: ['GET', 'POST'],
    url: '/unsubscribe/:token',
    config: PUBLIC,
    schema: { params: z.object({ token: id }) },
    async handler({ scope, params, method }, reply) {
      const subscriber = await findSubscriber(scope, params.token);
      if (!subscriber) return sendPage(reply.code(404), deadLinkPage());
      if (method !== 'POST') return sendPage(reply, unsubscribePage(subscriber.language));
      await changeProfile(scope, subscriber.id, { emailAlerts: false });
      return sendPage(reply, unsubscribedPage(subscriber.language));
    },
  });
};
