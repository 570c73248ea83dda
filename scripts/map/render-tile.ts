import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import type { FeatureCollection } from 'geojson';
import geojsonvt from 'geojson-vt';

import type { MapColors } from '@/lib/map/map-colors';
import { TILE_SIZE } from '@/lib/map/projection';
import type { Tile, TileCoverage } from '@/lib/map/tiles';

import { encodePng } from './encode-png';
import type { LayerName } from './layers';

type LayerIndex = ReturnType<typeof geojsonvt>;
type Ring = [x: number, y: number][];

/** Coordinates per tile side in the sliced geometry. */
const TILE_EXTENT = 8192;

function tracePaths(
  context: SKRSContext2D,
  index: LayerIndex,
  tile: Tile,
  paintPath: () => void,
): void {
  const scale = TILE_SIZE / TILE_EXTENT;
  for (const feature of index.getTile(tile.z, tile.x, tile.y)?.features ?? []) {
    context.beginPath();
    // The declared type is that of points; a line or polygon has one array per ring.
    for (const ring of feature.geometry as unknown as Ring[]) {
      ring.forEach(([x, y], position) =>
        context[position === 0 ? 'moveTo' : 'lineTo'](x * scale, y * scale),
      );
    }
    paintPath();
  }
}

/** Slices the layers once, and returns a function that renders a tile as a PNG. */
export function createTileRenderer(
  layers: Record<LayerName, FeatureCollection>,
  coverage: TileCoverage,
): (tile: Tile, colors: MapColors) => Promise<Buffer> {
  const options = {
    maxZoom: coverage.regionZoom + 1,
    extent: TILE_EXTENT,
    buffer: 128,
    tolerance: 4,
  };
  const indexes = Object.fromEntries(
    Object.entries(layers).map(([name, layer]) => [name, geojsonvt(layer, options)]),
  ) as Record<LayerName, LayerIndex>;
  const context = createCanvas(TILE_SIZE, TILE_SIZE).getContext('2d');

  return (tile, colors) => {
    const fillLayer = (name: LayerName, color: string): void => {
      context.fillStyle = color;
      tracePaths(context, indexes[name], tile, () => context.fill('evenodd'));
    };
    const strokeLayer = (name: LayerName, color: string, width: number): void => {
      context.strokeStyle = color;
      context.lineWidth = width;
      tracePaths(context, indexes[name], tile, () => context.stroke());
    };

    context.reset();
    context.lineJoin = 'round';
    fillLayer('land', colors.land);
    // Everything else is clipped to the land, and the sea is then painted behind it.
    context.globalCompositeOperation = 'source-atop';
    // The last world level is enlarged up to 256 times outside the region, where a line would be kilometres wide.
    if (tile.z > coverage.worldZoom) {
      fillLayer('builtUpAreas', colors.builtUpArea);
      fillLayer('cityCenters', colors.cityCenter);
      strokeLayer('rivers', colors.water, Math.min(tile.z - 3, 4));
    }
    fillLayer('lakes', colors.water);
    strokeLayer('borders', colors.border, tile.z > coverage.worldZoom ? 1.5 : 0.7);
    context.globalCompositeOperation = 'destination-over';
    context.fillStyle = colors.water;
    context.fillRect(0, 0, TILE_SIZE, TILE_SIZE);

    return encodePng(context.getImageData(0, 0, TILE_SIZE, TILE_SIZE).data, colors);
  };
}
