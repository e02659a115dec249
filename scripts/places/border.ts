/** Romania's outline, for refusing pins abroad. */

import { feature } from '@rapideditor/country-coder';
import { buffer } from '@turf/buffer';
import { truncate } from '@turf/truncate';
import type { MultiPolygon, Position } from 'geojson';

import { BORDER_PATCH } from './corrections';

/** The source cuts through villages on the border. Twice this would take in Ruse and Vidin. */
const MARGIN_KM = 0.5;

export function buildBorder(): Position[][] {
  const outline = feature('RO')?.geometry;
  if (outline?.type !== 'MultiPolygon') throw new Error('country-coder has no outline of Romania');
  const patched: MultiPolygon = {
    ...outline,
    coordinates: [...outline.coordinates, [BORDER_PATCH]],
  };
  const widened = buffer(patched, MARGIN_KM, { steps: 1 })?.geometry;
  if (widened?.type !== 'Polygon') throw new Error("Romania's outline is not one polygon");
  return truncate(widened, { precision: 4 }).coordinates;
}
