import {
  codeInput,
  credentialsInput,
  forgotPasswordInput,
  resetPasswordInput,
  session,
  signUpInput,
} from '@racord/domain/schemas/accounts';

import { withPassword } from './check-password';
import { requestCode } from './codes';
import { changeEmail, confirmEmail } from './email-address';
import { requestReset, resetPassword } from './reset-password';
import { endSession } from './sessions';
import { signIn, signUp } from './sign-up';
import { NO_CONTENT, PUBLIC, type Routes } from '../platform/routes';

/** Generous, since a mobile carrier puts thousands of people behind one address. */
const THROTTLED = { ...PUBLIC, rateLimit: { max: 3000, timeWindow: '1 minute' } };

export const authRoutes: Routes = async (app) => {
  app.post(
    '/auth/signup',
    { config: THROTTLED, schema: { body: signUpInput, response: { 201: session } } },
    async ({ scope, body }, reply) => reply.code(201).send(await signUp(scope, body)),
  );

  app.post(
    '/auth/login',
    { config: THROTTLED, schema: { body: credentialsInput, response: { 200: session } } },
    ({ scope, body, ip }) => withPassword(scope, body, ip, signIn),
  );

  app.post(
    '/auth/logout',
    { schema: { response: NO_CONTENT } },
    async ({ scope, caller }, reply) => {
      await endSession(scope, caller.sessionHash);
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/email/confirm',
    { schema: { body: codeInput, response: NO_CONTENT } },
    async ({ scope, caller, body }, reply) => {
      await confirmEmail(scope, caller.id, body.code);
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/email/resend',
    { schema: { response: NO_CONTENT } },
    async ({ scope, caller }, reply) => {
      await requestCode(scope, caller.id, 'confirm');
      return reply.code(204).send();
    },
  );

  app.put(
    '/me/email',
    { schema: { body: credentialsInput, response: NO_CONTENT } },
    async ({ scope, caller, body, ip }, reply) => {
      await changeEmail(scope, caller.id, body, ip);
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/password/forgot',
    { config: THROTTLED, schema: { body: forgotPasswordInput, response: NO_CONTENT } },
    async ({ scope, body }, reply) => {
      await requestReset(scope, body.email);
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/password/reset',
    { config: THROTTLED, schema: { body: resetPasswordInput, response: NO_CONTENT } },
    async ({ scope, body }, reply) => {
      await resetPassword(scope, body);
      return reply.code(204).send();
    },
  );
};
