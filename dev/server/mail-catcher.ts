import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

interface MailCatcher {
  port: number;
  url: string;
  stop: () => Promise<void>;
}

/**
 * A real SMTP server on loopback that delivers nothing and hands over every message.
 * It acknowledges a message once `onMail` is done, and refuses it if that fails.
 */
export async function startMailCatcher(
  onMail: (recipient: string, mail: ParsedMail) => unknown,
  { port: wantedPort = 0, ...options }: SMTPServerOptions & { port?: number } = {},
): Promise<MailCatcher> {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 50,
    onData(stream, { envelope }, done) {
      simpleParser(stream)
        .then((mail) => Promise.all(envelope.rcptTo.map(({ address }) => onMail(address, mail))))
        .then(() => done(), done);
    },
    ...options,
  });
  // A sender that dies in mid-message is not the catcher's problem.
  smtp.on('error', () => undefined);
  await once(smtp.listen(wantedPort, '127.0.0.1'), 'listening');
  const { port } = smtp.server.address() as AddressInfo;
  return {
    port,
    url: `smtp://127.0.0.1:${port}`,
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
