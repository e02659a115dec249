import { isDeepStrictEqual } from 'node:util';

import { idParams } from '@racord/domain/schemas/fields';
import { MODERATION } from '@racord/domain/wording/moderation';
import sql from 'sql-template-tag';

import { selectReports, type StoredReport } from '../moderation/reports';
import { type Content as Markup, html, type Html } from '../platform/html';
import { notice } from '../platform/page/parts';
import type { Routes } from '../platform/routes';
import { REPORT_WORDING } from '../reports/wording';
import { type Content, findWriting, type Writing } from '../reports/writings';
import { type Decision, decisionCard, selectDecisions } from './log';
import { actionLink, badge, contentCard, personLink, when } from './parts';
import { type Person, selectPeople } from './people-queries';
import { sendConsolePage, type View, viewOf } from './view';

/** The App Store expects a report to be acted on within a day. */
const DUE_MS = 86_400_000;

function kindOf({ language }: View, { subject }: StoredReport): string {
  const words = REPORT_WORDING[language];
  return subject ? words.subjects[subject] : words.fromWeb;
}

function badges(view: View, { reason, createdAt, decisionId }: StoredReport): Html {
  const { queue } = view.words;
  const isLate = view.scope.now.getTime() - Date.parse(createdAt) > DUE_MS;
  return html`<p class="row">
    ${badge(MODERATION[view.language].grounds[reason], 'warning')}
    ${decisionId ? badge(queue.closed, 'good') : isLate && badge(queue.late, 'danger')}
    <span class="muted">${when(view, createdAt)}</span>
  </p>`;
}

export function reportCard(view: View, report: StoredReport): Html {
  const { id, content, location, details } = report;
  return html`<div class="card">
    ${badges(view, report)}
    <p>
      <strong>${kindOf(view, report)}: <bdi>${content?.title ?? location}</bdi></strong>
    </p>
    ${content?.text && html`<p class="quote excerpt muted" dir="auto">${content.text}</p>`}
    ${details && html`<p class="quote excerpt said" dir="auto">${details}</p>`}
    <a class="link" href="${view.url(`/reports/${id}`)}">${view.words.queue.openReport}</a>
  </div>`;
}

/** What the reporter said, and who they are. */
export function complaint(view: View, report: StoredReport): Html {
  const { details, location, reporter, signature } = report;
  const words = view.words.report;
  return html`<div class="card">
    ${badges(view, report)} ${details && html`<p class="quote said" dir="auto">${details}</p>`}
    ${location && html`<p>${words.location}: <bdi class="quote">${location}</bdi></p>`}
    <p class="muted">
      ${words.from}:
      ${reporter ? personLink(view, reporter) : html`<bdi>${signature || words.anonymous}</bdi>`}
    </p>
  </div>`;
}

function evidence(view: View, { id, content, author }: StoredReport, current?: Writing): Markup {
  const words = view.words.report;
  if (!content) return notice('info', words.unplaced);
  const card = (shown: Content): Html =>
    contentCard(view, shown, {
      belowPhoto: (photoId) =>
        current?.content.photoIds.includes(photoId) &&
        actionLink(view, 'remove-photo', photoId, { report: id, look: 'link' }),
      footer: html`<p class="muted">
        ${words.author}: ${author ? personLink(view, author) : view.words.deletedAccount}
      </p>`,
    });
  const isStillShown = current && (current.isRemovable || current.subject === 'installer');
  return [
    html`<h2>${words.asReported}</h2>`,
    card(content),
    isStillShown
      ? !isDeepStrictEqual(current.content, content) && [
          html`<h2>${words.asNow}</h2>`,
          card(current.content),
        ]
      : notice('info', words.removed),
  ];
}

/** A decided report keeps the actions that are left, since a removal may call for a suspension too. */
async function choices(view: View, report: StoredReport, current?: Writing): Promise<Markup> {
  const { id, content, decisionId } = report;
  const author = await view.scope.db.first<Person>(selectPeople(sql`id = ${report.author?.id}`));
  const links = [
    current?.isRemovable && actionLink(view, 'remove', current.id, { report: id, look: 'button' }),
    author && !author.suspensionId && actionLink(view, 'suspend', author.id, { report: id }),
    !content && html`<a class="button" href="${view.url('/people')}">${view.words.people.find}</a>`,
    !decisionId && [actionLink(view, 'dismiss', id), actionLink(view, 'resolve', id)],
  ];
  return (
    links.some(Boolean) &&
    html`<h2>${view.words.report.decide}</h2>
      <div class="row actions">${links}</div>`
  );
}

export const reportPageRoutes: Routes = async (app) => {
  app.get('/reports/:id', { schema: { params: idParams } }, async ({ params }, reply) => {
    const view = viewOf(reply);
    const { db } = view.scope;
    const report = await db.one<StoredReport>(selectReports(sql`id = ${params.id}`));
    const current = await findWriting(view.scope, report.subjectId);
    const decision = await db.first<Decision>(selectDecisions(sql`id = ${report.decisionId}`));
    return sendConsolePage(
      view,
      'queue',
      report.subject ? `${view.words.report.title}: ${kindOf(view, report)}` : kindOf(view, report),
      html`<div class="narrow">
        ${complaint(view, report)} ${evidence(view, report, current)}
        ${decision && [html`<h2>${view.words.report.decision}</h2>`, decisionCard(view, { ...decision, reportId: null })]}
        ${await choices(view, report, current)}
      </div>`,
    );
  });
};
