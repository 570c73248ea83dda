import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Zap from 'lucide-react-native/icons/zap';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TimeRange } from '@/components/offers/TimeRange';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useDisplaySize } from '@/hooks/use-display-size';
import { useFormat } from '@/hooks/use-format';
import type { Offer } from '@/lib/api/generated';
import { formatDuration } from '@/lib/format/durations';
import { formatTimeRange, getDayPeriod } from '@/lib/format/wall-clock';
import { dayPeriodIcons } from '@/lib/icons';
import { statuses } from '@/lib/statuses';

/** A card has room for one chip, so the caller's own state comes before the offer's. */
function getLeadingChip(offer: Offer, t: TFunction): ComponentProps<typeof Chip> {
  if (offer.applicationStatus === 'applied' || offer.applicationStatus === 'selected') {
    const { labelKey, tone, icon } = statuses.application[offer.applicationStatus];
    return { label: t(labelKey), tone, icon };
  }
  if (offer.hasShiftOverlap) return { label: t('offers.overlaps'), icon: CalendarX };
  if (offer.instantBooking) {
    return { label: t('offers.instantBooking'), tone: 'warning', icon: Zap };
  }
  return { label: t('offers.seatsLeft', { count: offer.seats - offer.filled }) };
}

export function OfferCard({ item: offer }: { item: Offer }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const { isNarrow, hasLargeText } = useDisplaySize();
  const chip = getLeadingChip(offer, t);
  const type = t(`common.offerType.${offer.type}`);
  const profession = t(`common.profession.${offer.profession}`);
  const hourlyRate = offer.hourlyRateCents
    ? `${formatMoney(offer.hourlyRateCents, offer.currency)}/h`
    : undefined;
  const accessibilityLabel = [
    offer.department,
    offer.institutionName,
    formatDate(offer.start, 'long'),
    formatTimeRange(offer.start, offer.end),
    type,
    profession,
    hourlyRate,
    chip.label,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Card
      tone={chip.tone ?? 'neutral'}
      accessibilityLabel={accessibilityLabel}
      onPress={() => router.push(`/offer/${offer.id}`)}
    >
      <Column gap="xs">
        <Row justify="space-between" gap="xs" wrap>
          <TimeRange start={offer.start} end={offer.end} />
          <Chip {...chip} />
        </Row>
        <Column gap="xxs">
          <Row justify="space-between" align="baseline" wrap={hasLargeText}>
            <Text variant="label">{offer.department}</Text>
            <Row>
              <Text variant="bodySmall" color="onSurfaceMuted">
                {formatDate(offer.start)}
              </Text>
            </Row>
          </Row>
          <Row justify="space-between" align="flex-end" wrap={hasLargeText}>
            <Text color="onSurfaceVariant">{offer.institutionName}</Text>
            {!!hourlyRate && (
              <Row>
                <Text variant="bodySmall" weight="semibold" color="onSurfaceVariant">
                  {hourlyRate}
                </Text>
              </Row>
            )}
          </Row>
        </Column>
      </Column>
      <Row gap="xs">
        <Row gap="xs" wrap fill>
          <Chip label={type} />
          <Chip label={profession} />
        </Row>
        <Row gap="xs">
          {!isNarrow && (
            <Icon
              icon={dayPeriodIcons[getDayPeriod(offer.start)]}
              size={14}
              color="onSurfaceMuted"
            />
          )}
          <Text variant="bodySmall" weight="medium" color="onSurfaceMuted">
            {formatDuration(offer.durationMinutes)}
          </Text>
        </Row>
      </Row>
    </Card>
  );
}
