/** The operator's console. Only its own cookie opens it, and without `OPERATOR_EMAILS` it is not served. */
import cookie from '@fastify/cookie';
import csrf from '@fastify/csrf-protection';
import formBody from '@fastify/formbody';
import { idParams } from '@racord/domain/schemas/fields';

import { Refusal } from '../platform/errors';
import { html } from '../platform/html';
import { PAGE, type Routes } from '../platform/routes';
import { readPhoto } from '../reports/photo-copies';
import { decideRoutes } from './decide';
import { flagRoutes } from './flag';
import { logRoutes } from './log';
import { overviewRoutes } from './overview';
import { peopleRoutes } from './people';
import { personRoutes } from './person';
import { queueRoutes } from './queue';
import { reportPageRoutes } from './report';
import { signInRoutes } from './sign-in';
import { findOperator, spendToken } from './tokens';
import { consolePath, sendConsolePage, viewOf } from './view';

declare module 'fastify' {
  interface FastifyRequest {
    /** In the console, the address of whoever is signed in. */
    operator: string;
  }
}

const PAGES = [
  queueRoutes,
  reportPageRoutes,
  flagRoutes,
  peopleRoutes,
  personRoutes,
  decideRoutes,
  overviewRoutes,
  logRoutes,
];

const operatorRoutes: Routes = async (app, services) => {
  app.decorateRequest('operator', '');
  app.addHook('onRequest', async (request, reply) => {
    const operator = await findOperator(request.scope, request.cookies.session ?? '');
    if (!operator) return reply.redirect(viewOf(reply).url('/sign-in'), 303);
    request.operator = operator.email;
  });

  app.setErrorHandler((error, _request, reply) => {
    if (!(error instanceof Refusal && error.code === 'not_found')) throw error;
    const view = viewOf(reply.code(404));
    const { title, advice, back } = view.words.gone;
    const body = html`<p>${advice}</p>
      <a class="button secondary" href="${view.url('')}">${back}</a>`;
    return sendConsolePage(view, undefined, title, body);
  });

  for (const page of PAGES) await app.register(page, services);

  app.get('/photos/:id', { schema: { params: idParams } }, async ({ scope, params }, reply) => {
    const jpeg = await readPhoto(scope, params.id);
    if (!jpeg) throw new Refusal('not_found');
    return reply.type('image/jpeg').header('cache-control', 'no-store').send(jpeg);
  });

  app.post('/sign-out', async ({ scope, cookies }, reply) => {
    await spendToken(scope, 'session', cookies.session ?? '');
    return reply.clearCookie('session').redirect(viewOf(reply).url('/sign-in'), 303);
  });
};

export const consoleRoutes: Routes = async (app, services) => {
  const { config } = services;
  if (config.OPERATOR_EMAILS.length === 0) return;

  app.addHook('onRoute', (route) => {
    route.config = { ...route.config, ...PAGE };
    route.schema = { ...route.schema, hide: true };
  });
  const cookieOpts = {
    path: consolePath(config),
    httpOnly: true,
    secure: config.PUBLIC_URL.startsWith('https:'),
    // A strict cookie would not come with a link in the operator's mail.
    sameSite: 'lax',
  } as const;
  await app.register(cookie, { parseOptions: cookieOpts });
  await app.register(formBody);
  await app.register(csrf, { cookieOpts });
  app.addHook('preValidation', (request, reply, done) => {
    if (request.method === 'POST') app.csrfProtection(request, reply, done);
    else done();
  });

  await app.register(
    async (pages) => {
      await pages.register(signInRoutes, services);
      await pages.register(operatorRoutes, services);
    },
    { prefix: '/console' },
  );
};
