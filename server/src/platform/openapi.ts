import type { FastifyDynamicSwaggerOptions } from '@fastify/swagger';
import { errorReply } from '@racord/domain/schemas/envelopes';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

import manifest from '../../package.json';

export const OPENAPI: FastifyDynamicSwaggerOptions = {
  openapi: {
    info: { title: 'Racord', version: manifest.version },
    components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    security: [{ token: [] }, {}],
  },
  // Adds what routes do not declare: the one error shape, and a file that is streamed unparsed.
  transform(route) {
    const schema = { ...route.schema };
    const response = { ...(schema.response ?? { 200: z.unknown() }), default: errorReply };
    const upload = schema.consumes && { body: z.object({ file: z.file() }) };
    return jsonSchemaTransform({ ...route, schema: { ...schema, ...upload, response } });
  },
};
