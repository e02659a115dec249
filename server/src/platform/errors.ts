import type { ErrorCode, FieldCode } from '@racord/domain/errors';

const MEANINGS: Record<ErrorCode, [status: number, message: string]> = {
  invalid_input: [400, 'The input is not valid.'],
  wrong_code: [400, 'The code is wrong, used or expired.'],
  not_signed_in: [401, 'Sign in first.'],
  wrong_password: [401, 'The e-mail address or the password is wrong.'],
  forbidden: [403, 'This account may not do that.'],
  account_suspended: [403, 'This account is suspended. It can only be exported or deleted.'],
  not_found: [404, 'Not found.'],
  email_taken: [409, 'An account already has this e-mail address.'],
  phone_required: [409, 'Add a phone number before posting a request.'],
  phone_proof_required: [409, 'Give the phone number of the request that this account holds.'],
  setup_required: [409, 'Finish the installer profile first.'],
  request_status: [409, 'The status of the request does not allow that.'],
  application_status: [409, 'The application is no longer pending.'],
  application_changed: [409, 'The application has changed since that revision.'],
  does_not_fit: [409, 'The request is outside your area or categories.'],
  already_applied: [409, 'You have already applied to this request.'],
  already_reviewed: [409, 'This request already has a review.'],
  installer_inactive: [409, 'An inactive installer cannot apply.'],
  installer_gone: [409, 'The installer has deleted their account.'],
  too_large: [
    413,
    'A JSON body may be 64 KB, and an upload 10 MB, 50 megapixels and 16,384 pixels a side.',
  ],
  unusable_image: [415, 'The file is not a whole JPEG, PNG or WebP image.'],
  update_required: [426, 'This version of the app is no longer served. Update it.'],
  request_limit: [429, 'Too many requests posted in 24 hours.'],
  upload_limit: [429, 'Too many uploads in 24 hours.'],
  area_limit: [429, 'Too many changes of pin or radius in 24 hours.'],
  code_limit: [429, 'Too many codes mailed in 24 hours.'],
  report_limit: [429, 'Too many reports in 24 hours.'],
  block_limit: [429, 'An account may hold 500 blocks.'],
  sign_in_paused: [429, 'Too many wrong passwords. Wait, or reset the password.'],
  phone_proof_paused: [429, 'Too many wrong phone numbers in 24 hours.'],
  too_often: [429, 'Too many calls from this caller. Wait a moment.'],
  internal: [500, 'Something went wrong on the server.'],
  unavailable: [503, 'The service is unavailable. Try again.'],
};

interface Details extends ErrorOptions {
  message?: string;
  fields?: Record<string, FieldCode>;
}

/** An error that the caller is meant to see. */
export class Refusal extends Error {
  readonly statusCode: number;
  readonly fields?: Record<string, FieldCode>;

  constructor(
    readonly code: ErrorCode,
    details: Details = {},
  ) {
    const [status, message] = MEANINGS[code];
    super(details.message ?? message, details);
    this.statusCode = status;
    this.fields = details.fields;
  }
}

export const isOutage = (error: unknown): boolean =>
  error instanceof Refusal && error.code === 'unavailable';

/** Refuses the call if a rule found a problem with a field. */
export function checkField(field: string, problem: FieldCode | undefined): void {
  if (!problem) return;
  throw new Refusal('invalid_input', {
    message: `${field}: ${problem}`,
    fields: { [field]: problem },
  });
}
