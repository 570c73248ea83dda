import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TimeRange } from '@/components/offers/TimeRange';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import type { Application } from '@/lib/api/generated';
import { statuses } from '@/lib/statuses';

export function ShiftCard({ item: application }: { item: Application }): ReactElement | null {
  const { t } = useTranslation();
  const { offer } = application;
  if (!offer) return null;
  const status = statuses.application[application.status];
  return (
    <Card tone={status.tone} onPress={() => router.push(`/offer/${offer.id}`)}>
      <Column gap="xxs">
        <Row justify="space-between" gap="xs" wrap>
          <TimeRange start={offer.start} end={offer.end} variant="subheading" />
          <StatusChip status={status} />
        </Row>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {`${offer.department} · ${offer.institutionName}`}
        </Text>
        {application.status === 'applied' && application.hasShiftOverlap && (
          <Text variant="bodySmall" weight="medium" color="danger">
            {t('schedule.overlaps')}
          </Text>
        )}
      </Column>
    </Card>
  );
}
