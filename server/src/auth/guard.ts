import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { Refusal } from '../platform/errors';
import { scopeOf, type Services } from '../platform/services';
import { digest } from './hashing';
import { findCaller } from './sessions';

/** Every route needs a sign-in unless it is marked public. This runs before any body is read. */
export function guardRoutes(app: FastifyInstance, services: Services): void {
  app.decorate('config', services.config);
  // A getter, so that a handler's `now` is when its body had arrived, however slowly.
  app.decorateRequest('scope', {
    getter(this: FastifyRequest) {
      return { ...scopeOf(services), network: normalizeIP(this.ip) };
    },
  });
  app.decorateRequest('caller');
  app.decorateRequest('viewer');
  app.addHook('onRequest', async (request) => {
    const { access, admitsSuspended } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const caller = token ? await findCaller(request.scope, digest(token)) : undefined;
    request.viewer = caller?.isSuspended ? undefined : caller;
    if (access === 'optional') return;
    if (!caller) throw new Refusal('not_signed_in');
    if (caller.isSuspended && !admitsSuspended) throw new Refusal('account_suspended');
    if (access && caller.role !== access) throw new Refusal('forbidden');
    request.caller = caller;
  });
}
