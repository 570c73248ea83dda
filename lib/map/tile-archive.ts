import { Asset } from 'expo-asset';
import { unzipSync } from 'fflate';

import type { MapScheme } from './map-colors';

export function getTileArchiveAsset(): Asset {
  return Asset.fromModule(require('@/assets/map/tiles.zip') as number);
}

/** Returns one scheme's PNG files, each with its tile path. */
export function extractTiles(
  archive: Uint8Array,
  scheme: MapScheme,
): [tilePath: string, png: Uint8Array][] {
  const prefix = `${scheme}/`;
  const files = unzipSync(archive, { filter: ({ name }) => name.startsWith(prefix) });
  return Object.entries(files).map(([name, png]) => [name.slice(prefix.length), png]);
}
