import type { ReactElement } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';

import { useDisplaySize } from '@/hooks/use-display-size';
import type { FieldBinding } from '@/hooks/use-form';

import { FieldFrame } from './FieldFrame';
import { Input, type InputProps } from './Input';

export interface TextFieldProps extends Omit<InputProps, 'value' | 'onChangeText' | 'error'> {
  field: FieldBinding<string>;
  hint?: string;
}

/** The return key moves to the next field, unless `onSubmitEditing` gives it another action. */
export function TextField({
  field,
  label,
  hint,
  placeholder,
  ...inputProps
}: TextFieldProps): ReactElement {
  // A placeholder is clipped to the box, so at large text sizes it is shown as a hint, which wraps.
  const { hasLargeText } = useDisplaySize();
  const placeholderHint = hasLargeText ? placeholder : undefined;
  const returnKeyProps: Partial<InputProps> = inputProps.onSubmitEditing
    ? { returnKeyType: 'done' }
    : {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => KeyboardController.setFocusTo('next'),
      };
  return (
    <FieldFrame label={label} hint={hint ?? placeholderHint} error={field.error}>
      <Input
        label={label}
        value={field.value}
        placeholder={hasLargeText ? undefined : placeholder}
        error={field.error}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        {...(!inputProps.multiline && returnKeyProps)}
        {...inputProps}
      />
    </FieldFrame>
  );
}
