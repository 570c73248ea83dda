import sharp from 'sharp';

import type { MapColors } from '@/lib/map/map-colors';
import { TILE_SIZE } from '@/lib/map/projection';

type Rgb = number[];

/** A 4-bit PNG palette. */
const PALETTE_SIZE = 16;
const CHANNELS = [0, 1, 2];

function parseColor(hexColor: string): Rgb {
  return [...Buffer.from(hexColor.slice(1), 'hex')];
}

function blendColors(from: string, to: string, ratios: number[]): Rgb[] {
  const [start, end] = [parseColor(from), parseColor(to)];
  return ratios.map((ratio) =>
    start.map((value, channel) => Math.round(value + ((end[channel] ?? 0) - value) * ratio)),
  );
}

/** The map's colours, and blends of the pairs that touch, for antialiased edges. */
function buildPalette(colors: MapColors): Rgb[] {
  return [
    ...Object.values(colors).map(parseColor),
    ...blendColors(colors.land, colors.builtUpArea, [1 / 3, 2 / 3]),
    ...blendColors(colors.builtUpArea, colors.cityCenter, [1 / 2]),
    ...blendColors(colors.land, colors.water, [1 / 4, 1 / 2, 3 / 4]),
    ...blendColors(colors.cityCenter, colors.water, [1 / 3, 2 / 3]),
    ...blendColors(colors.land, colors.border, [1 / 3, 2 / 3]),
    ...blendColors(colors.water, colors.border, [1 / 2]),
  ];
}

function findNearestColor(color: Rgb, palette: Rgb[]): Rgb {
  const getDistance = (other: Rgb): number =>
    Math.hypot(...CHANNELS.map((channel) => (color[channel] ?? 0) - (other[channel] ?? 0)));
  return palette.reduce((nearest, other) =>
    getDistance(other) < getDistance(nearest) ? other : nearest,
  );
}

/**
 * Encodes a tile's RGBA pixels with a fixed palette. Left to choose one per tile, the encoder
 * shifts the land's colour slightly, and the seams between tiles show.
 */
export function encodePng(rgbaPixels: Uint8ClampedArray, colors: MapColors): Promise<Buffer> {
  const palette = buildPalette(colors);
  const nearestColors = new Map<number, Rgb>();
  const rgbPixels = new Uint8Array(TILE_SIZE * TILE_SIZE * CHANNELS.length);
  new Uint32Array(rgbaPixels.buffer).forEach((pixel, index) => {
    const nearest =
      nearestColors.get(pixel) ??
      findNearestColor([...rgbaPixels.subarray(index * 4, index * 4 + 3)], palette);
    nearestColors.set(pixel, nearest);
    rgbPixels.set(nearest, index * CHANNELS.length);
  });
  return sharp(rgbPixels, { raw: { width: TILE_SIZE, height: TILE_SIZE, channels: 3 } })
    .png({ palette: true, colors: PALETTE_SIZE, dither: 0, effort: 4, compressionLevel: 9 })
    .toBuffer();
}
