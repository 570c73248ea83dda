import type { ReactElement } from 'react';

import { TileGridMap } from '@/components/map/TileGridMap';
import { useMapTiles } from '@/hooks/use-map-tiles';
import type { MapViewProps } from '@/lib/services/map-view';

import { unpackTiles } from './unpack-tiles';

/**
 * Android's map. There react-native-maps needs a Google API key and reports device data to Google,
 * so it is not linked, and only DeviceMapView.ios.tsx may import it.
 */
export function DeviceMapView(props: MapViewProps): ReactElement {
  const directoryUri = useMapTiles(props.scheme, unpackTiles);
  return (
    <TileGridMap {...props} getTileUri={(tilePath) => directoryUri && directoryUri + tilePath} />
  );
}
