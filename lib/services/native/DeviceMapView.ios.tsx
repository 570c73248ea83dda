import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import NativeMapView, { Circle, Marker, UrlTile, type LatLng } from 'react-native-maps';

import manifest from '@/assets/map/manifest.json';
import { useMapTiles } from '@/hooks/use-map-tiles';
import { toCamera, toMapRegion } from '@/lib/map/map-region';
import { TILE_SIZE, type Camera, type Coordinate } from '@/lib/map/projection';
import type { MapMarker, MapViewProps } from '@/lib/services/map-view';
import { durationsMs } from '@/lib/theme';

import { unpackTiles } from './unpack-tiles';

/**
 * In metres from the ground. Any closer, an enlarged world tile would be under one pixel wide. The
 * native view reads an omitted maximum as 0, which makes the range invalid.
 */
const CAMERA_ZOOM_RANGE = {
  minCenterCoordinateDistance: 10_000,
  maxCenterCoordinateDistance: 50_000_000,
};

function toLatLng({ lat, lon }: Coordinate): LatLng {
  return { latitude: lat, longitude: lon };
}

function toCoordinate({ latitude, longitude }: LatLng): Coordinate {
  return { lat: latitude, lon: longitude };
}

function IosMarker({ marker, zIndex }: { marker: MapMarker; zIndex: number }): ReactElement {
  const { coordinate, size, content, accessibilityLabel, isSelected, onPress, onDragEnd } = marker;
  return (
    <Marker
      coordinate={toLatLng(coordinate)}
      zIndex={zIndex}
      // A propagated press reports the marker's coordinate instead of the touch's.
      stopPropagation
      draggable={onDragEnd !== undefined}
      onPress={() => onPress?.()}
      onDragEnd={({ nativeEvent }) => onDragEnd?.(toCoordinate(nativeEvent.coordinate))}
    >
      <View
        accessible={accessibilityLabel !== undefined}
        role={onPress ? 'button' : 'img'}
        aria-label={accessibilityLabel}
        aria-hidden={accessibilityLabel === undefined}
        aria-selected={isSelected}
        style={size}
      >
        {content}
      </View>
    </Marker>
  );
}

export function DeviceMapView({
  viewport,
  scheme,
  markers,
  circle,
  onCameraChange,
  onPress,
}: MapViewProps): ReactElement | null {
  const directoryUri = useMapTiles(scheme, unpackTiles);
  const mapRef = useRef<NativeMapView>(null);
  const reportedCameraRef = useRef<Camera>(null);

  useEffect(() => {
    const reported = reportedCameraRef.current;
    const isAlreadyShown = reported?.center === viewport.center && reported.zoom === viewport.zoom;
    if (!isAlreadyShown) mapRef.current?.animateToRegion(toMapRegion(viewport), durationsMs.medium);
  }, [viewport]);

  // Without an overlay that replaces its content, MapKit would download Apple's tiles.
  if (!directoryUri) return null;

  return (
    <NativeMapView
      // An overlay keeps the directory that it was created with.
      key={directoryUri}
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={toMapRegion(viewport)}
      cameraZoomRange={CAMERA_ZOOM_RANGE}
      userInterfaceStyle={scheme}
      rotateEnabled={false}
      pitchEnabled={false}
      showsCompass={false}
      onPress={({ nativeEvent }) => onPress?.(toCoordinate(nativeEvent.coordinate))}
      onRegionChangeComplete={(region) => {
        reportedCameraRef.current = toCamera(region, viewport.width);
        onCameraChange(reportedCameraRef.current);
      }}
    >
      <UrlTile
        offlineMode
        shouldReplaceMapContent
        urlTemplate={`${directoryUri}{z}/{x}/{y}`}
        tileCachePath={decodeURI(directoryUri).replace(/^file:\/\/|\/$/g, '')}
        tileSize={TILE_SIZE}
        maximumNativeZ={manifest.regionZoom}
      />
      {circle && (
        <Circle
          center={toLatLng(circle.center)}
          radius={circle.radiusKm * 1000}
          strokeColor={circle.strokeColor}
          fillColor={circle.fillColor}
          strokeWidth={2}
        />
      )}
      {markers.map((marker, index) => (
        // A native marker grows with its content but never shrinks.
        <IosMarker
          key={`${marker.id}:${marker.size.width}:${marker.size.height}`}
          marker={marker}
          zIndex={index}
        />
      ))}
    </NativeMapView>
  );
}
