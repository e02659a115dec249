/** The only pages of the console that open without its cookie. */
import { email } from '@racord/domain/schemas/accounts';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';

import { queueMail } from '../mail/outbox';
import { html, type Html } from '../platform/html';
import { pageUrl, sendPage } from '../platform/page/frame';
import { inputField, notice } from '../platform/page/parts';
import type { Routes } from '../platform/routes';
import { inTransaction } from '../platform/services';
import { hasRoomForLink, issueToken, spendToken, TOKEN_HOURS } from './tokens';
import { postForm, type View, viewOf } from './view';

const send = ({ reply, language, words }: View, body: Html): FastifyReply =>
  sendPage(reply, { language, title: words.signIn.title, body });

function addressForm(view: View, typed?: { value: string; error: string }): Html {
  const { signIn } = view.words;
  const attributes = html`type="email" autocomplete="email" required`;
  return postForm(view, view.url('/sign-in'), [
    inputField({ name: 'email', label: signIn.email, attributes, ...typed }),
    html`<button class="button">${signIn.send}</button>`,
  ]);
}

async function mailLink({ scope: outer, language, words }: View, to: string): Promise<void> {
  if (!outer.config.OPERATOR_EMAILS.includes(to)) return;
  await inTransaction(outer, async (scope) => {
    if (!(await hasRoomForLink(scope, to))) return;
    const url = pageUrl(
      scope.config,
      `/console/sign-in/${await issueToken(scope, 'link', to)}`,
      language,
    );
    const { subject, mail, enter } = words.signIn;
    await queueMail(
      scope,
      { to, language, subject, body: [{ button: enter, url }, mail] },
      { priority: 'code' },
    );
  });
}

export const signInRoutes: Routes = async (app) => {
  app.get('/sign-in', (_request, reply) => {
    const view = viewOf(reply);
    return send(view, addressForm(view));
  });

  app.post(
    '/sign-in',
    { schema: { body: z.object({ email: z.string() }) } },
    async ({ body }, reply) => {
      const view = viewOf(reply);
      const { signIn } = view.words;
      const address = email.safeParse(body.email).data;
      if (!address) {
        reply.code(400);
        return send(view, addressForm(view, { value: body.email, error: signIn.invalidEmail }));
      }
      await mailLink(view, address);
      return send(view, notice('info', signIn.sent));
    },
  );

  const schema = { params: z.object({ token: z.base64url() }) };

  // It only asks, because mail scanners open every link.
  app.get('/sign-in/:token', { schema }, ({ params }, reply) => {
    const view = viewOf(reply);
    const { confirm, enter } = view.words.signIn;
    const question = html`<p>${confirm}</p>
      <button class="button">${enter}</button>`;
    return send(view, postForm(view, view.url(`/sign-in/${params.token}`), question));
  });

  app.post('/sign-in/:token', { schema }, async ({ params }, reply) => {
    const view = viewOf(reply);
    const session = await inTransaction(view.scope, async (scope) => {
      const operator = await spendToken(scope, 'link', params.token);
      return operator && issueToken(scope, 'session', operator.email);
    });
    if (session)
      return reply
        .setCookie('session', session, { maxAge: TOKEN_HOURS.session * 3600 })
        .redirect(view.url(''), 303);
    reply.code(404);
    return send(view, html`${notice('danger', view.words.signIn.deadLink)} ${addressForm(view)}`);
  });
};
