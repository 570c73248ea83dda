import {
  clampZoom,
  getBounds,
  getWorldSize,
  TILE_SIZE,
  type Camera,
  type Viewport,
} from './projection';

/** The visible area as MapKit describes it. */
interface MapRegion {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

export function toMapRegion(viewport: Viewport): MapRegion {
  const { south, north } = getBounds(viewport);
  return {
    latitude: viewport.center.lat,
    longitude: viewport.center.lon,
    latitudeDelta: north - south,
    longitudeDelta: (360 * viewport.width) / getWorldSize(viewport.zoom),
  };
}

export function toCamera(region: MapRegion, viewWidth: number): Camera {
  return {
    center: { lat: region.latitude, lon: region.longitude },
    zoom: clampZoom(Math.log2((360 * viewWidth) / region.longitudeDelta / TILE_SIZE)),
  };
}
