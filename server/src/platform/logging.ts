/** Logs name routes and faults, never what people sent: URLs hold coordinates and tokens. */
import type { FastifyLoggerOptions, onResponseHookHandler } from 'fastify';

import type { Config } from '../config';

export function loggerOptions(config: Config): FastifyLoggerOptions {
  return {
    level: config.LOG_LEVEL,
    serializers: {
      req: ({ method }) => ({ method }),
      // PostgreSQL's errors quote whole rows in their other properties.
      err: ({ name, message, code, stack }) => ({ type: name, message, code, stack: stack ?? '' }),
    },
  };
}

export const logCall: onResponseHookHandler = (request, reply, done) => {
  request.log.info({
    method: request.method,
    route: request.routeOptions.url,
    status: reply.statusCode,
    ms: Math.round(reply.elapsedTime),
  });
  done();
};
