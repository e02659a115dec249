import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

import type { Reading } from './errors';

/** Landlines, mobiles and free numbers. The library's small metadata carries no number types. */
const CALLABLE = /^(2[13-6]|[367]\d|80)\d{7}$/;

/** Reads a Romanian number, however it is spaced or prefixed, into E.164. */
export function readPhone(typed: string): Reading<string> {
  // Contact apps wrap copied numbers in invisible direction marks and no-break spaces.
  const visible = typed
    .normalize('NFKC')
    .replace(/[\s()\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '');
  const phone = parsePhoneNumberFromString(visible, { defaultCountry: 'RO', extract: false });
  if (phone && phone.countryCallingCode !== '40') return { problem: 'foreign_phone' };
  if (!phone?.isValid() || phone.ext) return { problem: 'invalid_phone' };
  if (phone.nationalNumber.startsWith('90')) return { problem: 'premium_phone' };
  return CALLABLE.test(phone.nationalNumber)
    ? { value: phone.number }
    : { problem: 'invalid_phone' };
}

export function formatPhone(e164: string): string {
  return parsePhoneNumberFromString(e164)?.formatNational() ?? e164;
}
