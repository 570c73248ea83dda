import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { createStyles, sizes, spacing, useTheme } from '@/lib/theme';

import { useFieldBoxStyles } from './FieldFrame';

export interface InputProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  error?: string;
  icon?: LucideIcon;
  /** A button or a unit at the end of the box. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A text box that is not bound to a form, such as a search box. */
export function Input({
  label,
  error,
  icon,
  accessory,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: InputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const boxStyles = useFieldBoxStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        boxStyles.box,
        isFocused && boxStyles.focused,
        !!error && boxStyles.invalid,
        inputProps.readOnly && boxStyles.disabled,
      ]}
    >
      {icon && (
        <View style={styles.icon}>
          <Icon icon={icon} size={18} color="onSurfaceMuted" />
        </View>
      )}
      <TextInput
        aria-label={label}
        accessibilityHint={error}
        placeholderTextColor={colors.onSurfaceMuted}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={2}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
        {...inputProps}
      />
      {accessory}
    </View>
  );
}

const useStyles = createStyles(({ colors, typography }) => ({
  // No line height: on iOS it pushes the text of a single-line input off centre.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    fontFamily: typography.bodyLarge.fontFamily,
    fontSize: typography.bodyLarge.fontSize,
    color: colors.onSurface,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, maxHeight: 200, paddingTop: spacing.md, textAlignVertical: 'top' },
  icon: { marginLeft: 14, marginRight: -spacing.xs },
}));
