import { router } from 'expo-router';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import UsersRound from 'lucide-react-native/icons/users-round';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TimeRange } from '@/components/offers/TimeRange';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { SeatMeter } from '@/components/ui/SeatMeter';
import { Column, Row } from '@/components/ui/Stack';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/use-now';
import type { Offer } from '@/lib/api/generated';
import { formatDuration } from '@/lib/format/durations';
import { getMinutesUntil } from '@/lib/format/wall-clock';
import { getEffectiveStatus, getUrgencyTone } from '@/lib/manager-offers/offer-state';
import { statuses } from '@/lib/statuses';

export function ManagedOfferCard({ item: offer }: { item: Offer }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const status = getEffectiveStatus(offer, now);
  return (
    <Card
      tone={getUrgencyTone(offer, now) ?? statuses.offer[status].tone}
      onPress={() => router.push(`/manager/offer/${offer.id}`)}
    >
      <Column gap="xs">
        <Row justify="space-between" gap="xs" wrap>
          <TimeRange start={offer.start} end={offer.end} />
          {status === 'open' ? (
            <OpenOfferChips offer={offer} now={now} />
          ) : (
            <StatusChip status={statuses.offer[status]} />
          )}
        </Row>
        <Text color="onSurfaceVariant">
          <Text weight="semibold">{offer.department}</Text>
          {` · ${t(`common.profession.${offer.profession}`)} · ${t(`common.offerType.${offer.type}`)}`}
        </Text>
      </Column>
      {status !== 'cancelled' && <SeatMeter seats={offer.seats} filled={offer.filled} />}
    </Card>
  );
}

function OpenOfferChips({ offer, now }: { offer: Offer; now: number }): ReactElement {
  const { t } = useTranslation();
  const urgencyTone = getUrgencyTone(offer, now);
  const waitingCount = offer.waitingCount ?? 0;
  const duration = formatDuration(Math.max(1, getMinutesUntil(offer.start, now)));
  return (
    <Row gap="xs" wrap style={{ flexShrink: 1 }}>
      {urgencyTone && (
        <Chip
          tone={urgencyTone}
          icon={AlarmClock}
          label={t('managerOffers.card.startsIn', { duration })}
        />
      )}
      {waitingCount > 0 && (
        <Chip
          tone="accent"
          icon={UsersRound}
          label={t('managerOffers.card.applicants', { count: waitingCount })}
        />
      )}
      {offer.instantBooking && !urgencyTone && waitingCount === 0 && (
        <Chip icon={Zap} label={t('managerOffers.card.instant')} />
      )}
    </Row>
  );
}
