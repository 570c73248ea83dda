import { renderHook } from '@testing-library/react-native';

import { fitCircle, type Size } from '@/lib/map/projection';

import { useViewport } from './use-viewport';

test('fits the area again when the map is resized', () => {
  const area = { center: { lat: 45.745, lon: 4.815 }, radiusKm: 10 };
  const smallSize = { width: 288, height: 200 };
  const { result, rerender } = renderHook((size: Size) => useViewport(size, area, undefined), {
    initialProps: { width: 358, height: 300 },
  });

  rerender(smallSize);

  expect(result.current.viewport.zoom).toBe(fitCircle(area.center, area.radiusKm, smallSize).zoom);
});
