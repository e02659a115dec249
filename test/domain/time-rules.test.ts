import { reconnectDelayMs } from '@racord/domain/connection';
import { presetWindow, shiftWindow, WINDOW_PRESETS, windowProblem } from '@racord/domain/window';
import { formatsFor } from '@racord/domain/wording/format';
import * as fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';

const anyTime = fc.date({
  min: new Date('2027-01-01'),
  max: new Date('2030-01-01'),
  noInvalidDate: true,
});

test('every one-tap window is valid whenever it is tapped', () => {
  fc.assert(
    fc.property(anyTime, fc.constantFrom(...WINDOW_PRESETS), (now, preset) => {
      expect(windowProblem(presetWindow(preset, now), now)).toBeUndefined();
    }),
  );
});

test('"tomorrow" and "this week" follow the Bucharest calendar', () => {
  const sundayJustAfterMidnight = new Date('2027-01-09T22:30:00Z');
  expect(presetWindow('tomorrow', sundayJustAfterMidnight)).toEqual({
    windowStart: '2027-01-11T06:00:00.000Z',
    windowEnd: '2027-01-11T18:00:00.000Z',
  });
  expect(presetWindow('thisWeek', sundayJustAfterMidnight).windowEnd).toBe(
    '2027-01-17T18:00:00.000Z',
  );
});

test('dates are written in Bucharest time', () => {
  const window = { windowStart: '2027-08-15T05:00:00Z', windowEnd: '2027-08-15T17:30:00Z' };
  expect(formatsFor('ro').window(window)).toBe('dum., 15 aug., 08:00–20:30');
  expect(formatsFor('en').day('2027-08-15T20:59:59.999Z', new Date('2027-02-01'))).toBe(
    '15 August',
  );
  expect(formatsFor('ro').day('2027-12-31T22:00:00Z', new Date('2027-02-01'))).toBe(
    '1 ianuarie 2028',
  );
});

test('a window that follows its start stays valid, and keeps its hours when the clocks change', () => {
  fc.assert(
    fc.property(anyTime, anyTime, fc.constantFrom(...WINDOW_PRESETS), (now, start, preset) => {
      expect(
        windowProblem(shiftWindow(presetWindow(preset, now), start.toISOString())),
      ).toBeUndefined();
    }),
  );
  const twoDays = { windowStart: '2027-03-20T06:00:00Z', windowEnd: '2027-03-22T18:00:00Z' };
  expect(shiftWindow(twoDays, '2027-03-27T06:00:00Z').windowEnd).toBe('2027-03-29T17:00:00.000Z');
});

test.each([
  ['en', '2027-08-15T18:00', '2027-08-16T00:00', 'today, 18:00–24:00'],
  ['en', '2027-08-14T23:00', '2027-08-17T00:00', 'yesterday, 23:00 – tomorrow, 24:00'],
  ['ro', '2027-08-16T00:00', '2027-08-17T00:01', 'mâine, 00:00 – mar., 17 aug., 00:01'],
])('on 15 August, in %s, %s to %s reads "%s", in Romanian time', (language, start, end, text) => {
  onTestFinished(() => vi.unstubAllEnvs());
  const window = { windowStart: `${start}+03:00`, windowEnd: `${end}+03:00` };
  const readIn = (zone) => {
    vi.stubEnv('TZ', zone);
    return formatsFor(language).window(window, new Date('2027-08-15T00:30+03:00'));
  };
  expect(readIn('Europe/Bucharest')).toBe(text);
  expect(readIn('Europe/Athens')).toBe(text);
  expect(readIn('Europe/Rome')).toBe(
    `${text} (${{ en: 'Romanian time', ro: 'ora României' }[language]})`,
  );
});

test('reconnecting backs off, with jitter, up to a ceiling', () => {
  expect([0, 1, 2, 2000].map((failures) => reconnectDelayMs(failures, 1))).toEqual([
    500, 1000, 2000, 15_000,
  ]);
  expect(reconnectDelayMs(2, 0)).toBe(1000);
});
