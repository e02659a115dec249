import { expect, test } from 'vitest';

import { readConfig } from '../../server/src/config';
import { spawnServer } from '../support/server-process';

const VALID = {
  DATABASE_URL: 'postgres://127.0.0.1:1/racord',
  PUBLIC_URL: 'https://racord.example/',
  SMTP_URL: 'smtp://127.0.0.1:1',
  MAIL_FROM: 'Racord <alerte@racord.example>',
  PHOTO_DIR: '.',
};

test('defaults listen on loopback, trust only a proxy there and wait 5 seconds before mailing', () => {
  expect(readConfig({ ...VALID, PORT: '' })).toMatchObject({
    PUBLIC_URL: 'https://racord.example',
    HOST: '127.0.0.1',
    PORT: 3000,
    TRUST_PROXY: ['127.0.0.0/8', '::1'],
    SMTP_CONNECTIONS: 10,
    CORS_ORIGIN: [],
    ALERT_MAIL_DELAY_SECONDS: 5,
    OPERATOR_NAME: 'Racord',
  });
});

test.each([
  ['DATABASE_URL', 'mysql://db'],
  ['PUBLIC_URL', 'http://racord.example'],
  ['PUBLIC_URL', 'racord.example'],
  ['SMTP_URL', 'mail.example:25'],
  ['MAIL_FROM', 'Racord'],
  ['PORT', 'eighty'],
  ['TRUST_PROXY', 'true'],
  ['LOG_LEVEL', 'loud'],
])('%s=%s is named as malformed', (name, value) => {
  expect(() => readConfig({ ...VALID, [name]: value })).toThrow(`${name} is malformed`);
});

test('a missing setting stops the start with one line that names it', async () => {
  const { exit, output } = spawnServer({ ...VALID, SMTP_URL: '' });
  expect(await exit).toBe(1);
  expect(output()).toBe('SMTP_URL is missing: it takes an smtp:// or smtps:// address.\n');
});
