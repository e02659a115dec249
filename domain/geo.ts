/** Distances, and the two roundings that keep a client's home private. */

export interface Point {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_KM = 6371;

/** About 1 km each way at Romania's latitude, in thousandths of a degree. */
const AREA_CELL = { lat: 9, lng: 13 };

/** A circle this wide around an area's centre holds its whole cell. */
export const AREA_RADIUS_KM = 0.75;

const radians = (degrees: number): number => (degrees * Math.PI) / 180;

export function haversineKm(from: Point, to: Point): number {
  const halfChordSquared =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) *
      Math.cos(radians(to.lat)) *
      Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(halfChordSquared)));
}

/** The distance as people see it, to 0.1 km. */
export function shownDistanceKm(from: Point, to: Point): number {
  return Math.round(haversineKm(from, to) * 10) / 10;
}

/** The pin to three decimals, about 0.1 km. No radius test is finer than this. */
export function roundPin({ lat, lng }: Point): Point {
  return { lat: Math.round(lat * 1000) / 1000, lng: Math.round(lng * 1000) / 1000 };
}

/**
 * The centre of the fixed grid cell that holds the pin: all that installers see before acceptance.
 * Cells are made of whole rounded pins, so the two roundings together narrow nothing down.
 * The SQL function `area_centre` must give the same point.
 */
export function approximateArea(pin: Point): Point {
  const centre = (degrees: number, width: number): number =>
    (Math.round(Math.round(degrees * 1000) / width) * width) / 1000;
  return { lat: centre(pin.lat, AREA_CELL.lat), lng: centre(pin.lng, AREA_CELL.lng) };
}

/** How far an installer is from a place, and whether their radius covers it. */
export function measureFrom(
  origin: Point | undefined,
  base: Point & { radiusKm: number },
): { distanceKm: number | null; coversOrigin: boolean | null } {
  if (!origin) return { distanceKm: null, coversOrigin: null };
  return {
    distanceKm: shownDistanceKm(origin, base),
    coversOrigin: haversineKm(roundPin(origin), base) <= base.radiusKm,
  };
}

export interface Bounds {
  south: number;
  north: number;
  west: number;
  east: number;
}

/** A box of degrees that holds everything within `km` of the centre. */
export function boundsAround({ lat, lng }: Point, km: number): Bounds {
  const latSpan = km / radians(EARTH_RADIUS_KM);
  const lngSpan = latSpan / Math.cos(radians(Math.min(90, Math.abs(lat) + latSpan)));
  return { south: lat - latSpan, north: lat + latSpan, west: lng - lngSpan, east: lng + lngSpan };
}
