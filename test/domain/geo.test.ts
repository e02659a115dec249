import {
  approximateArea,
  AREA_RADIUS_KM,
  boundsAround,
  haversineKm,
  roundPin,
} from '@racord/domain/geo';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

const degrees = (min, max) =>
  fc.integer({ min: min * 1e6, max: max * 1e6 }).map((micro) => micro / 1e6);
const anyPin = fc.record({ lat: degrees(43.5, 48.5), lng: degrees(20, 30) });

test('Bucharest to Cluj-Napoca is 324 km', () => {
  expect(haversineKm({ lat: 44.4268, lng: 26.1025 }, { lat: 46.7712, lng: 23.6236 })).toBeCloseTo(
    324,
    0,
  );
});

test('the circle drawn around an area holds the pin', () => {
  fc.assert(
    fc.property(anyPin, (pin) => {
      expect(haversineKm(pin, approximateArea(pin))).toBeLessThan(AREA_RADIUS_KM);
    }),
  );
});

test('an area tells nothing that the rounded pin does not', () => {
  fc.assert(
    fc.property(anyPin, (pin) => {
      expect(approximateArea(pin)).toEqual(approximateArea(roundPin(pin)));
    }),
  );
});

test('a box holds every point within its distance', () => {
  fc.assert(
    fc.property(anyPin, anyPin, (centre, point) => {
      const { south, north, west, east } = boundsAround(centre, haversineKm(centre, point) + 1e-6);
      expect(
        south <= point.lat && point.lat <= north && west <= point.lng && point.lng <= east,
      ).toBe(true);
    }),
  );
});
