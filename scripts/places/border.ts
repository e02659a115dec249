/** Romania's outline, for refusing pins abroad. */

import { feature } from '@rapideditor/country-coder';
import { buffer } from '@turf/buffer';
import { truncate } from '@turf/truncate';
import type { Position } from 'geojson';

/** The source is coarse enough to cut through villages on the border. */
const MARGIN_KM = 0.5;

export function buildBorder(): Position[][] {
  const outline = feature('RO')?.geometry;
  if (outline?.type !== 'MultiPolygon') throw new Error('country-coder has no outline of Romania');
  const widened = buffer(outline, MARGIN_KM, { steps: 1 })?.geometry;
  if (widened?.type !== 'Polygon') throw new Error("Romania's outline is not one polygon");
  return truncate(widened, { precision: 4 }).coordinates;
}
