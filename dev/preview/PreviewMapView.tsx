import type { ReactElement } from 'react';

import { TileGridMap } from '@/components/map/TileGridMap';
import { useMapTiles } from '@/hooks/use-map-tiles';
import type { MapScheme } from '@/lib/map/map-colors';
import { extractTiles, getTileArchiveAsset } from '@/lib/map/tile-archive';
import type { MapViewProps } from '@/lib/services/map-view';

/** A browser has no directory to unpack into, so each tile becomes an object URL. */
async function loadTileUris(scheme: MapScheme): Promise<Map<string, string>> {
  const response = await fetch(getTileArchiveAsset().uri);
  const tiles = extractTiles(new Uint8Array(await response.arrayBuffer()), scheme);
  return new Map(
    tiles.map(([tilePath, png]) => [
      tilePath,
      URL.createObjectURL(new Blob([new Uint8Array(png)], { type: 'image/png' })),
    ]),
  );
}

export function PreviewMapView(props: MapViewProps): ReactElement {
  const tileUris = useMapTiles(props.scheme, loadTileUris);
  return <TileGridMap {...props} getTileUri={(tilePath) => tileUris?.get(tilePath)} />;
}
