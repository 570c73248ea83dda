import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationNotice } from '@/components/networks/LocationNotice';
import { NearbyResults } from '@/components/networks/NearbyResults';
import { NearbySkeleton } from '@/components/networks/NearbySkeleton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useDeviceLocation } from '@/hooks/use-device-location';

export default function NearbyScreen(): ReactElement {
  const { t } = useTranslation();
  const { result, locate } = useDeviceLocation();
  useEffect(locate, [locate]);

  const header = (
    <ScreenHeader
      variant="back"
      fallbackHref="/networks"
      eyebrow={t('networks.title')}
      title={t('networks.nearby.title')}
    />
  );
  if (result && result.status !== 'located')
    return <LocationNotice header={header} failure={result} onRetry={locate} />;
  return (
    <Screen header={header} scroll={!result}>
      {result ? <NearbyResults center={result.coordinate} /> : <NearbySkeleton />}
    </Screen>
  );
}
