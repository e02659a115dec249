import { afterAll, expect, onTestFinished, test } from 'vitest';

import { startMailCatcher } from '../../dev/server/mail-catcher';
import { smtpMailer } from '../../server/src/platform/mail';
import { startRelay } from '../support/relay';

const relay = await startRelay();
afterAll(relay.stop);

function sendThrough(SMTP_URL) {
  const mailer = smtpMailer({
    SMTP_URL,
    MAIL_FROM: 'alerte@racord.example',
    PUBLIC_URL: 'https://racord.example',
  });
  return mailer
    .send({ id: '1', to: 'ana@example.com', subject: 'Salut', text: 'Salut', html: 'Salut' })
    .finally(mailer.close);
}

test.each([
  ['to', '550 5.1.1 <ana@example.com>: User unknown in relay recipient table', 'no_mailbox'],
  ['to', '550 5.2.1 The account that you tried to reach is disabled', 'no_mailbox'],
  ['to', '550 No such user here', 'no_mailbox'],
  ['to', '550 <full.quota@example.com>... User unknown', 'no_mailbox'],
  ['to', '550 5.5.0 Requested action not taken: mailbox unavailable', 'no_mailbox'],
  ['to', '550 Unrouteable address', 'no_mailbox'],
  ['data', '550 5.1.1 No mailbox', 'no_mailbox'],

  ['data', '554 5.6.0 Message is malformed', 'undeliverable'],
  ['data', '552 5.3.4 Message is too big', 'undeliverable'],

  ['to', '452 4.2.2 Mailbox full', 'deferred'],
  ['to', '552 5.2.2 Mailbox full', 'deferred'],
  ['to', '552 Requested mail action aborted: exceeded storage allocation', 'deferred'],
  ['to', '550 Mailbox unavailable: over quota', 'deferred'],
  ['to', '450 Requested mail action not taken: mailbox unavailable', 'deferred'],
  ['to', '550 5.2.1 The user is receiving mail at a rate that prevents delivery', 'deferred'],
  ['to', '554 5.7.1 Relay access denied', 'deferred'],
  ['to', '550 relay not permitted', 'deferred'],
  ['to', '550 5.1.0 Sender address rejected: User unknown', 'deferred'],
  ['from', '550 5.1.1 Unknown user', 'deferred'],
  ['data', '550 5.4.5 Daily sending quota exceeded', 'deferred'],
  ['data', '554 Message rejected: Email address is not verified', 'deferred'],
  ['data', '554 5.7.1 Rejected by policy', 'deferred'],
  ['data', '451 4.3.0 Try later', 'deferred'],

  ['connect', '421 Too many connections', 'no_connection'],
  ['connect', '554 No service here', 'no_connection'],
  ['from', '421 4.7.0 Too many connections', 'no_connection'],
  ['data', '432 4.3.2 Concurrent connections limit exceeded', 'no_connection'],
])('at "%s", "%s" reads as %s', async (step, reply, kind) => {
  relay.follow({ [step]: () => reply });
  const failure = await sendThrough(relay.url);
  expect(failure.kind).toBe(kind);
  expect(failure.reason).toContain(reply.slice(0, 3));
  expect(failure.reason).not.toContain('@');
});

/** It still reaches this machine, but the settings do not know it for loopback. */
const ELSEWHERE = '[::ffff:127.0.0.1]';

test.each([
  ['offers no STARTTLS', ELSEWHERE, ['STARTTLS'], '', []],
  ['has a certificate that nobody vouches for', ELSEWHERE, [], '', []],
  ['has an accepted certificate', ELSEWHERE, [], '?tls.rejectUnauthorized=false', ['encrypted']],
  ['is on loopback, without STARTTLS', '127.0.0.1', ['STARTTLS'], '', ['in clear']],
  ['is on loopback, with a certificate of its own', '127.0.0.1', [], '', ['encrypted']],
])('the login to a relay that %s', async (_, host, disabledCommands, options, expected) => {
  const logins = [];
  const mails = [];
  const smtp = await startMailCatcher((to) => mails.push(to), {
    disabledCommands,
    allowInsecureAuth: true,
    onAuth({ username }, { secure }, done) {
      logins.push(secure ? 'encrypted' : 'in clear');
      done(null, { user: username });
    },
  });
  onTestFinished(smtp.stop);
  await sendThrough(`smtp://racord:secret@${host}:${smtp.port}${options}`);
  expect(logins).toEqual(expected);
  expect(mails).toHaveLength(expected.length);
});
