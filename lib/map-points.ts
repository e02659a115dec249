/** Results as points on a map. */
import { type Bounds, boundsAround, type Point, roundPin } from '@racord/domain/geo';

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

interface PointGroup<Item> {
  id: string;
  point: Point;
  members: [Item, ...Item[]];
}

/** Gathers items within about 100 m of each other, whose markers would hide one another. */
export function groupByPoint<Item>(
  items: Item[],
  pointOf: (item: Item) => Point | null,
): PointGroup<Item>[] {
  const groups = new Map<string, PointGroup<Item>>();
  for (const item of items) {
    const point = pointOf(item);
    if (!point) continue;
    const id = JSON.stringify(roundPin(point));
    const group = groups.get(id);
    if (group) group.members.push(item);
    else groups.set(id, { id, point, members: [item] });
  }
  return [...groups.values()];
}
