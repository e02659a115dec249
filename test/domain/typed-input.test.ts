import { emailWithin, readEmail } from '@racord/domain/email';
import { monogram, reviewSignature } from '@racord/domain/names';
import { readPhone } from '@racord/domain/phone';
import { readPrice } from '@racord/domain/price';
import { formatMinute, readMinute } from '@racord/domain/schedule';
import { typedApplication } from '@racord/domain/schemas/applications';
import { displayName } from '@racord/domain/schemas/fields';
import { formatsFor } from '@racord/domain/wording/format';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

test.each([
  '0722123456',
  '0722 123 456',
  '0722.123.456',
  '0722-123-456',
  '0722/123456',
  '(0722) 123 456',
  '722123456',
  '0040722123456',
  '40722123456',
  '+40 (0)722 123 456',
  '(+40) 722 123 456',
  'tel. 0722 123 456',
  'Mobil: +40722123456 (Ion)',
  '0722123456;',
  '\u202a+40\u00a0722\u2011123\u2011456\u202c',
])('the phone %j becomes E.164', (typed) => {
  expect(readPhone(typed)).toEqual({ value: '+40722123456' });
});

test.each([
  ['021 312 34 56', { value: '+40213123456' }],
  ['0264/591234', { value: '+40264591234' }],
  ['+49 1512 3456789', { problem: 'foreign_phone' }],
  ['00373 69 123 456', { problem: 'foreign_phone' }],
  ['0900 123 456', { problem: 'premium_phone' }],
  ['0906 123 456', { problem: 'premium_phone' }],
  ['234567', { problem: 'invalid_phone' }],
  ['0264 123', { problem: 'invalid_phone' }],
  ['0822123456', { problem: 'invalid_phone' }],
  ['0722 123 45', { problem: 'invalid_phone' }],
  ['0722123456 sau 0733123456', { problem: 'invalid_phone' }],
])('the phone %j reads as %j', (typed, reading) => {
  expect(readPhone(typed)).toEqual(reading);
});

test.each([
  '1500',
  '1.500',
  '1 500',
  '1\u00a0500',
  '1500 lei',
  '1500LEI',
  ' 1.500,00 RON ',
  'RON 1500',
  '1500 de lei',
])('the price %j is 1500', (typed) => expect(readPrice(typed)).toEqual({ value: 1500 }));

test.each([
  ['12,5', 'fractional_price'],
  ['12.5', 'fractional_price'],
  ['1,500', 'fractional_price'],
  ['0.500', 'fractional_price'],
  ['100-200', 'invalid_price'],
  ['-5', 'invalid_price'],
  ['100 euro', 'invalid_price'],
  ['1.000.001', 'price_too_high'],
])('the price %j is refused as %s', (typed, problem) => {
  const { error } = typedApplication.safeParse({ message: 'Vin', priceEstimateRon: typed });
  expect(error.issues[0].message).toBe(problem);
});

test('an empty price is no price', () => {
  expect(
    typedApplication.parse({ message: 'Vin', priceEstimateRon: ' ' }).priceEstimateRon,
  ).toBeNull();
});

test('a price or an hour that the app shows, in either language, reads back the same', () => {
  fc.assert(
    fc.property(
      fc.nat(1_000_000),
      fc.nat(1440),
      fc.constantFrom('ro', 'en'),
      (ron, minute, language) => {
        expect(readPrice(formatsFor(language).price(ron))).toEqual({ value: ron });
        expect(readMinute(formatMinute(minute))).toEqual({ value: minute });
      },
    ),
  );
});

test.each([
  ['8', 480],
  ['17', 1020],
  ['830', 510],
  ['8.30', 510],
  ['1730', 1050],
  ['24', 1440],
  ['24:01'],
  ['8:5'],
  ['8:60'],
  [''],
])('the hour %j is minute %j', (typed, value) =>
  expect(readMinute(typed)).toEqual(value ? { value } : { problem: 'invalid_time' }),
);

test.each([
  ['Ștefan Țurcanu', 'ȘȚ', 'Ștefan Ț.'],
  ['S\u0326tefan  t\u0326urcanu', 'ȘȚ', 'Ștefan Ț.'],
  ['Ana Maria Pop', 'AM', 'Ana P.'],
  ['Ing. Dan Pop', 'DP', 'Dan P.'],
  ['dr.ing.Dan Pop', 'DP', 'Dan P.'],
  ['D-na Ana-Maria Pop', 'AP', 'Ana-Maria P.'],
  ['🌸 Ana Pop', 'AP', 'Ana P.'],
  ['🌸Ana🌸Pop', 'AP', 'Ana P.'],
  ['محمد حسن', 'مح', 'محمد ح.'],
  ['Ion 🔧', 'I', 'Ion'],
  ['🔧', '🔧', '🔧'],
])('%j shortens to %j and %j', (name, letters, signature) => {
  expect([monogram(name), reviewSignature(name)]).toEqual([letters, signature]);
});

test.each([' Ion  Pop ', 'Ion\u00a0Pop', 'Ion\r\n\tPop'])('the name %j has one space', (name) => {
  expect(displayName.parse(name)).toBe('Ion Pop');
});

test.each(['\u200b', ' \u2060\u200d ', '\u3164', '\u2800'])('the name %j is empty', (name) => {
  expect(displayName.safeParse(name).error.issues).toMatchObject([{ message: 'required' }]);
});

test('a name loses direction marks, and keeps what joins an emoji', () => {
  expect(displayName.parse('\u202e\u200bIon 👨\u200d🔧 ❤\ufe0f\u202c')).toBe(
    'Ion 👨\u200d🔧 ❤\ufe0f',
  );
});

test.each([
  '\u200bana@example.com\u200b',
  '\u202aAna@Example.com\u202c ',
  'mailto:ana@example.com',
  'Ana Pop <ana@example.com>;',
  'ana@example.com.',
])('the address %j is read as pasted', (typed) => {
  expect(readEmail(typed)).toEqual({ value: 'ana@example.com' });
});

test.each(['a&b@example.com', "o'neil+x@example.co.uk", 'ana@instalații.example'])(
  'the address %j is accepted',
  (value) => {
    expect(readEmail(value)).toEqual({ value });
  },
);

test('an address is found beside a phone number', () => {
  expect(emailWithin('0722 123 456 (ajutor@example.com)')).toBe('ajutor@example.com');
  expect(emailWithin('0722 123 456')).toBeUndefined();
});

test('any plain address reads as itself', () => {
  const plain = fc.emailAddress().filter(({ length }) => length <= 254);
  fc.assert(fc.property(plain, (value) => void expect(readEmail(value)).toEqual({ value })));
});

test.each([
  'ana@example',
  'ana pop@example.com',
  'ana..pop@example.com',
  'ana@example..com',
  'ana@example,com',
  'ana@127.0.0.11',
  'ana@example.com, dan@example.com',
  'ana@example.com <dan@example.com>',
  'ana@example.com\nBcc: dan',
])('the address %j is refused', (typed) => {
  expect(readEmail(typed)).toEqual({ problem: 'invalid_email' });
});
