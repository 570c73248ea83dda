import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { opacity, sizes, spacing } from '@/lib/theme';

import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  action?: { label: string; onPress: () => void; disabled?: boolean };
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps): ReactElement {
  return (
    <Row
      wrap
      gap="xs"
      justify="space-between"
      style={action ? styles.headerWithAction : styles.header}
    >
      <Text variant="eyebrow" role="heading" aria-level={2}>
        {title}
      </Text>
      {!!detail && (
        <Text variant="caption" color="onSurfaceMuted" align="right">
          {detail}
        </Text>
      )}
      {action && (
        <Touchable
          disabled={action.disabled}
          onPress={() => action.onPress()}
          style={[styles.action, action.disabled && styles.disabled]}
        >
          <Text variant="bodySmall" weight="semibold" color="accent" align="right">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

// The negative margins put a header closer to its section than the screen's gap would.
const styles = StyleSheet.create({
  header: { marginTop: spacing.xs, marginBottom: -spacing.xs, paddingHorizontal: spacing.xxs },
  headerWithAction: {
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
    paddingHorizontal: spacing.xxs,
  },
  action: {
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  disabled: { opacity: opacity.disabled },
});
