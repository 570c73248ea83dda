import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TimeRange } from '@/components/offers/TimeRange';
import { HeroCard } from '@/components/ui/HeroCard';
import { SeatMeter } from '@/components/ui/SeatMeter';
import { Row } from '@/components/ui/Stack';
import { StatusChip } from '@/components/ui/StatusChip';
import { useFormat } from '@/hooks/use-format';
import type { Offer } from '@/lib/api/generated';
import { getEffectiveStatus } from '@/lib/manager-offers/offer-state';
import { statuses } from '@/lib/statuses';
import { spacing } from '@/lib/theme';

export function ManagedOfferHero({ offer, now }: { offer: Offer; now: number }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormat();
  const status = getEffectiveStatus(offer, now);
  return (
    <HeroCard
      eyebrow={[
        formatRelativeDay(offer.start, now),
        t(`common.profession.${offer.profession}`),
        t(`common.offerType.${offer.type}`),
      ].join(' · ')}
    >
      <Row justify="space-between" wrap style={{ marginTop: -spacing.sm }}>
        <TimeRange onBrand variant="title" start={offer.start} end={offer.end} />
        {status !== 'open' && <StatusChip status={statuses.offer[status]} />}
      </Row>
      {status !== 'cancelled' && <SeatMeter onBrand seats={offer.seats} filled={offer.filled} />}
    </HeroCard>
  );
}
