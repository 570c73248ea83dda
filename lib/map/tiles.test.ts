import { readFileSync } from 'node:fs';
import path from 'node:path';

import * as fc from 'fast-check';

import manifest from '@/assets/map/manifest.json';

import { MAX_ZOOM, MIN_ZOOM } from './projection';
import { extractTiles } from './tile-archive';
import { getTilePath, listVisibleTiles } from './tiles';

const archive = readFileSync(path.join(__dirname, '../../assets/map/tiles.zip'));

function listTilePaths(lat: number, lon: number, zoom: number) {
  return listVisibleTiles({ center: { lat, lon }, zoom, width: 358, height: 300 }, 0, manifest).map(
    getTilePath,
  );
}

test('draws the detailed tile over the world tile inside the region', () => {
  expect(listTilePaths(45.8, 4.6, 11)).toEqual(['4/8/5', '9/262/182']);
});

test('draws only the world tile outside the region', () => {
  expect(listTilePaths(45.5, -73.6, 11)).toEqual(['4/4/5']);
});

test('draws tiles on both sides of the antimeridian', () => {
  expect(listTilePaths(-17, 179.99, 8)).toEqual(['4/15/8', '4/0/8']);
});

test.each(['light', 'dark'] as const)(
  'finds every %s tile of any view in the archive',
  (scheme) => {
    const archivedPaths = new Set(extractTiles(archive, scheme).map(([tilePath]) => tilePath));
    const range = (min: number, max: number) =>
      fc.integer({ min: min * 10, max: max * 10 }).map((value) => value / 10);

    fc.assert(
      fc.property(range(35, 60), range(-15, 20), range(MIN_ZOOM, MAX_ZOOM), (lat, lon, zoom) => {
        expect(
          listTilePaths(lat, lon, zoom).filter((tilePath) => !archivedPaths.has(tilePath)),
        ).toEqual([]);
      }),
      { seed: 1 },
    );
  },
);

test('keeps the archive within 15 MB', () => {
  expect(archive.length).toBeLessThanOrEqual(15_000_000);
});
