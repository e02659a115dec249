/** What every page of the console is drawn with, and its frame. */
import { type Formats, formatsFor } from '@racord/domain/wording/format';
import { type Language, LANGUAGES } from '@racord/domain/wording/languages';
import type { FastifyReply } from 'fastify';

import type { Config } from '../config';
import { type Content, html, type Html } from '../platform/html';
import { pageLanguage, sendPage } from '../platform/page/frame';
import { hiddenField, notice } from '../platform/page/parts';
import type { Scope } from '../platform/services';
import { CONSOLE_STYLES } from './styles';
import { en } from './wording/en';
import { ro } from './wording/ro';

const WORDING: Record<Language, typeof ro> = { ro, en };
const SECTIONS = { queue: '', people: '/people', overview: '/overview', log: '/log' };

export interface View {
  scope: Scope;
  reply: FastifyReply;
  language: Language;
  words: typeof ro;
  formats: Formats;
  /** The address of a page of the console. */
  url: (path: string, query?: Record<string, string | undefined>) => string;
}

export const consolePath = ({ PUBLIC_URL }: Config): string =>
  new URL(`${PUBLIC_URL}/console`).pathname;

/** A cookie remembers the language, so that no link has to carry it. */
export function viewOf(reply: FastifyReply): View {
  const { scope, cookies } = reply.request;
  const remembered = LANGUAGES.find((language) => language === cookies.language);
  const language = pageLanguage(reply.request, remembered);
  if (language !== remembered) reply.setCookie('language', language);
  return {
    scope,
    reply,
    language,
    words: WORDING[language],
    formats: formatsFor(language),
    url(path, query = {}) {
      const given = Object.entries(query).filter((pair): pair is [string, string] =>
        Boolean(pair[1]),
      );
      const search = new URLSearchParams(given).toString();
      return consolePath(scope.config) + path + (search && `?${search}`);
    },
  };
}

export function postForm({ reply }: View, action: string, content: Content): Html {
  return html`<form method="post" action="${action}">
    ${hiddenField('_csrf', reply.generateCsrf())} ${content}
  </form>`;
}

export function tabs(
  label: string,
  links: { name: string; url: string; isCurrent: boolean }[],
): Html {
  return html`<nav class="tabs" aria-label="${label}">
    ${links.map(({ name, url, isCurrent }) => html`<a href="${url}" ${isCurrent && html`aria-current="page"`}>${name}</a>`)}
  </nav>`;
}

export function sendConsolePage(
  view: View,
  section: keyof typeof SECTIONS | undefined,
  title: string,
  body: Content,
): FastifyReply {
  const { reply, language, words, url } = view;
  const links = (Object.keys(SECTIONS) as (keyof typeof SECTIONS)[]).map((name) => ({
    name: words.nav[name],
    url: url(SECTIONS[name]),
    isCurrent: name === section,
  }));
  const hasDecided = reply.request.cookies.decided;
  if (hasDecided) reply.clearCookie('decided');
  return sendPage(reply, {
    language,
    title,
    wide: true,
    head: CONSOLE_STYLES,
    nav: postForm(view, url('/sign-out'), html`<button class="link">${words.signOut}</button>`),
    body: html`${tabs(words.sections, links)}
      <div>${hasDecided && notice('good', words.done)} ${body}</div>`,
  });
}
