/** Results as points on a map. */
import { type Bounds, boundsAround, haversineKm, type Point } from '@racord/domain/geo';
import Supercluster, { type PointFeature } from 'supercluster';

/** A marker's width, and a little air. */
const MARKER_SPACING = 52;

const FAR_KM = 30;

const WORLD: [number, number, number, number] = [-180, -85, 180, 85];

/** A view of all the points, with room around them for markers. */
export function boundsOf(points: Point[]): Bounds {
  const boxes = points.map((point) => boundsAround(point, 1));
  const south = Math.min(...boxes.map((box) => box.south));
  const north = Math.max(...boxes.map((box) => box.north));
  const west = Math.min(...boxes.map((box) => box.west));
  const east = Math.max(...boxes.map((box) => box.east));
  const latMargin = (north - south) * 0.12;
  const lngMargin = (east - west) * 0.12;
  return {
    south: south - latMargin,
    north: north + latMargin,
    west: west - lngMargin,
    east: east + lngMargin,
  };
}

/** Home is in view unless every result is far from it, which would pile them all on one spot. */
export function frameResults(home: Point, points: Point[]): Bounds {
  const isFar = points.length > 0 && points.every((point) => haversineKm(home, point) > FAR_KM);
  return boundsOf(isFar ? points : [home, ...points]);
}

export function distinctPoints(points: Point[]): Point[] {
  return [...new Map(points.map((point) => [`${point.lat} ${point.lng}`, point])).values()];
}

export interface Cluster<Item> {
  id: string;
  point: Point;
  /** In the order of the results. */
  members: [Item, ...Item[]];
}

/** Gathers the items whose markers would hide one another at this zoom. */
export function clusterAt<Item extends { id: string }>(
  zoom: number,
  items: Item[],
  pointOf: (item: Item) => Point | null,
): Cluster<Item>[] {
  const features = items.flatMap((item, index): PointFeature<{ index: number }>[] => {
    const point = pointOf(item);
    if (!point) return [];
    const geometry = { type: 'Point' as const, coordinates: [point.lng, point.lat] };
    return [{ type: 'Feature', geometry, properties: { index } }];
  });
  // Supercluster has whole zooms only, so the fraction goes into the radius.
  const level = Math.floor(zoom);
  const radius = MARKER_SPACING / 2 ** (zoom - level);
  const tree = new Supercluster<{ index: number }, object>({
    minZoom: level,
    maxZoom: level + 1,
    extent: 256,
    radius,
  }).load(features);

  return tree.getClusters(WORLD, level).flatMap(({ geometry, properties }) => {
    const leaves =
      'cluster' in properties ? tree.getLeaves(properties.cluster_id, Infinity) : [{ properties }];
    const [first, ...others] = leaves
      .map((leaf) => leaf.properties.index)
      .sort((a, b) => a - b)
      .flatMap((index) => items[index] ?? []);
    const [lng = 0, lat = 0] = geometry.coordinates;
    return first ? { id: first.id, point: { lat, lng }, members: [first, ...others] } : [];
  });
}
