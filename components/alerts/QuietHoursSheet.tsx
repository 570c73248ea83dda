import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TimeField } from '@/components/form/DateTimeFields';
import { FieldRow } from '@/components/form/FieldRow';
import { FormSheet } from '@/components/form/FormSheet';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useForm } from '@/hooks/use-form';
import { useToast } from '@/hooks/use-toast';
import type { QuietHours } from '@/lib/api/generated';
import { quietHoursSchema } from '@/lib/validation/quiet-hours';

interface QuietHoursSheetProps {
  visible: boolean;
  quietHours: QuietHours;
  onSave: (quietHours: QuietHours) => Promise<unknown>;
  onClose: () => void;
}

export function QuietHoursSheet({
  visible,
  quietHours,
  onSave,
  onClose,
}: QuietHoursSheetProps): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const form = useForm({
    schema: quietHoursSchema,
    initialValues: quietHours,
    onSubmit: async (values) => {
      await onSave(values);
      showSuccess(t('common.saved'));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      visible={visible}
      onClose={onClose}
      title={t('timeOff.quietHours.title')}
      message={t('timeOff.quietHours.message')}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      <FieldRow>
        <TimeField field={form.getField('startTime')} label={t('timeOff.quietHours.start')} />
        <TimeField field={form.getField('endTime')} label={t('timeOff.quietHours.end')} />
      </FieldRow>
    </FormSheet>
  );
}
