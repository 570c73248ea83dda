import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DayTimelineBar } from '@/components/offers/DayTimelineBar';
import { HeroCard } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/use-format';
import type { Offer } from '@/lib/api/generated';
import { formatDuration } from '@/lib/format/durations';
import { formatTimeRange, getDayPeriod } from '@/lib/format/wall-clock';
import { dayPeriodIcons } from '@/lib/icons';

export function OfferHero({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const period = getDayPeriod(offer.start);
  return (
    <HeroCard
      eyebrow={formatDate(offer.start, 'long')}
      accessory={
        <Row gap="xs">
          <Icon icon={dayPeriodIcons[period]} size={14} color="onBrandMuted" />
          <Text variant="caption" weight="semibold" color="onBrandMuted">
            {`${t(`common.dayPeriod.${period}`)} · ${formatDuration(offer.durationMinutes)}`}
          </Text>
        </Row>
      }
      title={formatTimeRange(offer.start, offer.end)}
      titleVariant="display"
    >
      <DayTimelineBar
        start={offer.start}
        end={offer.end}
        isConfirmed={offer.applicationStatus === 'selected'}
      />
    </HeroCard>
  );
}
