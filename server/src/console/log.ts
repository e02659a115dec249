import { pageQuery } from '@racord/domain/schemas/envelopes';
import type { DecisionAction, Ground } from '@racord/domain/schemas/trust';
import { MODERATION } from '@racord/domain/wording/moderation';
import sql, { type Sql } from 'sql-template-tag';

import { type Named, named } from '../moderation/reports';
import { html, type Html } from '../platform/html';
import { newestFirst, type Sequenced } from '../platform/paging';
import type { Routes } from '../platform/routes';
import { badge, pageAt, pagedCards, personLink, when } from './parts';
import { sendConsolePage, type View, viewOf } from './view';

export interface Decision extends Sequenced {
  operator: string;
  action: DecisionAction;
  person: Named | null;
  ground: Ground | null;
  reason: string;
  reportId: string | null;
  createdAt: string;
}

/** `selection` is a WHERE over `decisions d`. */
export function selectDecisions(selection: Sql): Sql {
  return sql`
    SELECT seq, operator, action, ${named(sql`d.person_id`)} AS person, ground, reason, created_at AS "createdAt",
      (SELECT id FROM reports WHERE decision_id = d.id LIMIT 1) AS "reportId"
    FROM decisions d WHERE ${selection}`;
}

export function decisionCard(view: View, decision: Decision): Html {
  const { operator, action, person, ground, reason, reportId, createdAt } = decision;
  return html`<div class="card">
    <p class="row">
      <strong>${view.words.decisions[action]}</strong>
      ${ground && badge(MODERATION[view.language].grounds[ground], 'warning')}
    </p>
    ${person && html`<p>${personLink(view, person)}</p>`}
    <p class="quote">${reason}</p>
    <p class="muted">${when(view, createdAt)} · ${operator}</p>
    ${reportId && html`<a class="link" href="${view.url(`/reports/${reportId}`)}">${view.words.queue.openReport}</a>`}
  </div>`;
}

export const logRoutes: Routes = async (app) => {
  app.get('/log', { schema: { querystring: pageQuery } }, async ({ query }, reply) => {
    const view = viewOf(reply);
    const decisions = await pagedCards(
      view,
      {
        query: selectDecisions(sql`true ${newestFirst('d', pageAt(query.cursor))}`),
        card: decisionCard,
      },
      (cursor) => view.url('/log', { cursor }),
    );
    return sendConsolePage(view, 'log', view.words.nav.log, decisions);
  });
};
