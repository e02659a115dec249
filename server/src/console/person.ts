import type { Role } from '@racord/domain/schemas/accounts';
import { idParams } from '@racord/domain/schemas/fields';
import type { Subject } from '@racord/domain/schemas/trust';
import sql from 'sql-template-tag';
import { z } from 'zod';

import { selectReports } from '../moderation/reports';
import { html, type Html } from '../platform/html';
import { newestFirst } from '../platform/paging';
import type { Routes } from '../platform/routes';
import { findWriting, selectWritings } from '../reports/writings';
import { decisionCard, selectDecisions } from './log';
import { actionLink, pageAt, pagedCards, writingCard } from './parts';
import { personCard, suspensionCard } from './people';
import {
  type Person,
  selectPeople,
  selectSuspensions,
  type StoredSuspension,
} from './people-queries';
import { reportCard } from './report';
import { sendConsolePage, tabs, type View, viewOf } from './view';

const tab = z.enum(['requests', 'applications', 'reviews', 'reports', 'decisions']);
type Tab = z.output<typeof tab>;

const TABS: Record<Role, [Tab, ...Tab[]]> = {
  client: ['requests', 'reviews', 'reports', 'decisions'],
  installer: ['applications', 'reviews', 'reports', 'decisions'],
};

function history(view: View, { id, role }: Person, show: Tab, cursor?: string): Promise<Html> {
  const page = pageAt(cursor);
  const nextUrl = (next: string): string => view.url(`/people/${id}`, { show, cursor: next });
  const writings = (subject: Subject, whose = sql`author_id`): Promise<Html> => {
    const query = selectWritings(subject, sql`${whose} = ${id} ${newestFirst('w', page)}`);
    return pagedCards(view, { query, card: writingCard }, nextUrl);
  };
  switch (show) {
    case 'requests':
      return writings('request');
    case 'applications':
      return writings('application');
    case 'reviews':
      return role === 'client' ? writings('review') : writings('review', sql`reviewed_id`);
    case 'reports': {
      const query = selectReports(sql`author_id = ${id} ${newestFirst('t', page)}`);
      return pagedCards(view, { query, card: reportCard }, nextUrl);
    }
    case 'decisions': {
      const query = selectDecisions(sql`person_id = ${id} ${newestFirst('d', page)}`);
      return pagedCards(view, { query, card: decisionCard }, nextUrl);
    }
  }
}

export const personRoutes: Routes = async (app) => {
  const schema = {
    params: idParams,
    querystring: z.object({ show: tab, cursor: z.string() }).partial(),
  };

  app.get('/people/:id', { schema }, async ({ params: { id }, query }, reply) => {
    const view = viewOf(reply);
    const { scope, words } = view;
    const person = await scope.db.one<Person>(selectPeople(sql`id = ${id}`));
    const suspension = await scope.db.first<StoredSuspension>(
      selectSuspensions(sql`id = ${person.suspensionId}`),
    );
    const profile = await findWriting(scope, id);
    const shown = query.show ?? TABS[person.role][0];
    const links = TABS[person.role].map((show) => ({
      name: words.person.tabs[show],
      url: view.url(`/people/${id}`, { show }),
      isCurrent: show === shown,
    }));
    return sendConsolePage(view, 'people', person.name, [
      html`<div class="grid">
          ${personCard(view, person)} ${suspension && suspensionCard(view, suspension)}
          ${profile && writingCard(view, profile)}
        </div>
        <div class="row actions">
          ${!suspension && actionLink(view, 'suspend', id)} ${actionLink(view, 'export', id)}
          ${actionLink(view, 'erase', id)}
        </div>`,
      tabs(words.person.history, links),
      await history(view, person, shown, query.cursor),
    ]);
  });
};
