import * as fc from 'fast-check';

import { areOverlapping, layoutLabels } from './layout-labels';
import { getCoordinateAt } from './projection';

const viewport = { center: { lat: 45.75, lon: 4.85 }, zoom: 9, width: 358, height: 300 };

function buildTownAt(name: string, x: number, y: number) {
  return { name, countryCode: 'FR', population: 5_000, ...getCoordinateAt({ x, y }, viewport) };
}

test('keeps the earlier of two towns that collide', () => {
  const labels = layoutLabels(
    [buildTownAt('Bron', 100, 100), buildTownAt('Oullins', 105, 102)],
    viewport,
    [],
  );

  expect(labels.map(({ town }) => town.name)).toEqual(['Bron']);
});

test('puts a name below its town when a pin is above', () => {
  const pin = { x: 90, y: 60, width: 30, height: 30 };

  expect(layoutLabels([buildTownAt('Bron', 100, 100)], viewport, [pin])).toMatchObject([
    { side: 'below' },
  ]);
});

test('moves the name of the largest town clear of a pin that covers it', () => {
  const pin = { x: 83, y: 83, width: 34, height: 34 };

  expect(layoutLabels([buildTownAt('Lyon', 100, 100)], viewport, [pin])).toMatchObject([
    { offset: 20 },
  ]);
});

test('skips a name that the edge of the view would clip', () => {
  expect(layoutLabels([buildTownAt('Vénissieux', 350, 100)], viewport, [])).toEqual([]);
});

test('never overlaps two labels', () => {
  const towns = fc
    .tuple(
      fc.string({ minLength: 1, maxLength: 25 }),
      fc.nat(viewport.width),
      fc.nat(viewport.height),
    )
    .map((args) => buildTownAt(...args));
  fc.assert(
    fc.property(fc.array(towns, { minLength: 20, maxLength: 60 }), (candidates) => {
      const rectangles = layoutLabels(candidates, viewport, []).map(({ rectangle }) => rectangle);

      const overlapping = rectangles.filter((first, index) =>
        rectangles.slice(index + 1).some((second) => areOverlapping(first, second)),
      );
      expect(overlapping).toEqual([]);
    }),
    { seed: 1 },
  );
});
