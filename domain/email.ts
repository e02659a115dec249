import type { Reading } from './errors';
import { LIMITS } from './limits';
import { withoutInvisibles } from './visible-text';

/** RFC 5322's atom: what may stand between the dots before the @. */
const ATOM = /^[\w!#$%&'*+/=?^`{|}~-]+$/;
const DOMAIN_LABEL = /^[\p{L}\d-]{1,63}$/u;
const TOP_LEVEL_DOMAIN = /\.[^.\d-][^.]+$/;

function isAddress(text: string): boolean {
  const [mailbox = '', domain = '', ...more] = text.split('@');
  return (
    more.length === 0 &&
    mailbox.split('.').every((atom) => ATOM.test(atom)) &&
    domain.split('.').every((label) => DOMAIN_LABEL.test(label) && !label.startsWith('-')) &&
    TOP_LEVEL_DOMAIN.test(domain)
  );
}

/** Reads one address, also as it is pasted from a link, a mail's header or a sentence. */
export function readEmail(typed: string): Reading<string> {
  const visible = withoutInvisibles(typed).normalize('NFKC').trim().toLowerCase();
  if (visible.length > LIMITS.email) return { problem: 'too_long' };
  const address = visible.replace(/^(mailto:|[^@<]*<)/, '').replace(/>?[.,;]?$/, '');
  return isAddress(address) ? { value: address } : { problem: 'invalid_email' };
}

interface Addresses {
  email: string | null;
  emailConfirmed: boolean;
  pendingEmail: string | null;
  mailboxMissing: boolean;
}

/** The address of an account that waits for a mailed code, if one does. */
export function addressToProve(account: Addresses): string | null {
  const isProved = account.emailConfirmed && !account.mailboxMissing;
  return account.pendingEmail ?? (isProved ? null : account.email);
}

/** The first address in free text, such as an operator's contact. */
export function emailWithin(text: string): string | undefined {
  return text
    .split(/[\s,;()]+/)
    .map(readEmail)
    .find((reading) => 'value' in reading)?.value;
}
