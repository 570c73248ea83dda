import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useTownsInBounds } from '@/hooks/use-towns';
import { clusterPoints, type Cluster } from '@/lib/map/cluster-points';
import {
  centerRectangle,
  LABEL_HEIGHT,
  layoutLabels,
  type Rectangle,
  type TownLabelLayout,
} from '@/lib/map/layout-labels';
import { mapColors } from '@/lib/map/map-colors';
import {
  clampZoom,
  getBounds,
  getViewPoint,
  MAX_ZOOM,
  MIN_ZOOM,
  type Coordinate,
  type Size,
  type Viewport,
} from '@/lib/map/projection';
import type { MapMarker } from '@/lib/services/map-view';
import { useServices } from '@/lib/services/services-context';
import { createStyles, radius, sizes, spacing, useTheme } from '@/lib/theme';

import { ClusterPin, PIN_SIZE, TownLabel, USER_DOT_SIZE, UserDot } from './markers';
import { useViewport, type MapArea } from './use-viewport';

const CONTROLS_SIZE: Size = {
  width: sizes.touchTarget + spacing.sm,
  height: 2 * (sizes.touchTarget + spacing.sm),
};
const CREDIT_SIZE: Size = { width: 180, height: 20 };
/** A marker's box is its touch target; a label may use the transparent rim. */
const MARKER_RIM = 5;
const CLUSTER_ZOOM_STEP = 2;
/** The hexadecimal alpha of the circle's fill: 5%. */
const CIRCLE_FILL_ALPHA = '0D';

interface MapCardProps {
  accessibilityLabel: string;
  height: number;
  /** The camera fits this area, and again whenever its values change. */
  area: MapArea;
  /** Outlines the area, and marks its centre as the user's position. */
  isSearchArea?: boolean;
  markers: MapMarker[];
  /** Drawn under `markers`; those that would cover each other become one pin with a count. */
  clusteredMarkers?: MapMarker[];
  onPress?: (coordinate: Coordinate) => void;
}

/** The bundled map with town labels, zoom buttons and the data credit. */
export function MapCard(props: MapCardProps): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  return (
    <View
      role="group"
      aria-label={props.accessibilityLabel}
      style={[styles.card, { height: props.height }]}
    >
      <View
        testID="map-frame"
        style={styles.frame}
        onLayout={({ nativeEvent }) => setWidth((previous) => nativeEvent.layout.width || previous)}
      >
        {width > 0 && <MeasuredMap {...props} width={width} />}
      </View>
    </View>
  );
}

function toLabelMarker(layout: TownLabelLayout): MapMarker {
  const { town, rectangle, offset } = layout;
  return {
    id: `${town.name}/${town.lat}/${town.lon}`,
    coordinate: town,
    size: { width: rectangle.width, height: 2 * (LABEL_HEIGHT + offset) },
    content: <TownLabel layout={layout} />,
  };
}

function getCoveredRectangle(
  { coordinate, size, onDragEnd }: MapMarker,
  viewport: Viewport,
): Rectangle {
  const rectangle = centerRectangle(getViewPoint(coordinate, viewport), {
    width: size.width - 2 * MARKER_RIM,
    height: size.height - 2 * MARKER_RIM,
  });
  // A draggable pin ends at its coordinate, so the lower half of its box is empty.
  return onDragEnd ? { ...rectangle, height: size.height / 2 } : rectangle;
}

function MeasuredMap({
  width,
  height,
  area,
  isSearchArea,
  markers: ownMarkers,
  clusteredMarkers = [],
  onPress,
}: MapCardProps & Size): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const selectedCoordinate = ownMarkers.find((marker) => marker.isSelected)?.coordinate;
  const { viewport, setCamera } = useViewport({ width, height }, area, selectedCoordinate);

  function changeZoom(step: number, center = viewport.center): void {
    setCamera({ center, zoom: clampZoom(viewport.zoom + step) });
  }

  function toClusterMarker(cluster: Cluster<MapMarker>): MapMarker {
    const [{ id, coordinate }] = cluster;
    if (cluster.length === 1) return cluster[0];
    return {
      id,
      coordinate,
      size: PIN_SIZE,
      content: <ClusterPin count={cluster.length} />,
      accessibilityLabel: t('networks.map.cluster', { count: cluster.length }),
      onPress: () => changeZoom(CLUSTER_ZOOM_STEP, coordinate),
    };
  }

  const userMarker = {
    id: 'user',
    coordinate: area.center,
    size: USER_DOT_SIZE,
    content: <UserDot />,
  };
  const markers = [
    ...(isSearchArea ? [userMarker] : []),
    ...clusterPoints(clusteredMarkers, viewport).map(toClusterMarker),
    ...ownMarkers,
  ];
  const obstacles: Rectangle[] = [
    { x: width - CONTROLS_SIZE.width, y: 0, ...CONTROLS_SIZE },
    { x: width - CREDIT_SIZE.width, y: height - CREDIT_SIZE.height, ...CREDIT_SIZE },
    ...markers.map((marker) => getCoveredRectangle(marker, viewport)),
  ];
  const labels = layoutLabels(useTownsInBounds(getBounds(viewport)), viewport, obstacles);
  const circle = {
    ...area,
    strokeColor: colors.accent,
    fillColor: colors.accent + CIRCLE_FILL_ALPHA,
  };

  return (
    <>
      <MapView
        viewport={viewport}
        scheme={isDark ? 'dark' : 'light'}
        markers={[...labels.map(toLabelMarker), ...markers]}
        circle={isSearchArea ? circle : undefined}
        onCameraChange={setCamera}
        onPress={onPress}
      />
      <View style={styles.controls}>
        <IconButton
          icon={Plus}
          label={t('networks.map.zoomIn')}
          disabled={viewport.zoom >= MAX_ZOOM}
          onPress={() => changeZoom(1)}
        />
        <IconButton
          icon={Minus}
          label={t('networks.map.zoomOut')}
          disabled={viewport.zoom <= MIN_ZOOM}
          onPress={() => changeZoom(-1)}
        />
      </View>
      <Text variant="caption" color="onSurfaceMuted" allowFontScaling={false} style={styles.credit}>
        {t('networks.map.credit')}
      </Text>
    </>
  );
}

const useStyles = createStyles(({ colors, isDark }) => {
  const { land } = mapColors[isDark ? 'dark' : 'light'];
  return {
    card: {
      overflow: 'hidden',
      borderRadius: radius.hero,
      borderWidth: 1,
      borderColor: colors.outlineVariant,
      backgroundColor: land,
    },
    frame: { flex: 1 },
    controls: { position: 'absolute', top: spacing.sm, right: spacing.sm, gap: spacing.xs },
    credit: {
      position: 'absolute',
      right: 0,
      bottom: 0,
      paddingLeft: spacing.sm,
      paddingRight: spacing.md,
      borderTopLeftRadius: radius.sm,
      backgroundColor: land,
      transform: [{ scale: 0.85 }],
      transformOrigin: 'bottom right',
    },
  };
});
