import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardGuard } from '@/components/form/DiscardGuard';
import { Button } from '@/components/ui/Button';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { useNow } from '@/hooks/use-now';
import { useOfferForm } from '@/hooks/use-offer-form';
import { useOfferCreation } from '@/hooks/use-save-offer';
import { useToast } from '@/hooks/use-toast';
import type { Institution, Offer } from '@/lib/api/generated';
import {
  createBlankValues,
  createDuplicateValues,
  getWallClock,
} from '@/lib/manager-offers/form-values';

import { BookingOptions } from './BookingOptions';
import { OfferFormHeader } from './OfferFormHeader';
import { PublishActions } from './PublishActions';
import { RecentOfferChips } from './RecentOfferChips';
import { RecurrenceFields } from './RecurrenceFields';
import { ShiftFields } from './ShiftFields';

interface NewOfferFormProps {
  institution: Institution;
  /** The offer to duplicate. */
  sourceOffer?: Offer;
}

export function NewOfferForm({ institution, sourceOffer }: NewOfferFormProps): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const { createOffer, hasUnconfirmedAttempt } = useOfferCreation();
  const [isSeriesOutdated, setIsSeriesOutdated] = useState(false);
  const now = useNow();
  const { utcOffsetMinutes, currency } = institution;
  const today = getWallClock(utcOffsetMinutes, now).date;
  const [initialValues] = useState(() =>
    sourceOffer
      ? createDuplicateValues(sourceOffer, utcOffsetMinutes, now)
      : createBlankValues(today),
  );

  function openOfferList(): void {
    setIsSeriesOutdated(false);
    router.dismissTo('/manager/offers');
  }

  const form = useOfferForm(initialValues, async (submission, shouldPublish) => {
    const result = await createOffer(submission, shouldPublish);
    if (result.kind === 'offer') {
      const { id, status } = result.offer;
      showSuccess(t(status === 'draft' ? 'managerOffers.draftSaved' : 'managerOffers.published'));
      router.replace(`/manager/offer/${id}`);
    } else if (result.isOutdated) {
      setIsSeriesOutdated(true);
    } else {
      showSuccess(t('managerOffers.seriesPublished', { count: result.offerCount }));
      openOfferList();
    }
  });

  return (
    <Screen
      header={<OfferFormHeader title={t('managerOffers.newOffer')} />}
      footer={<PublishActions form={form} />}
    >
      <OfflineBanner />
      {!sourceOffer && <RecentOfferChips form={form} utcOffsetMinutes={utcOffsetMinutes} />}
      <ShiftFields form={form} today={today} areTermsLocked={false} />
      <BookingOptions
        form={form}
        currency={currency}
        areTermsLocked={false}
        recurrenceFields={
          <RecurrenceFields form={form} today={today} isToggleLocked={hasUnconfirmedAttempt} />
        }
      />
      <Sheet
        visible={isSeriesOutdated}
        title={t('managerOffers.form.seriesOutdatedTitle')}
        message={t('managerOffers.form.seriesOutdatedMessage')}
        onClose={() => setIsSeriesOutdated(false)}
        footer={<Button label={t('managerOffers.form.seeOffers')} onPress={openOfferList} />}
      />
      <DiscardGuard form={form} />
    </Screen>
  );
}
