/** Where the link of a reset mail leads. Opening it changes nothing, since mail scanners do that. */
import { resetFields } from '@racord/domain/schemas/accounts';
import type { Language } from '@racord/domain/wording/languages';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { resetPassword } from '../auth/passwords';
import { phonesThatProve, releaseAddress } from '../auth/recovery';
import { checkResetLink } from '../auth/reset-links';
import { html, type Html } from '../platform/html';
import { type Page, pageLanguage, sendPage } from '../platform/page/frame';
import { inputField } from '../platform/page/parts';
import { PAGE, type Routes } from '../platform/routes';
import { readProfile } from '../profiles/queries';
import {
  fieldOf,
  formBody,
  phoneProofField,
  type RefusedForm,
  refusalNotice,
  submitForm,
} from './forms';
import { WORDING } from './wording';

const params = z.object({ token: z.string() });

interface Link {
  language: Language;
  needsPhone: boolean;
}

async function readLink(request: FastifyRequest, token: string): Promise<Link> {
  const { scope } = request;
  const { userId } = await checkResetLink(scope, token);
  return {
    language: pageLanguage(request, (await readProfile(scope, userId)).language),
    needsPhone: (await phonesThatProve(scope, userId)).length > 0,
  };
}

function releaseForm(language: Language): Html {
  const { title, text, submit } = WORDING[language].release;
  return html`<h2>${title}</h2>
    <p>${text}</p>
    <form method="post">
      <button class="button secondary" name="release" value="on">${submit}</button>
    </form>`;
}

function resetPage({ language, needsPhone }: Link, form?: RefusedForm): Page {
  const words = WORDING[language].reset;
  const password = inputField({
    ...fieldOf({ refusal: form?.refusal }, 'password', language),
    label: words.password,
    hint: words.rule,
    attributes: html`type="password" autocomplete="new-password" required`,
  });
  return {
    language,
    title: words.title,
    body: html`${refusalNotice(form?.refusal, language)}
      <form class="card" method="post">
        ${needsPhone && phoneProofField(form, language)} ${password}
        <button class="button">${words.submit}</button>
      </form>
      ${needsPhone && releaseForm(language)}`,
  };
}

export const passwordResetPages: Routes = async (app) => {
  app.get('/reset/:token', { config: PAGE, schema: { params } }, async (request, reply) =>
    sendPage(reply, resetPage(await readLink(request, request.params.token))),
  );

  app.post(
    '/reset/:token',
    { config: PAGE, schema: { params, body: formBody } },
    async (request, reply) => {
      const { scope, body } = request;
      const { token } = request.params;
      const link = await readLink(request, token);
      if (body.release) {
        await releaseAddress(scope, { token });
      } else {
        const form = await submitForm(body, resetFields, (input) =>
          resetPassword(scope, { ...input, token }),
        );
        if (form) return sendPage(reply.code(form.refusal.statusCode), resetPage(link, form));
      }
      const { done, next } = WORDING[link.language][body.release ? 'release' : 'reset'];
      return sendPage(reply, { language: link.language, title: done, body: html`<p>${next}</p>` });
    },
  );
};
