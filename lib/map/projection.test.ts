import * as fc from 'fast-check';

import {
  fitCircle,
  getBounds,
  getCoordinateAt,
  getViewPoint,
  MAX_ZOOM,
  panCamera,
  pinchCamera,
  projectCamera,
  projectCoordinate,
  toViewPoint,
} from './projection';

const SEED = { seed: 1 };
const size = { width: 358, height: 300 };
const lyon = { lat: 45.75, lon: 4.85 };
const range = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const viewports = fc
  .record({
    center: fc.record({ lat: range(-70, 70), lon: range(-180, 179.99) }),
    zoom: range(4, 11),
  })
  .map((camera) => ({ ...camera, ...size }));

test('projects Lyon into its standard tile at zoom 9', () => {
  const { x, y } = projectCoordinate(lyon);

  expect([Math.floor(x * 512), Math.floor(y * 512)]).toEqual([262, 182]);
});

test('projects a pole onto the edge of the world', () => {
  expect(projectCoordinate({ lat: 90, lon: 0 }).y).toBeCloseTo(0);
});

test('converts any view point to a coordinate and back', () => {
  const points = fc.record({ x: range(0, size.width), y: range(0, size.height) });
  fc.assert(
    fc.property(viewports, points, (viewport, point) => {
      const { x, y } = getViewPoint(getCoordinateAt(point, viewport), viewport);

      expect(Math.hypot(x - point.x, y - point.y)).toBeLessThan(0.01);
    }),
    SEED,
  );
});

test('reports bounds across the antimeridian with west greater than east', () => {
  const { west, east } = getBounds({ center: { lat: -17, lon: 179.99 }, zoom: 8, ...size });

  expect([Math.round(west), Math.round(east)]).toEqual([179, -180]);
});

test.each([5, 10, 25, 50])(
  'draws a point %d km north on the edge of the fitted circle',
  (radiusKm) => {
    const viewport = { ...fitCircle(lyon, radiusKm, size), ...size };

    const { y } = getViewPoint({ ...lyon, lat: lyon.lat + radiusKm / 111.195 }, viewport);

    expect(Math.abs(size.height / 2 - y - 0.46 * size.height)).toBeLessThan(1);
  },
);

test('moves the map with the finger during a pan', () => {
  const camera = projectCamera({ center: lyon, zoom: 9 });

  const point = toViewPoint(camera, panCamera(camera, { x: 30, y: -20 }), size);

  expect(point).toEqual({ x: expect.closeTo(209), y: expect.closeTo(130) });
});

test('keeps the point between the fingers still during a pinch', () => {
  fc.assert(
    fc.property(viewports, range(0.5, 2), (viewport, scale) => {
      const focused = projectCoordinate(getCoordinateAt({ x: 219, y: 100 }, viewport));

      const camera = pinchCamera(projectCamera(viewport), scale, { x: 40, y: -50 });

      expect(toViewPoint(focused, camera, size)).toEqual({
        x: expect.closeTo(219),
        y: expect.closeTo(100),
      });
    }),
    SEED,
  );
});

test('stops a pinch at the maximum zoom', () => {
  expect(pinchCamera(projectCamera({ center: lyon, zoom: 11 }), 100, { x: 0, y: 0 }).zoom).toBe(
    MAX_ZOOM,
  );
});
