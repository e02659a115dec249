/** Deleting an account without the app, as Google Play asks. */
import { deletionInput, forgotPasswordInput } from '@racord/domain/schemas/accounts';
import type { Language } from '@racord/domain/wording/languages';
import { WHAT_DELETION_DOES } from '@racord/domain/wording/privacy';
import type { FastifyReply } from 'fastify';

import { deleteAccount } from '../account/delete-account';
import { checkMailedSecret, checkPhone, mailRecoveryCode } from '../auth/recovery';
import { html, type Html } from '../platform/html';
import { pageLanguage, sendPage } from '../platform/page/frame';
import { hiddenField, inputField } from '../platform/page/parts';
import { PAGE, type Routes } from '../platform/routes';
import {
  EMAIL_ATTRIBUTES,
  fieldOf,
  formBody,
  phoneProofField,
  type RefusedForm,
  refusalNotice,
  submitForm,
} from './forms';
import { WORDING } from './wording';

type Step = (language: Language, form: Partial<RefusedForm>) => Html;

const addressStep: Step = (language, form) => {
  const words = WORDING[language].deletion;
  const attributes = html`${EMAIL_ATTRIBUTES} required`;
  return html`<p>${words.intro}</p>
    ${inputField({ ...fieldOf(form, 'email', language), label: words.email, attributes })}
    <button class="button">${words.sendCode}</button>`;
};

const codeStep: Step = (language, form) => {
  const words = WORDING[language].deletion;
  const { email = '', phone } = form.typed ?? {};
  const attributes = html`inputmode="numeric" autocomplete="one-time-code" required`;
  const needsPhone = phone !== undefined || form.refusal?.code === 'phone_proof_required';
  return html`<p>${words.sent(email)}</p>
    ${hiddenField('email', email)}
    ${inputField({ ...fieldOf(form, 'code', language), label: words.code, attributes })}
    ${needsPhone && phoneProofField(form, language)}
    <p><strong>${words.final}</strong></p>
    <p class="row">
      <button class="button danger">${words.submit}</button>
      <a class="button secondary" href="?lang=${language}">${words.restart}</a>
    </p>`;
};

function sendStep(reply: FastifyReply, step: Step, form: Partial<RefusedForm> = {}): FastifyReply {
  const language = pageLanguage(reply.request);
  const { title, whatGoes } = WORDING[language].deletion;
  return sendPage(reply.code(form.refusal?.statusCode ?? 200), {
    language,
    title,
    body: html`${refusalNotice(form.refusal, language)}
      <form class="card" method="post">${step(language, form)}</form>
      <h2>${whatGoes}</h2>
      <p>${WHAT_DELETION_DOES[language]}</p>`,
  });
}

export const accountDeletionPages: Routes = async (app) => {
  app.get('/delete-account', { config: PAGE }, (_request, reply) => sendStep(reply, addressStep));

  app.post(
    '/delete-account',
    { config: PAGE, schema: { body: formBody } },
    async (request, reply) => {
      const { scope, body } = request;
      if (!('code' in body)) {
        const form = await submitForm(body, forgotPasswordInput, ({ email }) =>
          mailRecoveryCode(scope, email, 'delete'),
        );
        return form
          ? sendStep(reply, addressStep, form)
          : sendStep(reply, codeStep, { typed: body });
      }

      const form = await submitForm(body, deletionInput, async (input) => {
        const { userId } = await checkMailedSecret(scope, input, 'delete');
        await checkPhone(scope, userId, input.phone);
        await deleteAccount(scope, userId);
      });
      if (form) return sendStep(reply, codeStep, form);
      const language = pageLanguage(request);
      const { done, next } = WORDING[language].deletion;
      return sendPage(reply, { language, title: done, body: html`<p>${next}</p>` });
    },
  );
};
