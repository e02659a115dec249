/** Reads why the relay did not take a mail. When in doubt, the mail is tried again. */
import type { Failure } from './mail';

/** What Nodemailer rejects with. */
export interface SmtpError {
  code?: string;
  originalCode?: string;
  syscall?: string;
  timeoutType?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

/** These and the next are enhanced status codes (RFC 3463). */
const NO_MAILBOX_STATUS = /^5\.(1\.(1|2|3|6|10)|2\.1)$/;
const BAD_CONTENT_STATUS = /^5\.(6\.\d+|3\.4)$/;
/** Missing, or one that says only "other". */
const VAGUE_STATUS = /^(5\.[015]\.0)?$/;

/** A bare 550 is also how relays refuse a sender or a quota, so only its words can tell. */
const NO_MAILBOX_WORDS =
  /\b(no such|unknown|invalid|unrouteable|non-?existent|no) (local )?(user|mailbox|recipient|address|account)|\b(user|mailbox|recipient|address|account)\b.*\b(unknown|unavailable|not found|(not|n't) exist)/i;
const OTHER_CAUSE_WORDS =
  /\b(sender|from|quota|full|rate|limit|policy|spam|blocked|relaying|temporar\w+)\b/i;

function isMailboxMissing(
  { command, response = '', responseCode = 0 }: SmtpError,
  status: string,
): boolean {
  const words = response.replace(/\S+@\S+/g, '');
  if (responseCode < 500 || command === 'MAIL FROM' || OTHER_CAUSE_WORDS.test(words)) return false;
  if (NO_MAILBOX_STATUS.test(status)) return true;
  return command === 'RCPT TO' && VAGUE_STATUS.test(status) && NO_MAILBOX_WORDS.test(words);
}

/** A connection that broke later is not among these, since the relay may have the mail by then. */
function isConnectionRefused(error: SmtpError): boolean {
  const { code = '', command, responseCode } = error;
  return (
    ['EDNS', 'EPROTOCOL', 'ETLS', 'EAUTH'].includes(code) ||
    error.syscall === 'connect' ||
    error.originalCode === 'ECONNREFUSED' ||
    (code === 'ETIMEDOUT' && error.timeoutType !== 'SOCKET_TIMEOUT') ||
    (code === 'ECONNECTION' && command !== 'CONN') ||
    (responseCode === 421 && command === 'MAIL FROM') ||
    // Exchange's "concurrent connections limit exceeded".
    responseCode === 432
  );
}

export function readFailure(error: SmtpError): Failure {
  const { code, originalCode, command, response = '', responseCode } = error;
  const status = /^\d+[ -]#?(\d\.\d+\.\d+)/.exec(response)?.[1] ?? '';
  // Codes only: the relay's own words quote the recipient, and this is logged.
  const reason = [code, originalCode, command, responseCode, status].filter(Boolean).join(' ');
  if (isConnectionRefused(error)) return { kind: 'no_connection', reason };
  if (isMailboxMissing(error, status)) return { kind: 'no_mailbox', reason };
  return { kind: BAD_CONTENT_STATUS.test(status) ? 'undeliverable' : 'deferred', reason };
}
