import type { ReactElement } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';

import type { FieldBinding } from '@/hooks/use-form';

import { FieldFrame } from './FieldFrame';
import { Input, type InputProps } from './Input';

export interface TextFieldProps extends Omit<InputProps, 'value' | 'onChangeText' | 'error'> {
  field: FieldBinding<string>;
  hint?: string;
}

/** The return key moves to the next field, unless `onSubmitEditing` gives it another action. */
export function TextField({ field, label, hint, ...inputProps }: TextFieldProps): ReactElement {
  const returnKeyProps: Partial<InputProps> = inputProps.onSubmitEditing
    ? { returnKeyType: 'done' }
    : {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => KeyboardController.setFocusTo('next'),
      };
  return (
    <FieldFrame label={label} hint={hint} error={field.error}>
      <Input
        label={label}
        value={field.value}
        error={field.error}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        {...(!inputProps.multiline && returnKeyProps)}
        {...inputProps}
      />
    </FieldFrame>
  );
}
