/** What a browser shows in place of an error's JSON. */
import type { FastifyReply, FastifyRequest } from 'fastify';

import { html } from '../html';
import { pageLanguage, pageUrl, sendPage } from './frame';
import { FRAME_WORDING } from './wording';

/** A link that was cut off may match no route, so a browser is also known by what it accepts. */
export function wantsPage({ routeOptions, headers }: FastifyRequest): boolean {
  return routeOptions.config.isPage ?? headers.accept?.includes('text/html') ?? false;
}

/** Explains the status that the reply already has. */
export function sendErrorPage(reply: FastifyReply): FastifyReply {
  const language = pageLanguage(reply.request);
  const { deadLink, tooOften, failure, home } = FRAME_WORDING[language];
  const refused = reply.statusCode === 429 ? tooOften : deadLink;
  const { title, advice } = reply.statusCode >= 500 ? failure : refused;
  return sendPage(reply, {
    language,
    title,
    body: html`<p>${advice}</p>
      <a class="button secondary" href="${pageUrl(reply.server.config, '/', language)}"
        >${home}</a
      >`,
  });
}
