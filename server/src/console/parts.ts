/** What several pages of the console show. */
import { LIMITS } from '@racord/domain/limits';
import type { PageQuery } from '@racord/domain/schemas/envelopes';
import type { Sql } from 'sql-template-tag';

import type { Named } from '../moderation/reports';
import { type Content as Markup, html, type Html } from '../platform/html';
import type { Tone } from '../platform/page/parts';
import { bySequence, type Sequenced, toPage } from '../platform/paging';
import type { Content, Writing } from '../reports/writings';
import type { View } from './view';

export type ActionName = keyof View['words']['actions'];

export const badge = (text: string | number, tone?: Tone): Html =>
  html`<span class="badge ${tone}">${text}</span>`;

export const when = ({ formats, scope }: View, instant: string): string =>
  `${formats.day(instant, scope.now)}, ${formats.start(instant).hour}`;

export const personLink = (view: View, { id, name }: Named): Html =>
  html`<a href="${view.url(`/people/${id}`)}"><bdi>${name}</bdi></a>`;

/** Leads to the page that asks for the action's reason. */
export function actionLink(
  view: View,
  action: ActionName,
  id: string,
  { report, look = 'button secondary' }: { report?: string; look?: string } = {},
): Html {
  const href = view.url(`/decide/${action}/${id}`, { report });
  return html`<a class="${look}" href="${href}">${view.words.actions[action][0]}</a>`;
}

export function photo(view: View, id: string, below?: Markup): Html {
  const url = view.url(`/photos/${id}`);
  return html`<div class="photo">
    <a href="${url}"
      ><img src="${url}" alt="${view.words.person.photo}" width="128" height="128" loading="lazy"
    /></a>
    ${below}
  </div>`;
}

export function contentCard(
  view: View,
  { title, facts, text, photoIds }: Content,
  { belowPhoto, footer }: { belowPhoto?: (id: string) => Markup; footer?: Markup } = {},
): Html {
  return html`<div class="card">
    <p><strong class="quote" dir="auto">${title || view.words.person.emptied}</strong></p>
    ${facts && html`<p class="muted">${facts}</p>`}
    ${text && html`<p class="quote" dir="auto">${text}</p>`}
    <div class="row">${photoIds.map((id) => photo(view, id, belowPhoto?.(id)))}</div>
    ${footer}
  </div>`;
}

/** As it stands in the app, with the ways to remove it. */
export function writingCard(view: View, { id, content, isRemovable, createdAt }: Writing): Html {
  return contentCard(view, content, {
    belowPhoto: (photoId) => actionLink(view, 'remove-photo', photoId, { look: 'link' }),
    footer:
      isRemovable &&
      html`<div class="row spread">
        ${actionLink(view, 'remove', id, { look: 'link' })}
        <span class="muted">${when(view, createdAt)}</span>
      </div>`,
  });
}

export const cards = (items: Html[], whenEmpty: string): Html =>
  items.length > 0
    ? html`<div class="grid cards">${items}</div>`
    : html`<p class="card muted">${whenEmpty}</p>`;

export const pageAt = (cursor?: string): PageQuery => ({ cursor, limit: LIMITS.page.standard });

export interface CardList<Row> {
  /** Selects one page, and a row more if there is one. */
  query: Sql;
  card: (view: View, row: Row) => Html;
  whenEmpty?: string;
}

export async function pagedCards<Row extends Sequenced>(
  view: View,
  { query, card, whenEmpty = view.words.nothing }: CardList<Row>,
  nextUrl: (cursor: string) => string,
): Promise<Html> {
  const rows = await view.scope.db.rows<Row>(query, { replan: true });
  const { items, nextCursor } = toPage(rows, LIMITS.page.standard, bySequence, (row) =>
    card(view, row),
  );
  return html`${cards(items, whenEmpty)}
  ${nextCursor && html`<a class="button secondary" href="${nextUrl(nextCursor)}">${view.words.more}</a>`}`;
}
