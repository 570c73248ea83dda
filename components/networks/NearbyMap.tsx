import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { MapCard } from '@/components/map/MapCard';
import { Pin, PIN_SIZE } from '@/components/map/markers';
import type { MapArea } from '@/components/map/use-viewport';
import type { Institution } from '@/lib/api/generated';
import { institutionKindIcons } from '@/lib/icons';
import type { MapMarker } from '@/lib/services/map-view';

/** Leaves room for three rows under the map, and for one on the smallest phones. */
const WINDOW_HEIGHT_RATIO = 0.355;

export function useNearbyMapHeight(): number {
  return Math.round(useWindowDimensions().height * WINDOW_HEIGHT_RATIO);
}

interface NearbyMapProps {
  area: MapArea;
  institutions: Institution[];
  selectedId: string | undefined;
  onSelect: (id: string) => void;
}

export function NearbyMap({
  area,
  institutions,
  selectedId,
  onSelect,
}: NearbyMapProps): ReactElement {
  const { t } = useTranslation();
  const height = useNearbyMapHeight();
  const pins = institutions.map((institution): MapMarker => ({
    id: institution.id,
    coordinate: institution,
    size: PIN_SIZE,
    content: (
      <Pin
        icon={institutionKindIcons[institution.kind]}
        isSelected={institution.id === selectedId}
      />
    ),
    accessibilityLabel: t('networks.nearby.pin', { name: institution.name }),
    isSelected: institution.id === selectedId,
    onPress: () => onSelect(institution.id),
  }));

  return (
    <MapCard
      isSearchArea
      accessibilityLabel={t('networks.nearby.map')}
      height={height}
      area={area}
      clusteredMarkers={pins.filter((pin) => !pin.isSelected)}
      markers={pins.filter((pin) => pin.isSelected)}
    />
  );
}
