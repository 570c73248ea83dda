import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useWithdrawApplication } from '@/hooks/use-application';
import { useFormat } from '@/hooks/use-format';
import { useToast } from '@/hooks/use-toast';
import type { Offer } from '@/lib/api/generated';

import { ActionCaption } from './ActionCaption';
import { ShiftSummary } from './ShiftSummary';

/** Withdraws a pending application, or cancels a confirmed shift. */
export function WithdrawButton({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { showSuccess } = useToast();
  const withdrawal = useWithdrawApplication(offer.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const isConfirmedShift = offer.applicationStatus === 'selected';
  const texts = isConfirmedShift ? 'offers.cancel' : 'offers.withdraw';

  async function submitWithdrawal(): Promise<void> {
    const { status } = await withdrawal.mutateAsync();
    setIsConfirming(false);
    showSuccess(t(status === 'cancelled' ? 'offers.cancel.done' : 'offers.withdraw.done'));
  }

  return (
    <>
      <Button
        label={t(`${texts}.action`)}
        variant={isConfirmedShift ? 'dangerSecondary' : 'secondary'}
        requiresNetwork
        onPress={() => {
          withdrawal.reset();
          setIsConfirming(true);
        }}
      />
      {!!offer.cancellationDeadline && (
        <ActionCaption
          text={t('offers.cancel.caption', {
            deadline: formatDateTime(offer.cancellationDeadline),
          })}
        />
      )}
      <ConfirmSheet
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t(`${texts}.title`)}
        message={t(`${texts}.message`)}
        confirmLabel={t(`${texts}.confirm`)}
        cancelLabel={t(`${texts}.keep`)}
        destructive
        error={withdrawal.error}
        onConfirm={submitWithdrawal}
      >
        <ShiftSummary offer={offer} />
      </ConfirmSheet>
    </>
  );
}
