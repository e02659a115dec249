/** The codes that the server answers with and the app translates. */

export const ERROR_CODES = [
  'invalid_input',
  'wrong_code',
  'not_signed_in',
  'wrong_password',
  'forbidden',
  'account_suspended',
  'not_found',
  'email_taken',
  'phone_required',
  'phone_proof_required',
  'setup_required',
  'request_status',
  'application_status',
  'application_changed',
  'does_not_fit',
  'already_applied',
  'already_reviewed',
  'installer_inactive',
  'installer_gone',
  'too_large',
  'unusable_image',
  'update_required',
  'request_limit',
  'upload_limit',
  'area_limit',
  'code_limit',
  'report_limit',
  'block_limit',
  'sign_in_paused',
  'phone_proof_paused',
  'too_often',
  'internal',
  'unavailable',
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];

export const FIELD_CODES = [
  'required',
  'invalid',
  'out_of_range',
  'too_long',
  'invalid_characters',
  'offensive',
  'invalid_email',
  'email_taken',
  'password_length',
  'invalid_code',
  'wrong_code',
  'invalid_phone',
  'foreign_phone',
  'premium_phone',
  'phone_in_use',
  'wrong_phone',
  'wrong_password',
  'invalid_price',
  'fractional_price',
  'price_too_high',
  'no_category',
  'no_stars',
  'no_reason',
  'unknown_county',
  'unknown_city',
  'outside_romania',
  'far_from_city',
  'ends_before_start',
  'ends_in_past',
  'window_too_long',
  'period_too_long',
  'too_many_periods',
  'invalid_time',
  'too_many_ranges',
  'ranges_overlap',
  'night_adds_range',
  'night_overlaps',
  'too_many_photos',
  'unknown_photo',
] as const;

export type FieldCode = (typeof FIELD_CODES)[number];

/** What came of reading something that a person typed. */
export type Reading<Value> = { value: Value } | { problem: FieldCode };

export function asFieldCode(message: string | undefined): FieldCode {
  return FIELD_CODES.find((code) => code === message) ?? 'invalid';
}
