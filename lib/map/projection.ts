export type Coordinate = { lat: number; lon: number };
export type Point = { x: number; y: number };
export type Size = { width: number; height: number };
/** `west` is greater than `east` across the antimeridian. */
export type Bounds = { south: number; west: number; north: number; east: number };
/** At `zoom`, the world is `TILE_SIZE * 2 ** zoom` points wide. */
export type Camera = { center: Coordinate; zoom: number };
/** A camera whose centre is a projected point. */
export type ProjectedCamera = Point & { zoom: number };
export type Viewport = Camera & Size;

export const TILE_SIZE = 512;
export const MIN_ZOOM = 1;
export const MAX_ZOOM = 12;

/** Web Mercator ends here, where the world is square. */
const MAX_LATITUDE = 85.0511;
/** On the sphere that the server's haversine distance uses. */
const EQUATOR_LENGTH_KM = 2 * Math.PI * 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

function clamp(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(maximum, Math.max(minimum, value));
}

/** Returns `value` modulo 1, in [0, 1). */
function wrapUnit(value: number): number {
  'worklet';
  return value - Math.floor(value);
}

export function clampZoom(zoom: number): number {
  'worklet';
  return clamp(zoom, MIN_ZOOM, MAX_ZOOM);
}

export function getWorldSize(zoom: number): number {
  'worklet';
  return TILE_SIZE * 2 ** zoom;
}

/** Returns the Web Mercator position in the unit square, whose origin is the north-west corner. */
export function projectCoordinate({ lat, lon }: Coordinate): Point {
  const latitude = clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latitude)) / (2 * Math.PI) };
}

export function unprojectPoint({ x, y }: Point): Coordinate {
  const latitude = Math.atan(Math.sinh((0.5 - clamp(y, 0, 1)) * 2 * Math.PI));
  return { lat: latitude / RADIANS_PER_DEGREE, lon: wrapUnit(x) * 360 - 180 };
}

export function projectCamera({ center, zoom }: Camera): ProjectedCamera {
  return { ...projectCoordinate(center), zoom };
}

/** Returns the position of a projected `point` in the view, on the nearest copy of the world. */
export function toViewPoint(point: Point, camera: ProjectedCamera, size: Size): Point {
  'worklet';
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: size.width / 2 + (wrapUnit(point.x - camera.x + 0.5) - 0.5) * worldSize,
    y: size.height / 2 + (point.y - camera.y) * worldSize,
  };
}

export function getViewPoint(coordinate: Coordinate, viewport: Viewport): Point {
  return toViewPoint(projectCoordinate(coordinate), projectCamera(viewport), viewport);
}

/** Returns the camera after the map has been dragged by `offset` points. */
export function panCamera(camera: ProjectedCamera, offset: Point): ProjectedCamera {
  'worklet';
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: wrapUnit(camera.x - offset.x / worldSize),
    y: clamp(camera.y - offset.y / worldSize, 0, 1),
    zoom: camera.zoom,
  };
}

/** Returns the camera after a pinch, which keeps the map still at `focus` points from the view's centre. */
export function pinchCamera(camera: ProjectedCamera, scale: number, focus: Point): ProjectedCamera {
  'worklet';
  const focused = panCamera(camera, { x: -focus.x, y: -focus.y });
  return panCamera(
    { x: focused.x, y: focused.y, zoom: clampZoom(camera.zoom + Math.log2(scale)) },
    focus,
  );
}

export function getCoordinateAt(viewPoint: Point, viewport: Viewport): Coordinate {
  const center = projectCoordinate(viewport.center);
  const worldSize = getWorldSize(viewport.zoom);
  return unprojectPoint({
    x: center.x + (viewPoint.x - viewport.width / 2) / worldSize,
    y: center.y + (viewPoint.y - viewport.height / 2) / worldSize,
  });
}

export function getBounds(viewport: Viewport): Bounds {
  const northWest = getCoordinateAt({ x: 0, y: 0 }, viewport);
  const southEast = getCoordinateAt({ x: viewport.width, y: viewport.height }, viewport);
  const showsEveryLongitude = viewport.width >= getWorldSize(viewport.zoom);
  return {
    south: southEast.lat,
    west: showsEveryLongitude ? -180 : northWest.lon,
    north: northWest.lat,
    east: showsEveryLongitude ? 180 : southEast.lon,
  };
}

export function getPointsPerKm(lat: number, zoom: number): number {
  const latitude = clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return getWorldSize(zoom) / (EQUATOR_LENGTH_KM * Math.cos(latitude));
}

/** Returns the camera at which a circle fills the shorter side of the view, less a margin. */
export function fitCircle(center: Coordinate, radiusKm: number, size: Size): Camera {
  const radiusPoints = 0.46 * Math.min(size.width, size.height);
  return {
    center,
    zoom: clampZoom(Math.log2(radiusPoints / radiusKm / getPointsPerKm(center.lat, 0))),
  };
}
