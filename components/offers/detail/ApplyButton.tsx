import type { ParseKeys } from 'i18next';
import Zap from 'lucide-react-native/icons/zap';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useApplyToOffer } from '@/hooks/use-application';
import { useIsOnline } from '@/hooks/use-is-online';
import { useToast } from '@/hooks/use-toast';
import type { Offer } from '@/lib/api/generated';
import { CANCELLATION_NOTICE_MS } from '@/lib/offers/offer-stage';

import { ActionCaption } from './ActionCaption';
import { ShiftSummary } from './ShiftSummary';

function getCaptionKey(offer: Offer): ParseKeys {
  if (offer.hasShiftOverlap) return 'offers.apply.overlapCaption';
  if (offer.confirmsInstantly ?? offer.instantBooking) return 'offers.apply.instantCaption';
  if (offer.instantBooking) return 'offers.apply.reviewCaption';
  const hasRestWarning = offer.warnings?.some((warning) => warning !== 'document_expired');
  return hasRestWarning ? 'offers.apply.restCaption' : 'offers.apply.caption';
}

interface ApplyButtonProps {
  offer: Offer;
  now: number;
  isCurrent: boolean;
  hasRefreshFailed: boolean;
}

export function ApplyButton({
  offer,
  now,
  isCurrent,
  hasRefreshFailed,
}: ApplyButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { showSuccess, showError } = useToast();
  const applyMutation = useApplyToOffer(offer.id);
  const [isBooking, setIsBooking] = useState(false);
  const isCancellable = Date.parse(offer.start) - now >= CANCELLATION_NOTICE_MS;
  const staleCaptionKey = hasRefreshFailed
    ? 'offers.apply.refreshCaption'
    : 'offers.apply.checkingCaption';

  async function submitApplication(): Promise<void> {
    try {
      const { status } = await applyMutation.mutateAsync();
      if (status === 'applied') {
        showSuccess(t(isBooking ? 'offers.apply.sentInstead' : 'offers.apply.sent'));
      }
    } catch (error) {
      // A refusal may replace this button with another action, so the message must outlive it.
      showError(error);
    }
    setIsBooking(false);
  }

  return (
    <>
      <Button
        label={t('offers.apply.action')}
        icon={offer.confirmsInstantly ? Zap : undefined}
        requiresNetwork
        disabled={!isCurrent || offer.hasShiftOverlap}
        onPress={offer.confirmsInstantly ? () => setIsBooking(true) : submitApplication}
      />
      {isOnline && <ActionCaption text={t(isCurrent ? getCaptionKey(offer) : staleCaptionKey)} />}
      <ConfirmSheet
        visible={isBooking}
        onClose={() => setIsBooking(false)}
        title={t('offers.booking.title')}
        message={t('offers.booking.message')}
        confirmLabel={t('offers.booking.confirm')}
        onConfirm={submitApplication}
      >
        <ShiftSummary offer={offer} />
        <Banner
          tone={isCancellable ? 'accent' : 'warning'}
          message={t(`offers.booking.${isCancellable ? 'cancellable' : 'notCancellable'}`)}
        />
      </ConfirmSheet>
    </>
  );
}
