import {
  getWorldSize,
  projectCoordinate,
  type Bounds,
  type Point,
  type Viewport,
} from '@/lib/map/projection';

export type Tile = { z: number; x: number; y: number };

/** What the tile archive holds: the world to `worldZoom`, and `region` to `regionZoom`. */
export type TileCoverage = { worldZoom: number; regionZoom: number; region: Bounds };

/** The path of a tile in its scheme's directory. react-native-maps reads it without an extension. */
export function getTilePath({ z, x, y }: Tile): string {
  return `${z}/${x}/${y}`;
}

/** Returns the inclusive range of tile indexes that the archive holds at zoom level `z`. */
export function getCoveredRange(z: number, coverage: TileCoverage): { first: Point; last: Point } {
  const tileCount = 2 ** z;
  if (z <= coverage.worldZoom)
    return { first: { x: 0, y: 0 }, last: { x: tileCount - 1, y: tileCount - 1 } };

  const getIndexes = (lat: number, lon: number): Point => {
    const { x, y } = projectCoordinate({ lat, lon });
    return { x: Math.floor(x * tileCount), y: Math.floor(y * tileCount) };
  };
  const { south, west, north, east } = coverage.region;
  return { first: getIndexes(north, west), last: getIndexes(south, east) };
}

function listLevelTiles(
  z: number,
  viewport: Viewport,
  margin: number,
  coverage: TileCoverage,
): Tile[] {
  const tileCount = 2 ** z;
  const tileSize = getWorldSize(viewport.zoom) / tileCount;
  const center = projectCoordinate(viewport.center);
  const getIndexes = (position: number, viewLength: number): number[] => {
    const reach = (viewLength / 2 + margin) / tileSize;
    const start = Math.floor(position * tileCount - reach);
    const end = Math.floor(position * tileCount + reach);
    return Array.from({ length: end - start + 1 }, (_, offset) => start + offset);
  };
  const columns = new Set(
    getIndexes(center.x, viewport.width).map((x) => ((x % tileCount) + tileCount) % tileCount),
  );
  const { first, last } = getCoveredRange(z, coverage);

  return getIndexes(center.y, viewport.height)
    .flatMap((y) => [...columns].map((x) => ({ z, x, y })))
    .filter(({ x, y }) => first.x <= x && x <= last.x && first.y <= y && y <= last.y);
}

/**
 * Returns the tiles within `margin` points of the view, in drawing order: the world's, then the
 * detailed region's over them. Tiles are one level deeper than the zoom, for high-density screens.
 */
export function listVisibleTiles(
  viewport: Viewport,
  margin: number,
  coverage: TileCoverage,
): Tile[] {
  const idealLevel = Math.round(viewport.zoom) + 1;
  const levels = new Set([
    Math.min(idealLevel, coverage.worldZoom),
    Math.min(idealLevel, coverage.regionZoom),
  ]);
  return [...levels].flatMap((z) => listLevelTiles(z, viewport, margin, coverage));
}
