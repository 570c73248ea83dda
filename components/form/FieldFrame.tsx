import type { ReactElement, ReactNode } from 'react';

import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { createStyles, radius, sizes, spacing } from '@/lib/theme';

interface FieldFrameProps {
  label: string;
  hint?: string;
  /** A translated message; it replaces the hint. */
  error?: string;
}

/** The label above a control and the message under it. The control names itself with the label. */
export function FieldFrame({
  label,
  hint,
  error,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="eyebrow" aria-hidden style={{ marginBottom: spacing.xxs }}>
        {label}
      </Text>
      {children}
      {!!error && (
        <Text variant="bodySmall" weight="medium" color="danger" role="alert">
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text variant="caption" color="onSurfaceMuted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

export const useFieldBoxStyles = createStyles(({ colors }) => ({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.sm,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  disabled: { borderColor: colors.outlineVariant, backgroundColor: colors.surfaceVariant },
}));
