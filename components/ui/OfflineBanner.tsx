import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/use-format';
import { useIsOnline } from '@/hooks/use-is-online';

import { Banner } from './Banner';

interface OfflineBannerProps {
  /** When the data on screen was loaded, in epoch milliseconds; 0 when there is none. */
  dataUpdatedAt?: number;
}

export function OfflineBanner({ dataUpdatedAt }: OfflineBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoment } = useFormat();
  if (useIsOnline()) return null;
  const message = dataUpdatedAt
    ? t('common.offline.dataFrom', { time: formatMoment(dataUpdatedAt) })
    : t('common.offline.checkConnection');
  return (
    <Banner tone="warning" icon={CloudOff} title={t('common.offline.title')} message={message} />
  );
}
