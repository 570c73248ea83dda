import Check from 'lucide-react-native/icons/check';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import manifest from '@/assets/map/manifest.json';
import { MapCard } from '@/components/map/MapCard';
import { DRAGGABLE_PIN_SIZE, DraggablePin } from '@/components/map/markers';
import type { MapArea } from '@/components/map/use-viewport';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useDeviceLocation } from '@/hooks/use-device-location';
import type { Form } from '@/hooks/use-form';
import { useOpenSettings } from '@/hooks/use-open-settings';
import type { Town } from '@/lib/api/generated';
import { institutionKindIcons } from '@/lib/icons';
import type { LocationFailure } from '@/lib/location/locate-device';
import type { Coordinate } from '@/lib/map/projection';
import type { MapMarker } from '@/lib/services/map-view';
import type { InstitutionFormValues } from '@/lib/validation/institution';

import { TownChooser } from './TownChooser';
import { useAddressTowns } from './use-address-towns';

const MAP_HEIGHT = 240;
const PIN_RADIUS_KM = 4;
const { south, west, north, east } = manifest.region;
const REGION_AREA: MapArea = {
  center: { lat: (south + north) / 2, lon: (west + east) / 2 },
  radiusKm: 550,
};

function LocationFailureBanner({
  failure: { status },
}: {
  failure: LocationFailure;
}): ReactElement {
  const { t } = useTranslation();
  const openSettings = useOpenSettings();
  const canBeFixedInSettings = status === 'denied' || status === 'servicesOff';
  return (
    <Banner
      tone="warning"
      title={t(`networks.location.${status}.title`)}
      message={t(`networks.location.${status}.message`)}
      action={
        canBeFixedInSettings
          ? { label: t('common.openSettings'), onPress: openSettings }
          : undefined
      }
    />
  );
}

/** The map under the address: the pin follows the typed town, and each move needs a confirmation. */
export function PinField({ form }: { form: Form<InstitutionFormValues> }): ReactElement {
  const { t } = useTranslation();
  const { address, kind, pin, isPinConfirmed } = form.values;
  const [area, setArea] = useState(pin ? { center: pin, radiusKm: PIN_RADIUS_KM } : REGION_AREA);
  const [pinTown, setPinTown] = useState<Town>();
  const towns = useAddressTowns(address, movePinToTown);
  const location = useDeviceLocation(centerPin);

  function movePin({ lat, lon }: Coordinate): void {
    form.setValues({ pin: { lat, lon }, isPinConfirmed: false });
    setPinTown(undefined);
  }

  function centerPin(center: Coordinate): void {
    movePin(center);
    setArea({ center, radiusKm: PIN_RADIUS_KM });
  }

  function movePinToTown(town: Town): void {
    centerPin(town);
    setPinTown(town);
    form.setValues({ phoneRegion: town.countryCode });
  }

  function getHint(): string {
    if (pinTown) return t('institution.pin.atTown', { town: pinTown.name });
    if (pin) return t('institution.pin.adjust');
    return t(towns?.length === 0 ? 'institution.pin.unknownTown' : 'institution.pin.missing');
  }

  const error = form.getField('pin').error ?? form.getField('isPinConfirmed').error;
  const marker: MapMarker | null = pin && {
    id: 'pin',
    coordinate: pin,
    size: DRAGGABLE_PIN_SIZE,
    content: <DraggablePin icon={institutionKindIcons[kind || 'hospital']} />,
    accessibilityLabel: t('institution.pin.label'),
    onDragEnd: movePin,
  };

  return (
    <>
      <MapCard
        accessibilityLabel={t('institution.pin.map')}
        height={MAP_HEIGHT}
        area={area}
        markers={marker ? [marker] : []}
        onPress={pin ? movePin : centerPin}
      />
      <Text
        variant="bodySmall"
        weight={error ? 'medium' : 'regular'}
        color={error ? 'danger' : 'onSurfaceMuted'}
        role={error ? 'alert' : undefined}
      >
        {error ?? getHint()}
      </Text>
      {location.result && location.result.status !== 'located' && (
        <LocationFailureBanner failure={location.result} />
      )}
      <Row justify="center" gap="xxs" wrap>
        <Button
          variant="link"
          icon={LocateFixed}
          label={t('institution.pin.useLocation')}
          loading={location.isLocating}
          onPress={location.locate}
        />
        {pinTown && !isPinConfirmed && towns && towns.length > 1 && (
          <TownChooser towns={towns} onSelect={movePinToTown} />
        )}
      </Row>
      {pin && !isPinConfirmed && (
        <Button
          size="compact"
          icon={Check}
          label={t('institution.pin.confirm')}
          onPress={() => form.setValues({ isPinConfirmed: true })}
        />
      )}
      {isPinConfirmed && <Banner tone="success" message={t('institution.pin.confirmed')} />}
    </>
  );
}
