import { router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import Coffee from 'lucide-react-native/icons/coffee';
import Hospital from 'lucide-react-native/icons/hospital';
import Phone from 'lucide-react-native/icons/phone';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import UsersRound from 'lucide-react-native/icons/users-round';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useCallPhone } from '@/hooks/use-call-phone';
import { useFormat } from '@/hooks/use-format';
import { useMemberships } from '@/hooks/use-memberships';
import type { Offer } from '@/lib/api/generated';
import { formatDuration } from '@/lib/format/durations';
import { formatPhone } from '@/lib/format/phone';
import type { OfferStage } from '@/lib/offers/offer-stage';

export function OfferFacts({ offer, stage }: { offer: Offer; stage: OfferStage }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const callPhone = useCallPhone();
  const membership = useMemberships().data?.find(
    ({ institutionId }) => institutionId === offer.institutionId,
  );
  const { institutionPhone, hourlyRateCents, seats } = offer;
  const breakText =
    offer.breakMinutes > 0
      ? t('offers.detail.unpaidBreak', { duration: formatDuration(offer.breakMinutes) })
      : undefined;

  return (
    <ListGroup>
      <ListRow
        icon={Hospital}
        title={offer.institutionName}
        subtitle={offer.institutionAddress}
        onPress={membership && (() => router.push(`/network/${membership.id}`))}
      />
      {stage === 'cancellable' && !!institutionPhone && (
        <ListRow
          icon={Phone}
          title={t('offers.detail.callInstitution')}
          subtitle={formatPhone(institutionPhone)}
          onPress={() => callPhone(institutionPhone)}
        />
      )}
      <ListRow
        icon={Stethoscope}
        title={t(`common.profession.${offer.profession}`)}
        subtitle={t('offers.detail.requiredProfession')}
      />
      {stage === 'open' || stage === 'applied' ? (
        <ListRow
          icon={offer.instantBooking ? Zap : UsersRound}
          tone={offer.instantBooking ? 'warning' : 'neutral'}
          title={
            seats === 1
              ? t('offers.seatsLeft', { count: 1 })
              : t('offers.detail.seatsLeft', { count: seats - offer.filled, seats })
          }
          subtitle={t(`offers.detail.${offer.instantBooking ? 'firstConfirmed' : 'managerPicks'}`)}
        />
      ) : (
        <ListRow icon={UsersRound} title={t('offers.detail.seatCount', { count: seats })} />
      )}
      {hourlyRateCents ? (
        <ListRow
          icon={Banknote}
          title={t('offers.detail.hourlyRate', {
            amount: formatMoney(hourlyRateCents, offer.currency),
          })}
          subtitle={breakText}
        />
      ) : (
        !!breakText && <ListRow icon={Coffee} title={breakText} />
      )}
    </ListGroup>
  );
}
