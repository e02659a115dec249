import type {
  Credentials,
  ResetPasswordInput,
  Session,
  SignUpInput,
} from '@racord/domain/schemas/accounts';

import { type Change, useChange } from './cache';
import { call } from './client';

const signIn = (body: Credentials): Promise<Session> => call('POST', '/auth/login', { body });

export function useSignIn(): Change<Credentials, Session> {
  return useChange(signIn, { inForm: true });
}

export function useSignUp(): Change<SignUpInput, Session> {
  return useChange((body) => call('POST', '/auth/signup', { body }), { inForm: true });
}

export function useRequestReset(): Change<{ email: string }> {
  return useChange((body) => call('POST', '/auth/password/forgot', { body }));
}

/** Signs in with the new password straight away. */
export function useResetPassword(): Change<ResetPasswordInput, Session> {
  return useChange(
    async (body) => {
      await call('POST', '/auth/password/reset', { body });
      return signIn({ email: body.email, password: body.password });
    },
    { inForm: true },
  );
}

export function useConfirmEmail(): Change<{ code: string }> {
  return useChange((body) => call('POST', '/auth/email/confirm', { body }), {
    inForm: true,
    refreshes: ['account'],
  });
}

export function useResendCode(): Change {
  return useChange(() => call('POST', '/auth/email/resend'));
}

export function useChangeEmail(): Change<Credentials> {
  return useChange((body) => call('PUT', '/me/email', { body }), {
    inForm: true,
    refreshes: ['account'],
  });
}

export function revokeToken(): Promise<void> {
  return call('POST', '/auth/logout');
}
