import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import manifest from '@/assets/map/manifest.json';
import {
  getPointsPerKm,
  getWorldSize,
  projectCoordinate,
  TILE_SIZE,
  toViewPoint,
  type ProjectedCamera,
  type Size,
} from '@/lib/map/projection';
import { getTilePath, listVisibleTiles, type Tile } from '@/lib/map/tiles';
import type { MapCircle, MapViewProps } from '@/lib/services/map-view';

import { TileGridMarker } from './TileGridMarker';
import { useAnimatedCamera } from './use-animated-camera';

/** Tiles this far outside the view are mounted, so that a pan uncovers no gap. */
const PRELOAD_MARGIN = 256;
/** Tiles overlap by this many points, or rounding would leave seams. */
const TILE_OVERLAP = 0.5;

interface LayerProps {
  camera: SharedValue<ProjectedCamera>;
  viewSize: Size;
}

function TileImage({
  tile,
  uri,
  camera,
  viewSize,
}: LayerProps & { tile: Tile; uri: string }): ReactElement {
  const tileCount = 2 ** tile.z;
  const center = { x: (tile.x + 0.5) / tileCount, y: (tile.y + 0.5) / tileCount };
  const positionStyle = useAnimatedStyle(() => {
    const point = toViewPoint(center, camera.get(), viewSize);
    const scale = (getWorldSize(camera.get().zoom) / tileCount + TILE_OVERLAP) / TILE_SIZE;
    return {
      transform: [
        { translateX: point.x - TILE_SIZE / 2 },
        { translateY: point.y - TILE_SIZE / 2 },
        { scale },
      ],
    };
  });
  return (
    <Animated.View aria-hidden style={[styles.layer, positionStyle]}>
      <Image testID="map-tile" source={{ uri }} alt="" cachePolicy="memory" style={styles.tile} />
    </Animated.View>
  );
}

function RadiusCircle({
  circle,
  camera,
  viewSize,
}: LayerProps & { circle: MapCircle }): ReactElement {
  const center = projectCoordinate(circle.center);
  const radiusAtZoomZero = circle.radiusKm * getPointsPerKm(circle.center.lat, 0);
  const shapeStyle = useAnimatedStyle(() => {
    const point = toViewPoint(center, camera.get(), viewSize);
    const radius = radiusAtZoomZero * 2 ** camera.get().zoom;
    return {
      width: 2 * radius,
      height: 2 * radius,
      borderRadius: radius,
      transform: [{ translateX: point.x - radius }, { translateY: point.y - radius }],
    };
  });
  const colorStyle = { borderColor: circle.strokeColor, backgroundColor: circle.fillColor };
  return <Animated.View style={[styles.layer, styles.circle, colorStyle, shapeStyle]} />;
}

interface TileGridMapProps extends MapViewProps {
  /** Returns undefined until the tiles are loaded. */
  getTileUri: (tilePath: string) => string | undefined;
}

/** A pan-and-pinch map of the bundled tiles that uses no map SDK. */
export function TileGridMap({
  viewport,
  markers,
  circle,
  getTileUri,
  onCameraChange,
  onPress,
}: TileGridMapProps): ReactElement {
  const { camera, gesture } = useAnimatedCamera({ viewport, onCameraChange, onPress });
  const layerProps = { camera, viewSize: { width: viewport.width, height: viewport.height } };

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {listVisibleTiles(viewport, PRELOAD_MARGIN, manifest).map((tile) => {
          const uri = getTileUri(getTilePath(tile));
          return uri ? <TileImage key={uri} tile={tile} uri={uri} {...layerProps} /> : null;
        })}
        {circle && <RadiusCircle circle={circle} {...layerProps} />}
        {markers.map((marker) => (
          <TileGridMarker key={marker.id} marker={marker} {...layerProps} />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
  tile: { width: TILE_SIZE, height: TILE_SIZE },
  circle: { borderWidth: 2 },
});
