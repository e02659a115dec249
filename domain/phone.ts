import { parsePhoneNumberFromString, type PhoneNumber } from 'libphonenumber-js/min';

import type { Reading } from './errors';
import { withoutInvisibles } from './visible-text';

/** Landlines, mobiles and free numbers. The library's small metadata carries no number types. */
const CALLABLE = /^(2[13-6]|[367]\d|80)\d{7}$/;

function parseTyped(typed: string): PhoneNumber | undefined {
  const visible = withoutInvisibles(typed)
    .normalize('NFKC')
    .replace(/[\s()]/g, '');
  // From the first digit to the last, without a label before it or a name after it.
  const number = /\+?\d.*\d/.exec(visible)?.[0] ?? '';
  return parsePhoneNumberFromString(number, { defaultCountry: 'RO', extract: false });
}

const isForeign = (phone: PhoneNumber): boolean => phone.countryCallingCode !== '40';

/** Reads a Romanian number, however it is spaced or prefixed, into E.164. */
export function readPhone(typed: string): Reading<string> {
  const phone = parseTyped(typed);
  if (phone && isForeign(phone)) return { problem: 'foreign_phone' };
  if (!phone?.isValid() || phone.ext) return { problem: 'invalid_phone' };
  if (phone.nationalNumber.startsWith('90')) return { problem: 'premium_phone' };
  return CALLABLE.test(phone.nationalNumber)
    ? { value: phone.number }
    : { problem: 'invalid_phone' };
}

/** Also reads another country's number, written with its prefix. */
export function readAnyPhone(typed: string): Reading<string> {
  const phone = parseTyped(typed);
  if (!phone || !isForeign(phone)) return readPhone(typed);
  return phone.isValid() && !phone.ext ? { value: phone.number } : { problem: 'invalid_phone' };
}

export function formatPhone(e164: string): string {
  const phone = parsePhoneNumberFromString(e164);
  if (!phone) return e164;
  return isForeign(phone) ? phone.formatInternational() : phone.formatNational();
}
