import type {
  Credentials,
  ResetPasswordInput,
  Session,
  SignUpInput,
} from '@racord/domain/schemas/accounts';
import type { UseMutationResult } from '@tanstack/react-query';

import { call } from './client';
import { useApiMutation } from './mutations';

type OnSession = (session: Session) => Promise<void>;

const signIn = (body: Credentials): Promise<Session> => call('POST', '/auth/login', { body });

export function useSignIn(onSuccess: OnSession): UseMutationResult<Session, Error, Credentials> {
  return useApiMutation({ onSuccess, mutationFn: signIn });
}

export function useSignUp(onSuccess: OnSession): UseMutationResult<Session, Error, SignUpInput> {
  return useApiMutation({
    onSuccess,
    mutationFn: (body) => call('POST', '/auth/signup', { body }),
  });
}

export function useRequestReset(): UseMutationResult<unknown, Error, { email: string }> {
  return useApiMutation({ mutationFn: (body) => call('POST', '/auth/password/forgot', { body }) });
}

/** Signs in with the new password straight away. */
export function useResetPassword(
  onSuccess: OnSession,
): UseMutationResult<Session, Error, ResetPasswordInput> {
  return useApiMutation({
    onSuccess,
    mutationFn: async (body) => {
      await call('POST', '/auth/password/reset', { body });
      return signIn({ email: body.email, password: body.password });
    },
  });
}

export function useConfirmEmail(): UseMutationResult<unknown, Error, { code: string }> {
  return useApiMutation({
    mutationFn: (body) => call('POST', '/auth/email/confirm', { body }),
    invalidates: ['account'],
  });
}

export function useResendCode(): UseMutationResult<unknown, Error, void> {
  return useApiMutation({ mutationFn: () => call('POST', '/auth/email/resend') });
}

export function useChangeEmail(): UseMutationResult<unknown, Error, Credentials> {
  return useApiMutation({
    mutationFn: (body) => call('PUT', '/me/email', { body }),
    invalidates: ['account'],
  });
}

export function revokeToken(): Promise<void> {
  return call('POST', '/auth/logout', { keepalive: true });
}
