import { Directory, File, Paths } from 'expo-file-system';

import manifest from '@/assets/map/manifest.json';
import type { MapScheme } from '@/lib/map/map-colors';
import { extractTiles, getTileArchiveAsset } from '@/lib/map/tile-archive';

const COMPLETION_MARKER_NAME = 'complete';
/** File writes are synchronous, so the JavaScript thread is released after each batch. */
const WRITE_BATCH_SIZE = 40;

/** Reads a copy: on iOS, `File.bytes` requires write permission, which the app bundle lacks. */
async function readArchive(workingDirectory: Directory): Promise<Uint8Array> {
  const { localUri } = await getTileArchiveAsset().downloadAsync();
  if (!localUri) throw new Error('The tile archive asset has no localUri');
  const archiveCopy = new File(workingDirectory, 'tiles.zip');
  new File(localUri).copy(archiveCopy);
  const archive = await archiveCopy.bytes();
  archiveCopy.delete();
  return archive;
}

function writeFile(file: File, content: string | Uint8Array): void {
  file.create({ intermediates: true });
  file.write(content);
}

/**
 * Unpacks a scheme's tiles into the cache on first use, and returns their directory's URI with a
 * trailing slash. The marker is written last, so an interrupted run starts again, and it holds the
 * archive's version, so an app update replaces the tiles.
 */
export async function unpackTiles(scheme: MapScheme): Promise<string> {
  const directory = new Directory(Paths.cache, 'map-tiles', scheme);
  const marker = new File(directory, COMPLETION_MARKER_NAME);

  if (!marker.exists || (await marker.text()) !== manifest.version) {
    if (directory.exists) directory.delete();
    directory.create({ intermediates: true });
    const tiles = extractTiles(await readArchive(directory), scheme);
    for (const [index, [tilePath, png]] of tiles.entries()) {
      writeFile(new File(directory, tilePath), png);
      if (index % WRITE_BATCH_SIZE === 0) await new Promise((resolve) => setTimeout(resolve));
    }
    writeFile(marker, manifest.version);
  }
  return directory.uri.replace(/\/?$/, '/');
}
