import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowsSkeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Spinner } from '@/components/ui/Spinner';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { radius, sizes } from '@/lib/theme';

import { useNearbyMapHeight } from './NearbyMap';

export function NearbySkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Row justify="center" style={{ minHeight: sizes.touchTarget }}>
        <Spinner />
        <Text color="onSurfaceVariant">{t('networks.nearby.locating')}</Text>
      </Row>
      <SkeletonBlock height={useNearbyMapHeight()} borderRadius={radius.hero} />
      <RowsSkeleton count={3} />
    </>
  );
}
