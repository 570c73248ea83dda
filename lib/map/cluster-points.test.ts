import { clusterPoints } from './cluster-points';
import { MAX_ZOOM } from './projection';

const viewport = { center: { lat: 45.75, lon: 4.85 }, zoom: 8, width: 358, height: 300 };
const first = { coordinate: { lat: 45.75, lon: 4.85 } };
const adjacent = { coordinate: { lat: 45.7501, lon: 4.85 } };
const distant = { coordinate: { lat: 45.95, lon: 4.85 } };

test('groups only the points that would cover each other', () => {
  expect(clusterPoints([first, distant, adjacent], viewport)).toEqual([
    [first, adjacent],
    [distant],
  ]);
});

test('groups nothing at the maximum zoom, where a cluster could not be opened', () => {
  expect(clusterPoints([first, adjacent], { ...viewport, zoom: MAX_ZOOM })).toEqual([
    [first],
    [adjacent],
  ]);
});
