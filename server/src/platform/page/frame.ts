/** The frame of every page that people open in a browser. */
import { type Language, LANGUAGES } from '@racord/domain/wording/languages';
import type { FastifyReply, FastifyRequest } from 'fastify';

import type { Config } from '../../config';
import { html, type Html } from '../html';
import { FORM_STYLES } from './form-styles';
import { STYLES } from './styles';
import { FRAME_WORDING } from './wording';

export interface Page {
  language: Language;
  /** The heading, and the name of the browser's tab. */
  title: string;
  body: Html;
  /** Links beside the mark. */
  nav?: Html;
  /** Room for tables and charts. */
  wide?: boolean;
  head?: Html;
}

const MARK = html`<svg width="32" height="32" viewBox="0 0 64 64" fill="#fff" aria-hidden="true">
  <path d="M19 54V35C19 24 27 17 37 17H52" fill="none" stroke="#fff" stroke-width="15" />
  <rect x="6" y="50" width="26" height="10" rx="3.5" />
  <rect x="48" y="4" width="10" height="26" rx="3.5" />
  <path
    d="M50 38C54 44 58 47.5 58 52C58 56.5 54.5 60 50 60C45.5 60 42 56.5 42 52C42 47.5 46 44 50 38Z"
  />
</svg>`;

/** Read from the address itself, since a call that failed early has no parsed query. */
const queryOf = ({ url }: FastifyRequest): URLSearchParams =>
  new URLSearchParams(url.split('?')[1]);

/** The language that `?lang=` asks for. */
export function pageLanguage(request: FastifyRequest, otherwise: Language = 'ro'): Language {
  const asked = queryOf(request).get('lang');
  return LANGUAGES.find((language) => language === asked) ?? otherwise;
}

export function pageUrl({ PUBLIC_URL }: Config, path: string, language: Language): string {
  return `${PUBLIC_URL}${path}?lang=${language}`;
}

function otherLanguages(request: FastifyRequest, shown: Language): Html[] {
  return LANGUAGES.filter((language) => language !== shown).map((language) => {
    const query = queryOf(request);
    query.set('lang', language);
    return html`<a href="?${query.toString()}" lang="${language}"
      >${FRAME_WORDING[language].name}</a
    >`;
  });
}

export function sendPage(reply: FastifyReply, page: Page): FastifyReply {
  const { language, title, body, nav, wide, head } = page;
  const { config } = reply.server;
  const words = FRAME_WORDING[language];
  const fontPath = new URL(`${config.PUBLIC_URL}/font/index.css`).pathname;
  const footerLinks = Object.entries(words.links).map(
    ([path, label]) => html`<a href="${pageUrl(config, path, language)}">${label}</a>`,
  );
  const document = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Racord</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="${fontPath}" />
        ${STYLES} ${FORM_STYLES} ${head}
      </head>
      <body class="${wide && 'wide'}">
        <header>
          <div class="column row spread">
            <a class="brand" href="${pageUrl(config, '/', language)}">${MARK} Racord</a>
            <nav class="row" aria-label="${words.menu}">
              ${nav} ${otherLanguages(reply.request, language)}
            </nav>
          </div>
        </header>
        <main class="column">
          <h1>${title}</h1>
          ${body}
        </main>
        <footer>
          <nav class="column row muted" aria-label="${words.about}">${footerLinks}</nav>
        </footer>
      </body>
    </html>`;
  return reply
    .type('text/html; charset=utf-8')
    .header('cache-control', 'no-store')
    .send(document.markup);
}
