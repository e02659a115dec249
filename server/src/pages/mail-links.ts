/** Where the links of an alert mail lead. */
import { randomUUID } from 'node:crypto';

import { APP_LINK_PREFIX } from '@racord/domain/alerts';
import { id } from '@racord/domain/schemas/fields';
import { z } from 'zod';

import { html } from '../platform/html';
import { pageLanguage, sendPage } from '../platform/page/frame';
import { PAGE, type Routes } from '../platform/routes';
import { changeProfile, readSubscriber } from '../profiles/queries';
import { storeLinks } from './home';
import { WORDING } from './wording';

const target = z.object({ kind: z.enum(['requests', 'installers']), id });

export const mailLinkPages: Routes = async (app, { config }) => {
  // One-click unsubscribe may post either form encoding. The token in the path is all that counts.
  app.addContentTypeParser('*', { parseAs: 'buffer' }, () => Promise.resolve());

  // Mail programs do not follow an app's own link scheme, so mail links here first.
  app.get('/open/:kind/:id', { config: PAGE, schema: { params: target } }, (request, reply) => {
    const language = pageLanguage(request);
    const { title, hint, noApp, getIt } = WORDING[language].open;
    // Android may hand the app an old link again. By the visit it tells that from a new tap.
    const appLink = `${APP_LINK_PREFIX}${request.params.kind}/${request.params.id}?visit=${randomUUID()}`;
    return sendPage(reply, {
      language,
      title,
      head: html`<meta http-equiv="refresh" content="0;url=${appLink}" />`,
      body: html`<p>${hint}</p>
        <a class="button" href="${appLink}">${title}</a>
        <h2>${noApp}</h2>
        <p>${getIt}</p>
        ${storeLinks(config, language, 'button secondary')}`,
    });
  });

  app.route({
    method: ['GET', 'POST'],
    url: '/unsubscribe/:token',
    config: PAGE,
    schema: { params: z.object({ token: id }) },
    async handler(request, reply) {
      const subscriber = await readSubscriber(request.scope, request.params.token);
      const language = pageLanguage(request, subscriber.language);
      const { title, warning, done, undo } = WORDING[language].unsubscribe;
      // Opening it only asks: mail scanners open every link.
      if (request.method !== 'POST') {
        const body = html`<p>${warning}</p>
          <form method="post"><button class="button">${title}</button></form>`;
        return sendPage(reply, { language, title, body });
      }
      await changeProfile(request.scope, subscriber.id, { emailAlerts: false });
      return sendPage(reply, { language, title: done, body: html`<p>${undo}</p>` });
    },
  });
};
