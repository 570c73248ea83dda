import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/lib/theme';

interface PickerValueProps {
  text: string | undefined;
  placeholder?: string;
  icon?: LucideIcon;
}

/** The inside of a field that opens a picker. */
export function PickerValue({ text, placeholder, icon }: PickerValueProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="xs" justify="space-between" style={styles.value}>
      <Text variant="bodyLarge" color={text ? 'onSurface' : 'onSurfaceMuted'}>
        {text ?? placeholder ?? t('common.form.choose')}
      </Text>
      {icon && <Icon icon={icon} size={18} color="onSurfaceMuted" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  value: {
    flexGrow: 1,
    flexShrink: 1,
    paddingLeft: 14,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
});
