import {
  codeInput,
  codeState,
  credentialsInput,
  forgotPasswordInput,
  mailedSecret,
  passwordChange,
  resetPasswordInput,
  session,
  signUpInput,
} from '@racord/domain/schemas/accounts';

import { NO_CONTENT, PUBLIC, type Routes, SUSPENDED_TOO } from '../platform/routes';
import { readCodeState, renewCode, resendCode } from './confirmation-code';
import { changeEmail, confirmEmail } from './email-address';
import { changePassword, resetPassword } from './passwords';
import { mailRecoveryCode, releaseAddress } from './recovery';
import { endSession } from './sessions';
import { signIn, signUp } from './sign-up';

export const authRoutes: Routes = async (app) => {
  app.post(
    '/auth/signup',
    { config: PUBLIC, schema: { body: signUpInput, response: { 201: session } } },
    async ({ scope, body }, reply) => reply.code(201).send(await signUp(scope, body)),
  );

  app.post(
    '/auth/login',
    { config: PUBLIC, schema: { body: credentialsInput, response: { 200: session } } },
    ({ scope, body }) => signIn(scope, body),
  );

  app.post(
    '/auth/logout',
    { config: SUSPENDED_TOO, schema: { response: NO_CONTENT } },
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
      await resendCode(scope, caller.id);
      return reply.code(204).send();
    },
  );

  app.get('/auth/email/code', { schema: { response: { 200: codeState } } }, ({ scope, caller }) =>
    readCodeState(scope, caller.id),
  );

  app.put(
    '/auth/email/code',
    { schema: { response: { 200: codeState } } },
    async ({ scope, caller }) => {
      await renewCode(scope, caller.id);
      return readCodeState(scope, caller.id);
    },
  );

  app.post(
    '/auth/email/release',
    { config: PUBLIC, schema: { body: mailedSecret, response: NO_CONTENT } },
    async ({ scope, body }, reply) => {
      await releaseAddress(scope, body);
      return reply.code(204).send();
    },
  );

  app.put(
    '/me/email',
    { schema: { body: credentialsInput, response: NO_CONTENT } },
    async ({ scope, caller, body }, reply) => {
      await changeEmail(scope, caller.id, body);
      return reply.code(204).send();
    },
  );

  app.put(
    '/me/password',
    { schema: { body: passwordChange, response: NO_CONTENT } },
    async ({ scope, caller, body }, reply) => {
      await changePassword(scope, caller, body);
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/password/forgot',
    { config: PUBLIC, schema: { body: forgotPasswordInput, response: NO_CONTENT } },
    async ({ scope, body }, reply) => {
      await mailRecoveryCode(scope, body.email, 'reset');
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/password/reset',
    { config: PUBLIC, schema: { body: resetPasswordInput, response: NO_CONTENT } },
    async ({ scope, body }, reply) => {
      await resetPassword(scope, body);
      return reply.code(204).send();
    },
  );
};
