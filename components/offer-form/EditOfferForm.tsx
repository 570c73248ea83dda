import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardGuard } from '@/components/form/DiscardGuard';
import { FormError } from '@/components/form/FormError';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { useNow } from '@/hooks/use-now';
import { useOfferForm } from '@/hooks/use-offer-form';
import { useOfferEdit } from '@/hooks/use-save-offer';
import { useToast } from '@/hooks/use-toast';
import type { Institution, Offer } from '@/lib/api/generated';
import { createEditValues, getWallClock } from '@/lib/manager-offers/form-values';
import { hasActiveApplicants, isOfferEditable } from '@/lib/manager-offers/offer-state';
import { navigateBack } from '@/lib/navigation';

import { BookingOptions } from './BookingOptions';
import { OfferFormHeader } from './OfferFormHeader';
import { PublishActions } from './PublishActions';
import { ShiftFields } from './ShiftFields';

interface EditOfferFormProps {
  institution: Institution;
  offer: Offer;
}

export function EditOfferForm({ institution, offer }: EditOfferFormProps): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const now = useNow();
  const [initialOffer] = useState(offer);
  const saveEdit = useOfferEdit(initialOffer);
  const isDraft = initialOffer.status === 'draft';
  const isEditable = isOfferEditable(offer, now);
  // Locking on a live update would leave edits that can be neither saved nor reverted.
  const areTermsLocked = hasActiveApplicants(initialOffer);

  const form = useOfferForm(createEditValues(initialOffer), async ({ fields }, shouldPublish) => {
    await saveEdit(fields, shouldPublish);
    showSuccess(t(shouldPublish ? 'managerOffers.published' : 'common.saved'));
    navigateBack(`/manager/offer/${offer.id}`);
  });

  const saveActions = (
    <>
      <FormError form={form} />
      <Button label={t('common.save')} disabled={!isEditable} requiresNetwork onPress={form.save} />
    </>
  );
  return (
    <Screen
      header={<OfferFormHeader title={t('managerOffers.editOffer')} />}
      footer={isDraft ? <PublishActions form={form} /> : saveActions}
      footerCaption={
        isEditable && hasActiveApplicants(offer)
          ? t('managerOffers.form.applicantsNotified')
          : undefined
      }
    >
      <OfflineBanner />
      {!isEditable && <Banner tone="warning" message={t('managerOffers.form.notEditable')} />}
      {isEditable && hasActiveApplicants(offer) && (
        <Banner icon={Lock} message={t('errors.codes.offer_has_applicants')} />
      )}
      <ShiftFields
        form={form}
        today={getWallClock(institution.utcOffsetMinutes, now).date}
        areTermsLocked={areTermsLocked}
      />
      <BookingOptions
        form={form}
        currency={offer.hourlyRateCents ? offer.currency : institution.currency}
        areTermsLocked={areTermsLocked}
        filledSeatCount={offer.filled}
      />
      <DiscardGuard form={form} />
    </Screen>
  );
}
