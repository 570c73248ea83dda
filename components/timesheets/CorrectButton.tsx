import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TimeField } from '@/components/form/DateTimeFields';
import { FieldRow } from '@/components/form/FieldRow';
import { FormSheet } from '@/components/form/FormSheet';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { useForm } from '@/hooks/use-form';
import { useCorrectTimesheet } from '@/hooks/use-timesheets';
import { useToast } from '@/hooks/use-toast';
import type { Timesheet } from '@/lib/api/generated';
import { formatTimeRange, getWallTime } from '@/lib/format/wall-clock';
import { timesheetCorrectionSchema } from '@/lib/validation/timesheet-correction';

interface CorrectButtonProps extends Omit<ButtonProps, 'onPress'> {
  timesheet: Timesheet;
}

export function CorrectButton({ timesheet, ...buttonProps }: CorrectButtonProps): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const correction = useCorrectTimesheet(timesheet.id);
  const [isOpen, setIsOpen] = useState(false);
  const savedValues = {
    startTime: getWallTime(timesheet.start),
    endTime: getWallTime(timesheet.end),
    breakMinutes: String(timesheet.breakMinutes),
  };
  const form = useForm({
    schema: timesheetCorrectionSchema,
    initialValues: savedValues,
    onSubmit: async (body) => {
      await correction.mutateAsync(body);
      showSuccess(t('timesheets.correction.done'));
      setIsOpen(false);
    },
  });

  return (
    <>
      <Button
        icon={Pencil}
        requiresNetwork
        {...buttonProps}
        onPress={() => {
          form.reset(savedValues);
          setIsOpen(true);
        }}
      />
      <FormSheet
        form={form}
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('timesheets.correction.title')}
        message={t('timesheets.facts.planned', {
          times: formatTimeRange(timesheet.plannedStart, timesheet.plannedEnd),
        })}
        footer={<SubmitButton form={form} label={t('common.save')} />}
      >
        <FieldRow>
          <TimeField field={form.getField('startTime')} label={t('timesheets.correction.start')} />
          <TimeField field={form.getField('endTime')} label={t('timesheets.correction.end')} />
        </FieldRow>
        <TextField
          field={form.getField('breakMinutes')}
          label={t('timesheets.correction.break')}
          keyboardType="number-pad"
          selectTextOnFocus
          onSubmitEditing={form.submit}
        />
      </FormSheet>
    </>
  );
}
