import sql from 'sql-template-tag';
import { z } from 'zod';

import { selectFlags } from '../moderation/flags';
import { selectReports } from '../moderation/reports';
import { html } from '../platform/html';
import { newestFirst, readCursor } from '../platform/paging';
import type { Routes } from '../platform/routes';
import { flagCard } from './flag';
import { pageAt, pagedCards } from './parts';
import { reportCard } from './report';
import { sendConsolePage, viewOf } from './view';

/** A cursor for each of the two lists. */
const querystring = z.object({ reports: z.string(), flags: z.string() }).partial();

export const queueRoutes: Routes = async (app) => {
  app.get('/', { schema: { querystring } }, async ({ query }, reply) => {
    const view = viewOf(reply);
    const { scope, words, url } = view;
    const counts = await scope.db.one<{ reports: number; flags: number }>(sql`
      SELECT count(*) AS reports, (SELECT count(*) FROM flags) AS flags FROM reports WHERE decision_id IS NULL`);
    const oldestFirst = sql`seq > ${readCursor(query.reports, z.int()) ?? 0} ORDER BY seq LIMIT ${pageAt().limit + 1}`;
    const reports = {
      query: selectReports(sql`decision_id IS NULL AND ${oldestFirst}`),
      card: reportCard,
      whenEmpty: words.queue.noReports,
    };
    const flags = {
      query: selectFlags(sql`true ${newestFirst('f', pageAt(query.flags))}`),
      card: flagCard,
      whenEmpty: words.queue.noFlags,
    };
    return sendConsolePage(view, 'queue', words.nav.queue, [
      html`<h2>${words.queue.reports} (${counts.reports})</h2>`,
      await pagedCards(view, reports, (cursor) => url('', { ...query, reports: cursor })),
      html`<h2 id="flags">${words.queue.flags} (${counts.flags})</h2>`,
      await pagedCards(view, flags, (cursor) => `${url('', { ...query, flags: cursor })}#flags`),
    ]);
  });
};
