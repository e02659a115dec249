/** The connections to the SMTP relay. Mail is sent through the outbox, in `mail/`. */
import { createTransport } from 'nodemailer';

import { type Config, isLoopback } from '../config';
import { readFailure, type SmtpError } from './smtp-failures';

export interface Mail {
  /** The same on every try, so that a mail program can drop a repeat. */
  id: string;
  to: string;
  subject: string;
  text: string;
  html: string;
  /** Offers one-click unsubscribe (RFC 8058). */
  unsubscribeUrl?: string;
}

export interface Failure {
  /** The first two are tried again. */
  kind: 'no_connection' | 'deferred' | 'no_mailbox' | 'undeliverable';
  reason: string;
}

export interface Mailer {
  /** Gives nothing once the relay has taken the mail. */
  send: (mail: Mail) => Promise<Failure | undefined>;
  /** Fails the mails in flight. */
  close: () => void;
}

const CONNECT_TIMEOUT_MS = 30_000;
/** RFC 5321, 4.5.3.2.6: giving up sooner on the final reply sends a message twice. */
const REPLY_TIMEOUT_MS = 600_000;
/** An idle connection counts against the provider's limit, which other servers share. */
const IDLE_TIMEOUT_MS = 20_000;

export function smtpMailer({ SMTP_URL, SMTP_CONNECTIONS, MAIL_FROM, PUBLIC_URL }: Config): Mailer {
  const transport = createTransport({
    url: SMTP_URL,
    // A relay on this machine tends to offer a self-signed certificate, and needs none.
    ...(isLoopback(SMTP_URL) ? { tls: { rejectUnauthorized: false } } : { requireTLS: true }),
    pool: true,
    maxConnections: SMTP_CONNECTIONS,
    // Once, for a reused connection that the relay closed before it saw the mail.
    maxRequeues: 1,
    connectionTimeout: CONNECT_TIMEOUT_MS,
    socketTimeout: REPLY_TIMEOUT_MS,
    idleTimeout: IDLE_TIMEOUT_MS,
  });
  return {
    async send({ id, to, unsubscribeUrl, ...content }) {
      const unsubscribe = unsubscribeUrl && {
        list: { unsubscribe: unsubscribeUrl },
        headers: { 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' },
      };
      try {
        await transport.sendMail({
          messageId: `<${id}@${new URL(PUBLIC_URL).hostname}>`,
          from: MAIL_FROM,
          to: { name: '', address: to },
          ...content,
          ...unsubscribe,
        });
        return undefined;
      } catch (error) {
        return readFailure(error as SmtpError);
      }
    },
    close: () => transport.close({ force: true }),
  };
}
