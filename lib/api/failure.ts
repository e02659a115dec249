import type { ErrorCode, FieldCode } from '@racord/domain/errors';

import { i18n } from '../i18n';
import { showToast } from '../toasts';

/**
 * The server's codes, and three of the app's own: a call that was never sent, one whose outcome is
 * unknown, and one that was called off or whose account has left the phone.
 */
type FailureCode = ErrorCode | 'offline' | 'no_answer' | 'cancelled';

export class CallFailure extends Error {
  constructor(
    readonly code: FailureCode,
    readonly fields: Record<string, FieldCode> = {},
  ) {
    super(code);
  }
}

export const codeOf = (error: unknown): FailureCode =>
  error instanceof CallFailure ? error.code : 'internal';

export const fieldsOf = (error: unknown): Record<string, FieldCode> =>
  error instanceof CallFailure ? error.fields : {};

export const isWorthRetrying = (error: unknown): boolean =>
  ['no_answer', 'unavailable', 'internal'].includes(codeOf(error));

/** The server understood the call and said no. */
export const isRefusal = (error: unknown): boolean =>
  !isWorthRetrying(error) && !['offline', 'cancelled'].includes(codeOf(error));

export function describeFailure(error: unknown): string {
  const [problem] = Object.values(fieldsOf(error));
  // A newer server may answer with a code that this app does not know.
  return problem
    ? i18n.t([`field.${problem}`, 'field.invalid'])
    : i18n.t([`failure.${codeOf(error)}`, 'failure.internal']);
}

/** Gives the toast's id. */
export function toastFailure(error: unknown, retry?: () => void): number {
  return showToast(describeFailure(error), isWorthRetrying(error) ? retry : undefined);
}
