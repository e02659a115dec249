import { formatPhone } from '@racord/domain/phone';
import { pageQuery } from '@racord/domain/schemas/envelopes';
import { idParams } from '@racord/domain/schemas/fields';
import sql from 'sql-template-tag';

import { type Flag, flaggedReviews, selectFlags } from '../moderation/flags';
import { type Content, html, type Html } from '../platform/html';
import { newestFirst } from '../platform/paging';
import type { Routes } from '../platform/routes';
import { REPORT_WORDING } from '../reports/wording';
import { selectWritings } from '../reports/writings';
import { actionLink, badge, cards, pageAt, pagedCards, writingCard } from './parts';
import { personCard } from './people';
import { listFlagged } from './people-queries';
import { sendConsolePage, type View, viewOf } from './view';

export function flagSummary(view: View, { kind, shared, count }: Flag, footer?: Content): Html {
  const { accounts, reviews } = view.words.flag;
  return html`<div class="card">
    <p>${badge(`${kind === 'reviews' ? reviews : accounts}: ${count}`, 'info')}</p>
    <p><strong>${REPORT_WORDING[view.language].flags[kind]}</strong></p>
    <p class="quote" dir="auto">${kind === 'phone' ? formatPhone(shared) : shared}</p>
    ${footer}
  </div>`;
}

export const flagCard = (view: View, flag: Flag): Html =>
  flagSummary(
    view,
    flag,
    html`<a class="link" href="${view.url(`/flags/${flag.id}`)}">${view.words.queue.openFlag}</a>`,
  );

export const flagRoutes: Routes = async (app) => {
  const schema = { params: idParams, querystring: pageQuery };

  app.get('/flags/:id', { schema }, async ({ params: { id }, query }, reply) => {
    const view = viewOf(reply);
    const { scope, words } = view;
    const flag = await scope.db.one<Flag>(selectFlags(sql`id = ${id}`));
    const people = await listFlagged(scope, id);
    const isOfReviews = flag.kind === 'reviews';
    const reviews = {
      query: selectWritings(
        'review',
        sql`id = ANY (${flaggedReviews(id)}) ${newestFirst('w', pageAt(query.cursor))}`,
      ),
      card: writingCard,
    };
    return sendConsolePage(view, 'queue', words.flag.title, [
      flagSummary(view, flag, html`<p class="muted">${words.flag.advice[flag.kind]}</p>`),
      html`<div class="row actions">
          ${isOfReviews && actionLink(view, 'remove-reviews', id)}
          ${actionLink(view, 'suspend-group', id)} ${actionLink(view, 'dismiss-flag', id)}
        </div>
        <h2>${words.flag.accounts}</h2>`,
      cards(
        people.map((person) => personCard(view, person)),
        words.nothing,
      ),
      isOfReviews && [
        html`<h2>${words.flag.reviews}</h2>`,
        await pagedCards(view, reviews, (cursor) => view.url(`/flags/${id}`, { cursor })),
      ],
    ]);
  });
};
