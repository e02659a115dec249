import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { render } from '../../server/src/mail/render';
import { withoutLinks } from '../../server/src/mail/without-links';

test.each([
  'https://plata-racord.com/card?id=7',
  'plata-racord.ro',
  'PLATA.RO',
  'Plata-Racord.Ro',
  '(www.plata.example)',
  'aici:plata.shop',
  'plată.онлайн',
  'bit.ly/3xYz',
  'plata\u200b.\ufeffcom',
  'plata。com',
  'http://2130706433/',
  '203.0.113.7/plata',
  'racord://requests/1',
  'ion@plata.ro',
])('%s is left out', (link) => {
  expect(withoutLinks(`Detalii ${link} urgent`)).toBe('Detalii […] urgent');
});

test.each([
  'Țeavă de 1½", 2.5 m², 1.500 lei, 220V/16A',
  'S.C. Termo S.R.L., str. Lungă nr.5, bl.A2',
  'Vin pe 12.03.2027 la 14:30... poate 👨‍🔧',
])('"%s" stays as it is', (text) => {
  expect(withoutLinks(text)).toBe(text);
});

test('sentences that run together keep their words', () => {
  expect(withoutLinks('Curge în baie.Nu pot opri.Am încercat.ajutor')).toBe(
    'Curge în baie. Nu pot opri. Am încercat. ajutor',
  );
});

test('whatever surrounds a domain name, no part of a letter carries it', () => {
  const noise = fc.string({ maxLength: 3 });
  const ending = fc.constantFrom('ro', 'Ro', 'COM', 'xyz', 'example');
  fc.assert(
    fc.property(noise, ending, noise, (before, tld, after) => {
      const text = `${before}plata.${tld}${after}`;
      const blocks = [text, { title: text }, { note: text }, { quote: text }];
      const mail = render({
        to: 'ana@example.com',
        language: 'ro',
        subject: text,
        body: [...blocks, { card: blocks }, { button: text, url: 'https://racord.example/open' }],
      });
      expect(mail.subject + mail.text + mail.html).not.toContain(`plata.${tld}`);
      expect(mail.html).toContain('href="https://racord.example/open"');
    }),
  );
});
