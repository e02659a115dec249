import { once } from 'node:events';

import { SMTPServer } from 'smtp-server';
import { expect, test } from 'vitest';

import { smtpMailer } from '../../server/src/platform/mail';

/** Sends through a real SMTP server that answers one step with a refusal. */
async function sendRefusedAt(step, reply) {
  const refusal = Object.assign(new Error(reply.slice(4)), { responseCode: parseInt(reply) });
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: (_address, _session, done) => done(step === 'RCPT TO' ? refusal : null),
    onData: (stream, _session, done) => stream.resume().on('end', () => done(refusal)),
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return smtpMailer({
    SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
    MAIL_FROM: 'alerte@racord.example',
  })
    .send({ to: 'ana@example.com', subject: 'Salut', text: 'Salut', html: 'Salut' })
    .finally(() => smtp.close());
}

test.each([
  ['RCPT TO', '550 5.1.1 <ana@example.com> unknown', 'EENVELOPE RCPT TO 550 5.1.1'],
  ['DATA', '554 5.7.1 Rejected as spam', 'EMESSAGE DATA 554 5.7.1'],
])('at %s, "%s" is final, and its reason names no address', async (step, reply, reason) => {
  expect(await sendRefusedAt(step, reply)).toEqual({ reason });
});

test.each([
  ['RCPT TO', '554 5.7.1 Relay access denied'],
  ['RCPT TO', '553 5.1.8 Sender address rejected'],
  ['RCPT TO', '550 relay not permitted'],
  ['DATA', '451 4.3.0 Try later'],
])('at %s, "%s" is tried again', async (step, reply) => {
  await expect(sendRefusedAt(step, reply)).rejects.toThrow('Mail was not sent');
});
