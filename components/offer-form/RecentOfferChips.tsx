import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FilterChip, FilterChipRow } from '@/components/ui/FilterChip';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useRecentOffers } from '@/hooks/use-managed-offers';
import type { OfferForm } from '@/hooks/use-offer-form';
import type { Offer } from '@/lib/api/generated';
import { getWallTime } from '@/lib/format/wall-clock';
import { createRepeatValues } from '@/lib/manager-offers/form-values';

interface RecentOfferChipsProps {
  form: OfferForm;
  utcOffsetMinutes: number;
}

function formatShortLabel(offer: Offer): string {
  return `${offer.department} ${getWallTime(offer.start)}`;
}

export function RecentOfferChips({
  form,
  utcOffsetMinutes,
}: RecentOfferChipsProps): ReactElement | null {
  const { t } = useTranslation();
  const offers = useRecentOffers().data ?? [];
  const [offerToConfirm, setOfferToConfirm] = useState<Offer>();
  const { department, profession, startTime, isRecurring, weekdays, until } = form.values;

  function formatLabel(offer: Offer): string {
    const label = formatShortLabel(offer);
    const isAmbiguous = offers.some(
      (other) => other !== offer && formatShortLabel(other) === label,
    );
    return isAmbiguous ? `${label} · ${t(`common.profession.${offer.profession}`)}` : label;
  }

  function fillForm(offer: Offer): void {
    setOfferToConfirm(undefined);
    const values = createRepeatValues(offer, utcOffsetMinutes, Date.now());
    form.reset({ ...values, isRecurring, weekdays, until });
  }

  if (offers.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('managerOffers.form.recent')} />
      <FilterChipRow>
        {offers.map((offer) => (
          <FilterChip
            key={offer.id}
            label={formatLabel(offer)}
            selected={
              offer.department === department &&
              offer.profession === profession &&
              getWallTime(offer.start) === startTime
            }
            onPress={() => (form.hasUnsavedChanges ? setOfferToConfirm(offer) : fillForm(offer))}
          />
        ))}
      </FilterChipRow>
      <ConfirmSheet
        visible={offerToConfirm !== undefined}
        title={t('managerOffers.form.replaceTitle')}
        message={t('managerOffers.form.replaceMessage')}
        confirmLabel={t('managerOffers.form.replace')}
        cancelLabel={t('common.form.keepEditing')}
        requiresNetwork={false}
        onConfirm={() => offerToConfirm && fillForm(offerToConfirm)}
        onClose={() => setOfferToConfirm(undefined)}
      />
    </>
  );
}
