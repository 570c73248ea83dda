import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { type Option, OptionSheet } from '@/components/ui/OptionSheet';
import { Touchable } from '@/components/ui/Touchable';

import { FieldFrame, useFieldBoxStyles } from './FieldFrame';
import { PickerValue } from './PickerValue';

interface SelectFieldProps<Value> {
  field: { value: Value | ''; error?: string; onChange: (value: Value) => void };
  label: string;
  options: readonly Option<Value>[];
  hint?: string;
  placeholder?: string;
  disabled?: boolean;
}

export function SelectField<Value extends string | number>({
  field,
  label,
  options,
  hint,
  placeholder,
  disabled,
}: SelectFieldProps<Value>): ReactElement {
  const styles = useFieldBoxStyles();
  const [isOpen, setIsOpen] = useState(false);
  const selected = options.find((option) => option.value === field.value);
  return (
    <FieldFrame label={label} hint={hint} error={field.error}>
      <Touchable
        aria-label={selected ? `${label}, ${selected.label}` : label}
        accessibilityHint={field.error}
        disabled={disabled}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
        style={[styles.box, !!field.error && styles.invalid, disabled && styles.disabled]}
      >
        <PickerValue
          text={selected?.label}
          placeholder={placeholder}
          icon={disabled ? undefined : ChevronDown}
        />
      </Touchable>
      <OptionSheet
        visible={isOpen}
        title={label}
        options={options}
        value={selected?.value ?? null}
        onSelect={field.onChange}
        onClose={() => setIsOpen(false)}
      />
    </FieldFrame>
  );
}
