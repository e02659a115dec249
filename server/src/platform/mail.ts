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

export interface Mailer {
  /** Rejects when a later try may succeed. A recipient who is refused for good is not an error. */
  send: (mail: Mail) => Promise<void>;
}

interface SmtpFailure {
  code?: string;
  command?: string;
  responseCode?: number;
}

const SMTP_TIMEOUT_MS = 15_000;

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
      } catch (error) {
        const { code, command, responseCode } = error as SmtpFailure;
        if (command === 'RCPT TO' && (responseCode ?? 0) >= 550) return;
        // The mail server's own words quote the recipient, and this error is logged.
        throw new Error(`Mail was not sent: ${[code, command, responseCode].join(' ')}`);
      }
    },
  };
}
