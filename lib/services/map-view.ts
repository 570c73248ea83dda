import type { ReactElement } from 'react';

import type { MapScheme } from '@/lib/map/map-colors';
import type { Camera, Coordinate, Size, Viewport } from '@/lib/map/projection';

export interface MapMarker {
  id: string;
  coordinate: Coordinate;
  /** The size of `content`, whose centre is drawn on `coordinate`. */
  size: Size;
  content: ReactElement;
  /** A marker without a label is decorative. */
  accessibilityLabel?: string;
  isSelected?: boolean;
  onPress?: () => void;
  /** Makes the marker draggable. */
  onDragEnd?: (coordinate: Coordinate) => void;
}

export interface MapCircle {
  center: Coordinate;
  radiusKm: number;
  strokeColor: string;
  fillColor: string;
}

export interface MapViewProps {
  viewport: Viewport;
  scheme: MapScheme;
  /** In drawing order. */
  markers: MapMarker[];
  circle?: MapCircle;
  /** Called when a gesture ends; the caller passes the camera back in `viewport`. */
  onCameraChange: (camera: Camera) => void;
  onPress?: (coordinate: Coordinate) => void;
}
