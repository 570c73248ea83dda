import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { useFormat } from '@/hooks/use-format';
import type { DateStyle } from '@/lib/format/formatter';
import type { DateTimeFieldProps } from '@/lib/services/date-time-field';
import { useServices } from '@/lib/services/services-context';

import { FieldFrame, useFieldBoxStyles } from './FieldFrame';
import { PickerValue } from './PickerValue';

interface TimeFieldProps {
  /** The value is `HH:MM` or `YYYY-MM-DD`, and `''` when there is none. */
  field: { value: string; error?: string; onChange: (value: string) => void };
  label: string;
  hint?: string;
  placeholder?: string;
  clearable?: boolean;
  disabled?: boolean;
}

type DateLimits = Pick<DateTimeFieldProps, 'minimumDate' | 'maximumDate'>;

interface DateFieldProps extends TimeFieldProps, DateLimits {
  dateStyle?: DateStyle;
}

export function TimeField(props: TimeFieldProps): ReactElement {
  return <PickerField {...props} mode="time" text={props.field.value || undefined} />;
}

export function DateField({ dateStyle, ...props }: DateFieldProps): ReactElement {
  const { formatDate } = useFormat();
  const { value } = props.field;
  return (
    <PickerField {...props} mode="date" text={value ? formatDate(value, dateStyle) : undefined} />
  );
}

interface PickerFieldProps extends TimeFieldProps, DateLimits {
  mode: DateTimeFieldProps['mode'];
  text: string | undefined;
}

function PickerField({
  field,
  label,
  hint,
  placeholder,
  clearable = false,
  text,
  ...pickerProps
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const { DateTimeField } = useServices();
  const styles = useFieldBoxStyles();
  const canClear = clearable && field.value !== '' && !pickerProps.disabled;
  const modeIcon = pickerProps.mode === 'date' ? Calendar : Clock;
  return (
    <FieldFrame label={label} hint={hint} error={field.error}>
      <View
        style={[
          styles.box,
          !!field.error && styles.invalid,
          pickerProps.disabled && styles.disabled,
        ]}
      >
        <DateTimeField
          {...pickerProps}
          label={label}
          value={field.value}
          valueText={text}
          onChange={field.onChange}
        >
          <PickerValue
            text={text}
            placeholder={placeholder}
            icon={canClear || pickerProps.disabled ? undefined : modeIcon}
          />
        </DateTimeField>
        {canClear && (
          <IconButton
            variant="plain"
            color="onSurfaceMuted"
            icon={X}
            label={t('common.clearField', { label })}
            onPress={() => field.onChange('')}
          />
        )}
      </View>
    </FieldFrame>
  );
}
