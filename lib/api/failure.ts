import type { ErrorCode, FieldCode } from '@racord/domain/errors';

import { i18n } from '../i18n';
import { showToast } from '../toasts';

/** The server's codes, and two for calls that got no answer. */
type FailureCode = ErrorCode | 'offline' | 'no_answer';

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
  !isWorthRetrying(error) && codeOf(error) !== 'offline';

export function describeFailure(error: unknown): string {
  const [problem] = Object.values(fieldsOf(error));
  // A newer server may answer with a code that this app does not know.
  return problem
    ? i18n.t([`field.${problem}`, 'field.invalid'])
    : i18n.t([`failure.${codeOf(error)}`, 'failure.internal']);
}

export function toastFailure(error: unknown, retry?: () => void): void {
  showToast(describeFailure(error), isWorthRetrying(error) ? retry : undefined);
}
