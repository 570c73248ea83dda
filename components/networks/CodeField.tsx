import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TextField, type TextFieldProps } from '@/components/form/TextField';
import { typography } from '@/lib/theme';

/** The longest code that the API accepts, spaces included. */
const MAX_INPUT_LENGTH = 40;

export function CodeField(props: TextFieldProps): ReactElement {
  return (
    <TextField
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      maxLength={MAX_INPUT_LENGTH}
      style={styles.code}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  code: { ...typography.title, minHeight: 64, letterSpacing: 4, textAlign: 'center' },
});
