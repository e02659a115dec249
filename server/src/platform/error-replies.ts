/** Turns anything thrown into the one error shape. The detail of a 5xx goes only to the log. */
import { asFieldCode, type FieldCode } from '@racord/domain/errors';
import type { ErrorReply } from '@racord/domain/schemas/envelopes';
import type {
  FastifyError,
  FastifyReply,
  FastifyRequest,
  FastifySchemaValidationError,
} from 'fastify';

import { Refusal } from './errors';
import { sendErrorPage, wantsPage } from './page/error-page';

function invalidInput(issues: FastifySchemaValidationError[]): Refusal {
  const fields: Record<string, FieldCode> = {};
  const reasons: string[] = [];
  for (const { instancePath, message, params } of issues) {
    const [field = 'body'] = instancePath.split('/').filter(Boolean);
    if (field in fields) continue;
    const { value } = (params.params ?? {}) as { value?: string };
    fields[field] = asFieldCode(message);
    reasons.push(`${field}: ${fields[field]}${value ? ` (${value})` : ''}`);
  }
  return new Refusal('invalid_input', { fields, message: reasons.join('; ') });
}

function asRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (error.validation) return invalidInput(error.validation);
  if (error.statusCode === 413) return new Refusal('too_large');
  if ((error.statusCode ?? 500) < 500)
    return new Refusal('invalid_input', { message: error.message });
  return new Refusal('internal', { cause: error });
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message, fields, cause } = asRefusal(error);
  if (statusCode >= 500) request.log.error({ err: cause ?? error }, message);
  reply.code(statusCode).header('cache-control', 'no-store');
  if (wantsPage(request)) sendErrorPage(reply);
  else reply.send({ code, message, fields } satisfies ErrorReply);
}
