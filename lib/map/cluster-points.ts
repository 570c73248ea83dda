import { getViewPoint, type Coordinate, type Viewport } from './projection';

/** Pins closer than this many points would hide each other. */
const CLUSTER_DISTANCE = 28;
/** From this zoom nothing is grouped. iOS stops zooming just above it, and a cluster must open. */
const UNCLUSTERED_ZOOM = 11;

export type Cluster<Item> = [first: Item, ...others: Item[]];

/** Groups each item with the first earlier one that it would cover. */
export function clusterPoints<Item extends { coordinate: Coordinate }>(
  items: Item[],
  viewport: Viewport,
): Cluster<Item>[] {
  if (viewport.zoom >= UNCLUSTERED_ZOOM) return items.map((item) => [item]);

  const clusters: { x: number; y: number; items: Cluster<Item> }[] = [];
  for (const item of items) {
    const { x, y } = getViewPoint(item.coordinate, viewport);
    const cluster = clusters.find(
      (other) => Math.hypot(other.x - x, other.y - y) < CLUSTER_DISTANCE,
    );
    if (cluster) cluster.items.push(item);
    else clusters.push({ x, y, items: [item] });
  }
  return clusters.map((cluster) => cluster.items);
}
