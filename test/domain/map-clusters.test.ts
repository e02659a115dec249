import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { clusterAt, frameResults } from '../../lib/map-points';
import { anyPin } from '../support/crowd';
import { BRASOV, CLUJ, northOf } from '../support/places';

const withIds = (points) => points.map((point, index) => ({ ...point, id: String(index) }));
const sizesAt = (zoom, points) =>
  clusterAt(zoom, withIds(points), (point) => point)
    .map(({ members }) => members.length)
    .sort();

test('every result is in exactly one cluster, at any zoom', () => {
  const anyZoom = fc.double({ min: 0, max: 21, noNaN: true });
  fc.assert(
    fc.property(anyZoom, fc.array(anyPin, { maxLength: 60 }).map(withIds), (zoom, items) => {
      const members = clusterAt(zoom, items, (item) => item).flatMap((one) => one.members);
      expect(members.sort((a, b) => a.id - b.id)).toEqual(items);
    }),
  );
});

test('zooming in parts a cluster, but never those on one spot', () => {
  const points = [CLUJ, CLUJ, northOf(CLUJ, 1)];
  expect(sizesAt(9.5, points)).toEqual([3]);
  expect(sizesAt(14, points)).toEqual([1, 2]);
  expect(sizesAt(21, points)).toEqual([1, 2]);
});

test('home is framed with nearby results, and left out of far ones', () => {
  const home = northOf(CLUJ, -20);
  expect(frameResults(home, [CLUJ]).south).toBeLessThan(home.lat);
  expect(frameResults(BRASOV, [CLUJ]).south).toBeGreaterThan(northOf(CLUJ, -2).lat);
});
