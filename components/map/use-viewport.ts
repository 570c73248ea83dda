import { useMemo, useState } from 'react';

import {
  fitCircle,
  getViewPoint,
  type Camera,
  type Coordinate,
  type Size,
  type Viewport,
} from '@/lib/map/projection';

/** A selected coordinate closer than this to an edge is brought to the centre. */
const EDGE_MARGIN = 12;

export interface MapArea {
  center: Coordinate;
  radiusKm: number;
}

function isVisible(coordinate: Coordinate, viewport: Viewport): boolean {
  const { x, y } = getViewPoint(coordinate, viewport);
  return Math.min(x, y, viewport.width - x, viewport.height - y) >= EDGE_MARGIN;
}

/**
 * Holds the camera, which the user moves freely until the area or the size changes, or a hidden
 * marker is selected.
 */
export function useViewport(
  { width, height }: Size,
  area: MapArea,
  selectedCoordinate: Coordinate | undefined,
): { viewport: Viewport; setCamera: (camera: Camera) => void } {
  const fittedCamera = fitCircle(area.center, area.radiusKm, { width, height });
  const [camera, setCamera] = useState(fittedCamera);
  const viewport = useMemo(() => ({ ...camera, width, height }), [camera, width, height]);

  const fitKey = [area.center.lat, area.center.lon, area.radiusKm, width, height].join();
  const selectionKey = [selectedCoordinate?.lat, selectedCoordinate?.lon].join();
  const [previousKeys, setPreviousKeys] = useState({ fitKey, selectionKey });
  if (fitKey !== previousKeys.fitKey || selectionKey !== previousKeys.selectionKey) {
    setPreviousKeys({ fitKey, selectionKey });
    if (fitKey !== previousKeys.fitKey) {
      setCamera(fittedCamera);
    } else if (selectedCoordinate && !isVisible(selectedCoordinate, viewport)) {
      setCamera({ center: selectedCoordinate, zoom: camera.zoom });
    }
  }
  return { viewport, setCamera };
}
