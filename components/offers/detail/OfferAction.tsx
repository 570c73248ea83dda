import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useCallPhone } from '@/hooks/use-call-phone';
import type { Offer } from '@/lib/api/generated';
import { formatPhone } from '@/lib/format/phone';
import { getOfferStage } from '@/lib/offers/offer-stage';

import { ActionCaption } from './ActionCaption';
import { ApplyButton } from './ApplyButton';
import { WithdrawButton } from './WithdrawButton';

interface OfferActionProps {
  offer: Offer;
  now: number;
  /** False while `offer` is a cached copy, which may lack its warnings. */
  isCurrent: boolean;
  hasRefreshFailed: boolean;
}

export function OfferAction({
  offer,
  now,
  isCurrent,
  hasRefreshFailed,
}: OfferActionProps): ReactElement {
  const { t } = useTranslation();
  const callPhone = useCallPhone();
  const { institutionPhone, timesheetId } = offer;
  const stage = getOfferStage(offer, now);

  switch (stage) {
    case 'open':
      return (
        <ApplyButton
          offer={offer}
          now={now}
          isCurrent={isCurrent}
          hasRefreshFailed={hasRefreshFailed}
        />
      );
    case 'applied':
    case 'cancellable':
      // The key closes a "withdraw" sheet when a selection arrives, since confirming it would then
      // cancel a confirmed shift.
      return <WithdrawButton key={stage} offer={offer} />;
    case 'committed':
      return (
        <>
          {!!institutionPhone && (
            <Button
              variant="secondary"
              icon={Phone}
              label={t('offers.cancel.call', { phone: formatPhone(institutionPhone) })}
              onPress={() => callPhone(institutionPhone)}
            />
          )}
          <ActionCaption text={t('offers.cancel.lateCaption')} />
        </>
      );
    case 'completed':
      return (
        <>
          <Button
            icon={ClipboardCheck}
            label={t('offers.timesheet.action')}
            disabled={!timesheetId}
            onPress={() => router.push(`/timesheet/${timesheetId}`)}
          />
          {!timesheetId && isCurrent && <ActionCaption text={t('offers.timesheet.waiting')} />}
        </>
      );
    case 'closed':
      return (
        <Button
          variant="secondary"
          label={t('offers.detail.seeOffers')}
          onPress={() => router.dismissTo('/offers')}
        />
      );
  }
}
