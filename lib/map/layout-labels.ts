import type { Town } from '@/lib/api/generated';

import { getViewPoint, type Point, type Size, type Viewport } from './projection';

export type Rectangle = Point & Size;

export interface TownLabelLayout {
  town: Town;
  isCity: boolean;
  side: 'above' | 'below';
  /** How far the text is moved away from the town. A moved label has no dot. */
  offset: number;
  /** Encloses the text and the town's dot. */
  rectangle: Rectangle;
}

export const LABEL_HEIGHT = 24;

const MIN_CITY_POPULATION = 100_000;
/** Upper estimates of Inter's mean character width in a town's and in a city's label. */
const CHARACTER_WIDTH = { town: 6.5, city: 8.8 };
const LABEL_PADDING = 16;
/** From the dot's centre to the label's near edge. */
const DOT_INSET = 3;
const LABEL_SPACING = 7;
/** The largest town, and the one that the view is centred on, are named even under a pin. */
const MAIN_TOWN_OFFSETS = [0, 10, 20, 30, 40, 50];

export function centerRectangle({ x, y }: Point, { width, height }: Size): Rectangle {
  return { x: x - width / 2, y: y - height / 2, width, height };
}

export function areOverlapping(first: Rectangle, second: Rectangle, spacing = 0): boolean {
  return (
    first.x < second.x + second.width + spacing &&
    second.x < first.x + first.width + spacing &&
    first.y < second.y + second.height + spacing &&
    second.y < first.y + first.height + spacing
  );
}

function isInsideView({ x, y, width, height }: Rectangle, view: Size): boolean {
  return x >= 0 && y >= 0 && x + width <= view.width && y + height <= view.height;
}

function listCandidates(town: Town, viewport: Viewport, isLargest: boolean): TownLabelLayout[] {
  const dot = getViewPoint(town, viewport);
  const isCity = town.population >= MIN_CITY_POPULATION;
  const width = town.name.length * CHARACTER_WIDTH[isCity ? 'city' : 'town'] + LABEL_PADDING;
  const shape = { x: dot.x - width / 2, width, height: LABEL_HEIGHT };
  const isCentered = Math.hypot(dot.x - viewport.width / 2, dot.y - viewport.height / 2) < 1;
  const offsets = isLargest || isCentered ? MAIN_TOWN_OFFSETS : [0];
  return offsets.flatMap((offset) => [
    {
      town,
      isCity,
      offset,
      side: 'above',
      rectangle: { ...shape, y: dot.y + DOT_INSET - LABEL_HEIGHT - offset },
    },
    { town, isCity, offset, side: 'below', rectangle: { ...shape, y: dot.y - DOT_INSET + offset } },
  ]);
}

/** Labels the towns in order, skipping each that would be clipped or cover an obstacle or another label. */
export function layoutLabels(
  towns: Town[],
  viewport: Viewport,
  obstacles: Rectangle[],
): TownLabelLayout[] {
  const labels: TownLabelLayout[] = [];
  for (const [index, town] of towns.entries()) {
    const label = listCandidates(town, viewport, index === 0).find(
      ({ rectangle }) =>
        isInsideView(rectangle, viewport) &&
        !obstacles.some((obstacle) => areOverlapping(rectangle, obstacle)) &&
        !labels.some((other) => areOverlapping(rectangle, other.rectangle, LABEL_SPACING)),
    );
    if (label) labels.push(label);
  }
  return labels;
}
