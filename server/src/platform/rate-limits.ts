/** How often one network may call: an IPv4 address, or an IPv6 /64. Each process counts for itself. */
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { Refusal } from './errors';

/** Both are generous, since a mobile carrier puts thousands of people behind one address. */
export const RATE_LIMITS = {
  // A proxy that does not name its callers makes the whole country look like this machine.
  anyCall: { max: 2000, timeWindow: 10_000, allowList: ['127.0.0.1', normalizeIP('::1')] },
  /** Signing in, signing up and the public forms, which hash or send mail. */
  publicPost: { max: 3000, timeWindow: 60_000 },
};

const isPublicPost = (request: FastifyRequest): boolean =>
  request.method === 'POST' && request.routeOptions.config.access === 'public';

/** Not the plugin's own hook, which skips unknown paths and runs after the token is looked up. */
export async function limitRates(app: FastifyInstance): Promise<void> {
  await app.register(rateLimit, { global: false });
  const anyCall = app.createRateLimit(RATE_LIMITS.anyCall);
  const publicPost = app.createRateLimit(RATE_LIMITS.publicPost);
  app.addHook('onRequest', async (request, reply) => {
    const count = await (isPublicPost(request) ? publicPost : anyCall)(request);
    if (count.isAllowed || !count.isExceeded) return;
    reply.header('retry-after', count.ttlInSeconds);
    throw new Refusal('too_often');
  });
}
