import Banknote from 'lucide-react-native/icons/banknote';
import Calendar from 'lucide-react-native/icons/calendar';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfferNotes } from '@/components/offers/OfferNotes';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useFormat } from '@/hooks/use-format';
import { useUpdateOffer } from '@/hooks/use-managed-offers';
import { useToast } from '@/hooks/use-toast';
import type { Offer } from '@/lib/api/generated';
import { formatDuration } from '@/lib/format/durations';
import { capitalizeFirstLetter } from '@/lib/format/names';
import { isOfferEditable, isOfferLive } from '@/lib/manager-offers/offer-state';

export function OfferTerms({ offer, now }: { offer: Offer; now: number }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatRelativeTime } = useFormat();
  const timing = [
    formatDuration(offer.durationMinutes),
    offer.breakMinutes > 0 &&
      t('managerOffers.terms.break', { duration: formatDuration(offer.breakMinutes) }),
    isOfferLive(offer, now) &&
      t('managerOffers.terms.starts', { time: formatRelativeTime(offer.start, now) }),
  ];
  return (
    <>
      <SectionHeader title={t('managerOffers.terms.title')} />
      <ListGroup>
        {isOfferEditable(offer, now) && offer.profession !== 'other' && (
          <InstantBookingRow offer={offer} />
        )}
        <ListRow
          icon={Calendar}
          title={capitalizeFirstLetter(formatDate(offer.start, 'long'))}
          subtitle={timing.filter(Boolean).join(' · ')}
        />
        {offer.hourlyRateCents !== undefined && (
          <ListRow
            icon={Banknote}
            title={t('managerOffers.terms.rate', {
              amount: formatMoney(offer.hourlyRateCents, offer.currency),
            })}
          />
        )}
      </ListGroup>
      <OfferNotes notes={offer.notes} />
    </>
  );
}

function InstantBookingRow({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation();
  const { showSuccess, showError } = useToast();
  const update = useUpdateOffer(offer.id);

  async function saveInstantBooking(instantBooking: boolean): Promise<void> {
    try {
      await update.mutateAsync({ instantBooking });
      showSuccess(
        t(instantBooking ? 'managerOffers.terms.instantOn' : 'managerOffers.terms.instantOff'),
      );
    } catch (error) {
      showError(error);
    }
  }

  return (
    <SwitchRow
      icon={Zap}
      title={t('managerOffers.form.instantBooking')}
      subtitle={t('managerOffers.terms.instantHint')}
      value={update.isPending ? Boolean(update.variables.instantBooking) : offer.instantBooking}
      disabled={update.isPending}
      requiresNetwork
      onValueChange={(value) => void saveInstantBooking(value)}
    />
  );
}
