import { createTransport } from 'nodemailer';

import type { Config } from '../config';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** Offers one-click unsubscribe (RFC 8058). */
  unsubscribeUrl?: string;
}

/** The mail server refused this recipient or this message for good. */
export interface Bounce {
  reason: string;
}

export interface Mailer {
  /** Rejects when a later try may succeed. */
  send: (mail: Mail) => Promise<Bounce | undefined>;
}

interface SmtpFailure {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

const SMTP_TIMEOUT_MS = 15_000;

/** RFC 3463. Other refusals of a recipient, such as "relay denied", are the operator's to mend. */
const NO_SUCH_MAILBOX = ['5.1.1', '5.1.2', '5.1.3', '5.1.6', '5.1.10', '5.2.1'];

export function smtpMailer({ SMTP_URL, MAIL_FROM }: Config): Mailer {
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send({ unsubscribeUrl, ...mail }) {
      const unsubscribe = unsubscribeUrl && {
        list: { unsubscribe: unsubscribeUrl },
        headers: { 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' },
      };
      try {
        await transport.sendMail({ from: MAIL_FROM, ...mail, ...unsubscribe });
        return undefined;
      } catch (error) {
        const { code, command, response = '', responseCode = 0 } = error as SmtpFailure;
        const status = /^\d+[ -](\d\.\d+\.\d+)/.exec(response)?.[1] ?? '';
        // Codes only: the mail server's own words quote the recipient, and this is logged.
        const reason = [code, command, responseCode, status].filter(Boolean).join(' ');
        if (NO_SUCH_MAILBOX.includes(status) && command === 'RCPT TO') return { reason };
        if (responseCode >= 500 && command === 'DATA') return { reason };
        throw new Error(`Mail was not sent: ${reason}`);
      }
    },
  };
}
