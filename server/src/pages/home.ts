import { CATEGORIES } from '@racord/domain/categories';
import { type Language, WORDS } from '@racord/domain/wording/languages';

import type { Config } from '../config';
import { html, type Html } from '../platform/html';
import { pageLanguage, sendPage } from '../platform/page/frame';
import { PAGE, type Routes } from '../platform/routes';
import { WORDING } from './wording';

export function storeLinks(
  { APP_STORE_URL, PLAY_STORE_URL }: Config,
  language: Language,
  look = 'button',
): Html {
  const { apple, google, search } = WORDING[language].stores;
  if (!APP_STORE_URL && !PLAY_STORE_URL) return html`<p><strong>${search}</strong></p>`;
  return html`<p class="row">
    ${PLAY_STORE_URL && html`<a class="${look}" href="${PLAY_STORE_URL}">${google}</a>`}
    ${APP_STORE_URL && html`<a class="${look}" href="${APP_STORE_URL}">${apple}</a>`}
  </p>`;
}

export const homePage: Routes = async (app, { config }) => {
  app.get('/', { config: PAGE }, (request, reply) => {
    const language = pageLanguage(request);
    const words = WORDING[language].home;
    const categories = CATEGORIES.map(
      (category) => html`<span class="chip">${WORDS[language].category[category]}</span>`,
    );
    const steps = words.steps.map(
      ({ heading, body }, place) =>
        html`<div class="card">
          <span class="tile">${place + 1}</span>
          <h3>${heading}</h3>
          <p class="muted">${body}</p>
        </div>`,
    );
    return sendPage(reply, {
      language,
      title: words.title,
      head: html`<meta name="description" content="${words.lead}" />
        <style>
          h1 {
            margin-top: 16px;
            font-size: clamp(30px, 6vw, 44px);
            letter-spacing: -1px;
          }
        </style>`,
      body: html`<p class="lead">${words.lead}</p>
        ${storeLinks(config, language)}
        <p class="row chips">${categories}</p>
        <h2>${words.how}</h2>
        <div class="grid">${steps}</div>
        <section class="card tint">
          <h2>${words.installers}</h2>
          <p>${words.invitation}</p>
        </section>`,
    });
  });
};
