/** Assembles the HTTP and WebSocket app from its features. */
import cors from '@fastify/cors';
import swagger from '@fastify/swagger';
import { TIME_HEADER } from '@racord/domain/connection';
import { fastify, type FastifyInstance, LogController } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import { z } from 'zod';

import { guardRoutes } from './auth/guard';
import { FEATURES } from './features';
import { refuseOldApps } from './platform/app-version';
import { sendError } from './platform/error-replies';
import { Refusal } from './platform/errors';
import { logCall, loggerOptions } from './platform/logging';
import { OPENAPI } from './platform/openapi';
import { limitRates } from './platform/rate-limits';
import type { Services } from './platform/services';

export async function buildApp(services: Services): Promise<FastifyInstance> {
  const { config } = services;
  const app = fastify({
    logger: loggerOptions(config),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.TRUST_PROXY,
    bodyLimit: 64 * 1024,
    requestTimeout: 180_000,
    frameworkErrors: sendError,
  });
  app.setValidatorCompiler(validatorCompiler);
  // The type provider's own serializer cannot use a compiled schema.
  app.setSerializerCompiler<z.ZodType>(({ schema }) => {
    const compiled = z.compile(schema);
    return (reply) => JSON.stringify(compiled.parse(reply));
  });
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found');
  });
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header(TIME_HEADER, services.clock().getTime());
    done();
  });
  app.addHook('onResponse', logCall);
  // A call that was in flight at shutdown would otherwise keep its connection, and the process, alive.
  app.addHook('onResponse', (_request, _reply, done) => {
    if (!app.server.listening) app.server.closeIdleConnections();
    done();
  });

  // Not @fastify/helmet, which builds this anew for each call.
  const secure = helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } });
  app.addHook('onRequest', (request, reply, done) => secure(request.raw, reply.raw, () => done()));
  await app.register(cors, {
    origin: config.CORS_ORIGIN,
    exposedHeaders: TIME_HEADER,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
  });
  await limitRates(app);
  await app.register(swagger, OPENAPI);

  if (config.MIN_APP_VERSION) app.addHook('onRequest', refuseOldApps(config.MIN_APP_VERSION));
  guardRoutes(app, services);
  for (const feature of FEATURES) await app.register(feature, services);
  return app;
}
