/** The one form through which every action takes its reason. */
import { LIMITS } from '@racord/domain/limits';
import { id, requiredText } from '@racord/domain/schemas/fields';
import { ground } from '@racord/domain/schemas/trust';
import { MODERATION } from '@racord/domain/wording/moderation';
import type { FastifyReply } from 'fastify';
import sql from 'sql-template-tag';
import { z } from 'zod';

import { selectReports, type StoredReport } from '../moderation/reports';
import { html, type Html } from '../platform/html';
import { notice, selectField, textAreaField } from '../platform/page/parts';
import type { Routes } from '../platform/routes';
import { ACTIONS, type Matter } from './actions';
import { type ActionName, when } from './parts';
import type { Person } from './people-queries';
import { postForm, sendConsolePage, type View, viewOf } from './view';

const params = z.object({ action: z.enum(Object.keys(ACTIONS) as ActionName[]), id });
const querystring = z.object({ report: id.optional() });
const body = z.object({
  ground: ground.optional(),
  reason: z.string().default(''),
  person: z.union([id.transform((one) => [one]), z.array(id)]).default([]),
});
const validReason = requiredText(LIMITS.reportDetails);

interface Form
  extends z.output<typeof params>, z.output<typeof querystring>, z.output<typeof body> {
  matter: Matter;
  /** It was sent, and is shown again with its errors. */
  isRefused?: boolean;
}

const origin = ({ report, matter }: Form): string => (report ? `/reports/${report}` : matter.path);

function groupChoice(view: View, group: Person[], { person: chosen, isRefused }: Form): Html {
  const { words } = view;
  const boxes = group.map(
    (person) =>
      html`<label class="choice">
        <input
          type="checkbox"
          name="person"
          value="${person.id}"
          ${chosen.includes(person.id) && 'checked'}
        />
        <span>
          <bdi>${person.name}</bdi><br />
          <span class="muted"
            >${words.person.roles[person.role]} · ${person.email} ·
            ${when(view, person.createdAt)}</span
          >
        </span>
      </label>`,
  );
  return html`<fieldset>
    <legend>${words.decide.accounts}</legend>
    ${isRefused && chosen.length === 0 && notice('danger', words.decide.noneChosen)} ${boxes}
  </fieldset>`;
}

function sendForm(view: View, form: Form): FastifyReply {
  const { matter, action, report } = form;
  const { reader } = ACTIONS[action];
  const words = view.words.decide;
  const [name, effect] = view.words.actions[action];
  const lacksReason = form.isRefused && !validReason.safeParse(form.reason).success;
  const fields = [
    matter.group && groupChoice(view, matter.group, form),
    reader === 'author' &&
      selectField(
        { name: 'ground', label: words.ground, value: form.ground, attributes: html`required` },
        { '': '–', ...MODERATION[view.language].grounds },
      ),
    textAreaField({
      name: 'reason',
      label: words.reason,
      value: form.reason,
      hint: [words.readers[reader], matter.language && words.writeIn[matter.language]].join(' '),
      error: lacksReason ? words.reasonError(LIMITS.reportDetails) : undefined,
      attributes: html`required maxlength="${LIMITS.reportDetails}"`,
    }),
    html`<div class="row actions">
      <button class="button ${(reader === 'author' || action === 'erase') && 'danger'}">
        ${name}
      </button>
      <a class="button secondary" href="${view.url(origin(form))}">${words.cancel}</a>
    </div>`,
  ];
  return sendConsolePage(
    view,
    undefined,
    name,
    html`<div class="narrow">
      <p>${effect}</p>
      ${matter.preview}
      ${postForm(view, view.url(`/decide/${action}/${form.id}`, { report }), fields)}
    </div>`,
  );
}

export const decideRoutes: Routes = async (app) => {
  app.get('/decide/:action/:id', { schema: { params, querystring } }, async (request, reply) => {
    const view = viewOf(reply);
    const matter = await ACTIONS[request.params.action].find(view, request.params.id);
    const report = await view.scope.db.first<StoredReport>(
      selectReports(sql`id = ${request.query.report}`),
    );
    return sendForm(view, {
      ...request.params,
      ...request.query,
      matter,
      ground: report?.reason,
      reason: '',
      person: matter.group?.map((person) => person.id) ?? [],
    });
  });

  app.post(
    '/decide/:action/:id',
    { schema: { params, querystring, body } },
    async (request, reply) => {
      const view = viewOf(reply);
      const { find, reader, run, returnsToQueue } = ACTIONS[request.params.action];
      const form = {
        ...request.params,
        ...request.query,
        ...request.body,
        matter: await find(view, request.params.id),
      };
      const reason = validReason.safeParse(form.reason).data;
      if (!reason || (form.matter.group && form.person.length === 0)) {
        reply.code(400);
        return sendForm(view, { ...form, isRefused: true });
      }

      const ruling = {
        operator: request.operator,
        reason,
        ground: reader === 'author' ? (form.ground ?? 'other') : undefined,
        reportId: form.report,
      };
      const download = await run(view.scope, ruling, form.id, form.person);
      if (!download)
        return reply
          .setCookie('decided', '1')
          .redirect(view.url(returnsToQueue ? '' : origin(form)), 303);
      return reply
        .type('application/json')
        .headers({
          'content-disposition': `attachment; filename="racord-${form.id}.json"`,
          'cache-control': 'no-store',
        })
        .send(JSON.stringify(download, null, 2));
    },
  );
};
