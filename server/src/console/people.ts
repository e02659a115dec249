/** Finding a person, and the suspensions in force. */
import { formatPhone } from '@racord/domain/phone';
import { text } from '@racord/domain/schemas/fields';
import { MODERATION } from '@racord/domain/wording/moderation';
import sql from 'sql-template-tag';
import { z } from 'zod';

import { type Content, html, type Html } from '../platform/html';
import { inputField, notice } from '../platform/page/parts';
import { newestFirst } from '../platform/paging';
import type { Routes } from '../platform/routes';
import { actionLink, badge, cards, pageAt, pagedCards, personLink, when } from './parts';
import {
  emailIn,
  findPeople,
  type Person,
  selectSuspensions,
  type StoredSuspension,
} from './people-queries';
import { sendConsolePage, type View, viewOf } from './view';

const MOST_FOUND = 60;
const LONGEST_QUERY = 300;

const querystring = z.object({ q: text(LONGEST_QUERY), cursor: z.string() }).partial();

export function personCard(view: View, person: Person): Html {
  const words = view.words.person;
  return html`<div class="card">
    <p class="row">
      <strong>${personLink(view, person)}</strong>
      ${badge(words.roles[person.role], 'info')}
      ${person.suspensionId && badge(words.suspended, 'danger')}
      ${!person.emailConfirmed && badge(words.unconfirmed)}
    </p>
    <p>${person.email}</p>
    <p>${person.phone && formatPhone(person.phone)}</p>
    <p class="muted">${words.since}: ${when(view, person.createdAt)}</p>
  </div>`;
}

export function suspensionSummary(
  view: View,
  suspension: StoredSuspension,
  footer?: Content,
): Html {
  const { people, ground, reason, createdAt } = suspension;
  return html`<div class="card">
    <p class="row">
      ${badge(view.words.person.suspended, 'danger')}
      ${badge(MODERATION[view.language].grounds[ground], 'warning')}
      <span class="muted">${when(view, createdAt)}</span>
    </p>
    <p class="row">
      ${people.length > 0 ? people.map((person) => personLink(view, person)) : view.words.deletedAccount}
    </p>
    <p class="quote">${reason}</p>
    ${footer}
  </div>`;
}

export const suspensionCard = (view: View, suspension: StoredSuspension): Html =>
  suspensionSummary(view, suspension, actionLink(view, 'lift', suspension.id, { look: 'link' }));

/** An address also finds its suspension, which may have outlived every account. */
async function results(view: View, typed: string): Promise<Content> {
  const { scope, words } = view;
  const people = await findPeople(scope, typed, MOST_FOUND + 1);
  const suspensions = await scope.db.rows<StoredSuspension>(
    selectSuspensions(sql`mailbox_hash = mailbox_hash(${emailIn(typed)})`),
  );
  const found = [
    ...people.slice(0, MOST_FOUND).map((person) => personCard(view, person)),
    ...suspensions.map((suspension) => suspensionCard(view, suspension)),
  ];
  return [
    people.length > MOST_FOUND && notice('info', words.people.tooMany),
    cards(found, words.people.nobody),
  ];
}

async function suspensionsInForce(view: View, cursor?: string): Promise<Content> {
  const query = selectSuspensions(sql`true ${newestFirst('s', pageAt(cursor))}`);
  return [
    html`<h2>${view.words.people.suspensions}</h2>`,
    await pagedCards(view, { query, card: suspensionCard }, (next) =>
      view.url('/people', { cursor: next }),
    ),
  ];
}

export const peopleRoutes: Routes = async (app) => {
  app.get('/people', { schema: { querystring } }, async ({ query: { q, cursor } }, reply) => {
    const view = viewOf(reply);
    const { find, hint, search } = view.words.people;
    const attributes = html`type="search" maxlength="${LONGEST_QUERY}"`;
    return sendConsolePage(view, 'people', view.words.nav.people, [
      html`<form class="narrow" role="search">
        ${inputField({ name: 'q', label: find, hint, value: q, attributes })}
        <button class="button">${search}</button>
      </form>`,
      await (q ? results(view, q) : suspensionsInForce(view, cursor)),
    ]);
  });
};
