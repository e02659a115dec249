import { emailWithin } from '@racord/domain/email';
import { COMMON_QUESTIONS } from '@racord/domain/wording/help';
import type { Language } from '@racord/domain/wording/languages';
import { MODERATION } from '@racord/domain/wording/moderation';
import { z } from 'zod';

import { html, type Html } from '../platform/html';
import { pageLanguage, sendPage } from '../platform/page/frame';
import { checkboxField, inputField, selectField, textAreaField } from '../platform/page/parts';
import { PAGE, type Routes } from '../platform/routes';
import { fileWebReport } from '../reports/file-report';
import { webReportInput } from '../reports/web-report';
import {
  EMAIL_ATTRIBUTES,
  fieldOf,
  formBody,
  type RefusedForm,
  refusalNotice,
  submitForm,
} from './forms';
import { WORDING } from './wording';

function reportForm(language: Language, form: Partial<RefusedForm>): Html {
  const words = WORDING[language].report;
  const field = (name: keyof typeof webReportInput.shape, attributes = html`required`) => ({
    ...fieldOf(form, name, language),
    label: words[name],
    attributes,
  });
  return html`<p>${words.intro}</p>
    ${refusalNotice(form.refusal, language)}
    <form class="card" method="post">
      ${inputField({ ...field('location'), hint: words.locationHint })}
      ${selectField(field('reason'), { '': words.choose, ...MODERATION[language].grounds })}
      ${textAreaField(field('details'))} ${inputField(field('name', html`autocomplete="name"`))}
      ${inputField({ ...field('email', EMAIL_ATTRIBUTES), hint: words.emailHint })}
      ${checkboxField(field('goodFaith'))}
      <button class="button">${words.submit}</button>
    </form>
    <p class="muted">${words.limit}</p>`;
}

export const supportPages: Routes = async (app, { config }) => {
  const contact = config.OPERATOR_CONTACT;
  const address = emailWithin(contact);

  const querystring = z.object({ location: z.string().optional() });
  app.get('/support', { config: PAGE, schema: { querystring } }, (request, reply) => {
    const language = pageLanguage(request);
    const { support, report } = WORDING[language];
    const questions = COMMON_QUESTIONS[language].map(
      ({ heading, body }) =>
        html`<details>
          <summary>${heading}</summary>
          <p>${body}</p>
        </details>`,
    );
    return sendPage(reply, {
      language,
      title: support.title,
      body: html`<section class="card tint">
          <h2>${support.contact}</h2>
          <p>
            ${support.operator(config.OPERATOR_NAME)}
            ${address ? html`<a href="mailto:${address}">${contact}</a>` : contact}
          </p>
        </section>
        <h2>${support.questions}</h2>
        <div class="card">${questions}</div>
        <h2 id="report">${report.title}</h2>
        ${reportForm(language, { typed: request.query })}`,
    });
  });

  app.post('/support', { config: PAGE, schema: { body: formBody } }, async (request, reply) => {
    const { scope, body } = request;
    const language = pageLanguage(request);
    const { title, done, next } = WORDING[language].report;
    const form = await submitForm(body, webReportInput, (report) =>
      fileWebReport(scope, report, language, scope.network),
    );
    if (!form) return sendPage(reply, { language, title: done, body: html`<p>${next}</p>` });
    return sendPage(reply.code(form.refusal.statusCode), {
      language,
      title,
      body: reportForm(language, form),
    });
  });
};
