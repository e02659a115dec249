/** The page behind the reminder's button. Mail scanners open links, so only the POST changes anything. */
import formbody from '@fastify/formbody';
import { id } from '@racord/domain/schemas/fields';
import type { Language } from '@racord/domain/wording/languages';
import sql from 'sql-template-tag';
import { z } from 'zod';

import { IS_VISIBLE } from '../installers/conditions';
import { html } from '../platform/html';
import { pageLanguage, sendPage } from '../platform/page/frame';
import { notice } from '../platform/page/parts';
import { PAGE, type Routes } from '../platform/routes';
import { recordUse } from './record-use';
import { LAPSE_WORDING } from './wording';

export const keepPage: Routes = async (app) => {
  await app.register(formbody);

  app.route({
    method: ['GET', 'POST'],
    url: '/keep/:token',
    config: PAGE,
    schema: { params: z.object({ token: id }) },
    async handler(request, reply) {
      const { scope, params, method } = request;
      const installer = await scope.db.one<{ id: string; language: Language }>(sql`
        SELECT id, p.language FROM profiles p JOIN installers i USING (id)
        WHERE p.unsubscribe_token = ${params.token} AND ${IS_VISIBLE}`);
      const language = pageLanguage(request, installer.language);
      const words = LAPSE_WORDING[language];
      if (method === 'POST') {
        await recordUse(scope, installer.id);
        return sendPage(reply, {
          language,
          title: words.kept,
          body: notice('good', words.keptFor),
        });
      }
      const body = html`<p>${words.why}</p>
        <form method="post">
          <p><button class="button">${words.keep}</button></p>
        </form>
        <p class="muted">${words.nothingLost}</p>`;
      return sendPage(reply, { language, title: words.question, body });
    },
  });
};
