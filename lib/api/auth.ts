/** Getting into an account, and out of it. */
import type {
  Credentials,
  MailedSecret,
  PasswordChange,
  ResetByCodeInput,
  Session,
  SignUpInput,
} from '@racord/domain/schemas/accounts';
import type { UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';

import { call } from './client';
import { codeOf, isWorthRetrying } from './failure';
import { useApiMutation } from './mutations';

type OnSession = (session: Session) => Promise<void>;

const signIn = ({ email, password }: Credentials): Promise<Session> =>
  call('POST', '/auth/login', { body: { email, password } });

/** Gives a test of whether this failure, or an earlier one of the same screen, left its outcome unknown. */
function useWentUnanswered(): (failure: unknown) => boolean {
  const unanswered = useRef(false);
  return (failure) => {
    if (isWorthRetrying(failure)) unanswered.current = true;
    return unanswered.current;
  };
}

export function useSignIn(onSuccess: OnSession): UseMutationResult<Session, Error, Credentials> {
  return useApiMutation({ onSuccess, mutationFn: signIn });
}

export function useSignUp(onSuccess: OnSession): UseMutationResult<Session, Error, SignUpInput> {
  return useApiMutation<Session, SignUpInput>({
    onSuccess,
    mutationFn: (body) => call('POST', '/auth/signup', { body }),
    // Also at a first "taken": the try that got through may have come before a restart.
    async recover(input) {
      const session = await signIn(input);
      return session.profile.role === input.role ? session : undefined;
    },
  });
}

export function useRequestReset(): UseMutationResult<unknown, Error, { email: string }> {
  return useApiMutation({ mutationFn: (body) => call('POST', '/auth/password/forgot', { body }) });
}

/** Signs in with the new password straight away. */
export function useResetPassword(
  onSuccess: OnSession,
): UseMutationResult<Session, Error, ResetByCodeInput> {
  return useApiMutation<Session, ResetByCodeInput>({
    onSuccess,
    async mutationFn(body) {
      await call('POST', '/auth/password/reset', { body });
      return signIn(body);
    },
    // A wrong code costs a wrong password too, but the reset clears that count.
    recover: signIn,
  });
}

export function useReleaseAddress(): UseMutationResult<unknown, Error, MailedSecret> {
  const wentUnanswered = useWentUnanswered();
  return useApiMutation<unknown, MailedSecret>({
    mutationFn: (body) => call('POST', '/auth/email/release', { body }),
    // No call tells whether an address is free. A code that is used up after a lost reply does.
    recover: async (_secret, failure) =>
      wentUnanswered(failure) && codeOf(failure) === 'wrong_code' ? true : undefined,
  });
}

const changePassword = (body: PasswordChange): Promise<boolean> =>
  call('PUT', '/me/password', { body }).then(() => true);

export function useChangePassword(): UseMutationResult<unknown, Error, PasswordChange> {
  const wentUnanswered = useWentUnanswered();
  return useApiMutation<unknown, PasswordChange>({
    mutationFn: changePassword,
    // This goes through only if the new password is the account's already.
    recover: async ({ newPassword }, failure) =>
      wentUnanswered(failure) ? changePassword({ password: newPassword, newPassword }) : undefined,
  });
}

export function revokeToken(): Promise<void> {
  return call('POST', '/auth/logout', { keepalive: true });
}
