import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import UsersRound from 'lucide-react-native/icons/users-round';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useFormat } from '@/hooks/use-format';
import type { OfferForm } from '@/hooks/use-offer-form';
import { formatDuration } from '@/lib/format/durations';
import { amountCentsSchema, MAX_SEATS } from '@/lib/validation/offer';

import { PayFields } from './PayFields';

const SHEET_FIELD_NAMES = ['notes', 'hourlyRate', 'breakMinutes', 'weekdays', 'until'] as const;

interface BookingOptionsProps {
  form: OfferForm;
  currency: string;
  areTermsLocked: boolean;
  filledSeatCount?: number;
  /** Only a new offer can repeat. */
  recurrenceFields?: ReactNode;
}

export function BookingOptions({
  form,
  currency,
  areTermsLocked,
  filledSeatCount = 0,
  recurrenceFields,
}: BookingOptionsProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const sheetSummary = useSheetSummary(form, currency);
  const seats = form.getField('seats');
  const allowsInstantBooking = form.values.profession !== 'other';
  const sheetTitle = t(
    recurrenceFields ? 'managerOffers.form.moreWithRepeat' : 'managerOffers.form.more',
  );
  const sheetError = SHEET_FIELD_NAMES.map((name) => form.getField(name).error).find(Boolean);
  const filledHint =
    filledSeatCount > 0
      ? t('managerOffers.form.filledSeats', { count: filledSeatCount })
      : undefined;
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <>
      <ListGroup>
        <ListRow
          icon={UsersRound}
          title={t('managerOffers.form.seats')}
          subtitle={seats.error ?? filledHint}
          subtitleColor={seats.error ? 'danger' : undefined}
          action={
            <Stepper
              label={t('managerOffers.form.seats')}
              value={seats.value}
              min={Math.max(1, filledSeatCount)}
              max={MAX_SEATS}
              onChange={seats.onChange}
            />
          }
        />
        <SwitchRow
          icon={Zap}
          title={t('managerOffers.form.instantBooking')}
          subtitle={
            allowsInstantBooking
              ? t('managerOffers.form.instantHint', {
                  count: Math.max(1, seats.value - filledSeatCount),
                })
              : t('managerOffers.form.instantUnavailable')
          }
          value={form.values.instantBooking && allowsInstantBooking}
          disabled={!allowsInstantBooking}
          onValueChange={form.getField('instantBooking').onChange}
        />
        <ListRow
          icon={TextAlignStart}
          title={sheetTitle}
          subtitle={sheetError ?? sheetSummary}
          subtitleColor={sheetError ? 'danger' : undefined}
          onPress={() => {
            Keyboard.dismiss();
            setIsSheetOpen(true);
          }}
        />
      </ListGroup>
      <Sheet
        visible={isSheetOpen}
        title={sheetTitle}
        message={t('managerOffers.form.moreHint')}
        onClose={closeSheet}
        footer={<Button label={t('common.done')} onPress={closeSheet} />}
      >
        <PayFields form={form} currency={currency} areTermsLocked={areTermsLocked} />
        {recurrenceFields}
      </Sheet>
    </>
  );
}

/** Shows what the closed sheet holds, since a recent offer fills it without the manager looking. */
function useSheetSummary({ values }: OfferForm, currency: string): string {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const rateCents = amountCentsSchema.safeParse(values.hourlyRate).data;
  const parts = [
    values.notes.trim() && t('managerOffers.form.hasNotes'),
    rateCents && t('managerOffers.terms.rate', { amount: formatMoney(rateCents, currency) }),
    Number(values.breakMinutes) > 0 &&
      t('managerOffers.terms.break', { duration: formatDuration(Number(values.breakMinutes)) }),
    values.isRecurring &&
      values.until &&
      t('managerOffers.form.repeatsUntil', { date: formatDate(values.until, 'dayMonth') }),
  ];
  return parts.filter(Boolean).join(' · ');
}
