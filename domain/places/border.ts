import pointInPolygon from 'point-in-polygon-hao';

import type { Point } from '../geo';
import border from './border.json';

/** The outline errs outward: refusing a riverside home is worse than accepting the far bank. */
export function isInRomania({ lat, lng }: Point): boolean {
  return pointInPolygon([lng, lat], border) === true;
}
