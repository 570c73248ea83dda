// Renders the bundled map in both colour schemes.
// Usage: npm run build:tiles -- --region=SOUTH,WEST,NORTH,EAST --zoom=9
import { createHash } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { zipSync } from 'fflate';
import { z as zod } from 'zod';

import { mapColors } from '@/lib/map/map-colors';
import { getCoveredRange, getTilePath, type Tile, type TileCoverage } from '@/lib/map/tiles';

import { readLayers } from './map/layers';
import { createTileRenderer } from './map/render-tile';
import type { Town } from './map/towns';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/map');
const MAX_ARCHIVE_BYTES = 15_000_000;
const WORLD_ZOOM = 4;
/** Outside the region, react-native-maps falls back on a tile at most five levels lower. */
const MAX_REGION_ZOOM = WORLD_ZOOM + 5;
/** France, the Benelux and Switzerland. */
const DEFAULT_REGION = '41.3,-5.2,53.6,10.5';
/** Tiles extend past the region, so the towns drawn on them must too. */
const TOWN_MARGIN_DEGREES = 3;

const latitudeSchema = zod.coerce.number().min(-85).max(85);
const longitudeSchema = zod.coerce.number().min(-180).lt(180);
const optionsSchema = zod.object({
  region: zod
    .tuple([latitudeSchema, longitudeSchema, latitudeSchema, longitudeSchema])
    .transform(([south, west, north, east]) => ({ south, west, north, east }))
    .refine(
      ({ south, west, north, east }) => south < north && west < east,
      'expected south < north and west < east',
    ),
  zoom: zod.coerce.number().int().gt(WORLD_ZOOM).max(MAX_REGION_ZOOM),
});

function parseCoverage(): TileCoverage {
  const { values } = parseArgs({
    options: {
      region: { type: 'string', default: DEFAULT_REGION },
      zoom: { type: 'string', default: String(MAX_REGION_ZOOM) },
    },
  });
  const result = optionsSchema.safeParse({ region: values.region.split(','), zoom: values.zoom });
  if (!result.success) throw new Error(zod.prettifyError(result.error));
  return { worldZoom: WORLD_ZOOM, regionZoom: result.data.zoom, region: result.data.region };
}

function* listTiles(coverage: TileCoverage): Generator<Tile> {
  for (let z = 0; z <= coverage.regionZoom; z++) {
    const { first, last } = getCoveredRange(z, coverage);
    for (let x = first.x; x <= last.x; x++) {
      for (let y = first.y; y <= last.y; y++) yield { z, x, y };
    }
  }
}

function isNearRegion({ lat, lon }: Town, { region }: TileCoverage): boolean {
  const distanceDegrees = Math.max(
    region.south - lat,
    lat - region.north,
    region.west - lon,
    lon - region.east,
  );
  return distanceDegrees < TOWN_MARGIN_DEGREES;
}

async function buildTiles(): Promise<void> {
  const coverage = parseCoverage();
  const renderTile = createTileRenderer(
    readLayers((town) => isNearRegion(town, coverage)),
    coverage,
  );

  const files: Record<string, Uint8Array> = {};
  for (const tile of listTiles(coverage)) {
    for (const [scheme, colors] of Object.entries(mapColors)) {
      files[`${scheme}/${getTilePath(tile)}`] = await renderTile(tile, colors);
    }
  }

  // PNG data is already compressed, so the phone only copies bytes. A fixed date keeps builds identical.
  const archive = zipSync(files, { level: 0, mtime: new Date(2000, 0, 1) });
  if (archive.length > MAX_ARCHIVE_BYTES) {
    throw new Error(
      `The archive has ${archive.length} bytes, over the limit of ${MAX_ARCHIVE_BYTES}: reduce --region or --zoom`,
    );
  }
  const version = createHash('sha256').update(archive).digest('hex').slice(0, 12);
  writeFileSync(path.join(OUTPUT_DIRECTORY, 'tiles.zip'), archive);
  writeFileSync(
    path.join(OUTPUT_DIRECTORY, 'manifest.json'),
    `${JSON.stringify({ version, ...coverage }, null, 2)}\n`,
  );
  console.log(
    `Wrote ${Object.keys(files).length} tiles (${archive.length} bytes) to ${OUTPUT_DIRECTORY}`,
  );
}

buildTiles().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
