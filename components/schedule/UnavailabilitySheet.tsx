import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateRangeFields } from '@/components/form/DateRangeFields';
import { FormSheet } from '@/components/form/FormSheet';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useForm } from '@/hooks/use-form';
import { useSetUnavailability } from '@/hooks/use-schedule';
import { useToast } from '@/hooks/use-toast';
import { countDaysBetween } from '@/lib/format/wall-clock';
import { unavailableRangeSchema } from '@/lib/validation/date-range';

interface UnavailabilitySheetProps {
  visible: boolean;
  /** True marks the range as unavailable; false clears it. */
  unavailable: boolean;
  date: string;
  today: string;
  onClose: () => void;
}

export function UnavailabilitySheet({
  visible,
  unavailable,
  date,
  today,
  onClose,
}: UnavailabilitySheetProps): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const mutation = useSetUnavailability();
  const texts = unavailable ? 'timeOff.unavailability.mark' : 'timeOff.unavailability.clear';
  const form = useForm({
    schema: unavailableRangeSchema,
    initialValues: { from: date, to: date },
    onSubmit: async (range) => {
      await mutation.mutateAsync({ ...range, unavailable });
      showSuccess(t(`${texts}.done`, { count: countDaysBetween(range.from, range.to) + 1 }));
      onClose();
    },
  });
  const dayCount = form.isValid ? countDaysBetween(form.values.from, form.values.to) + 1 : 1;

  return (
    <FormSheet
      form={form}
      visible={visible}
      onClose={onClose}
      title={t(`${texts}.title`)}
      message={t(`${texts}.message`)}
      footer={<SubmitButton form={form} label={t(`${texts}.confirm`, { count: dayCount })} />}
    >
      <DateRangeFields form={form} minimumDate={today} />
    </FormSheet>
  );
}
