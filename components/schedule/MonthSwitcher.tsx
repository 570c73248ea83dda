import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/use-format';
import { getFirstDateOfMonth } from '@/lib/format/months';
import { spacing } from '@/lib/theme';

interface MonthSwitcherProps {
  month: string;
  /** Receives -1 or 1. */
  onStep: (monthCount: number) => void;
  hasNextMonth?: boolean;
  color?: 'onSurface' | 'onBrand';
}

export function MonthSwitcher({
  month,
  onStep,
  hasNextMonth = true,
  color = 'onSurface',
}: MonthSwitcherProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  return (
    <Row justify="space-between" style={styles.row}>
      <IconButton
        variant="plain"
        color={color}
        icon={ChevronLeft}
        label={t('schedule.previousMonth')}
        onPress={() => onStep(-1)}
      />
      <Text
        variant="subheading"
        color={color}
        role="heading"
        aria-level={2}
        aria-live="polite"
        style={styles.title}
      >
        {formatDate(getFirstDateOfMonth(month), 'monthYear')}
      </Text>
      <IconButton
        variant="plain"
        color={color}
        icon={ChevronRight}
        label={t('schedule.nextMonth')}
        disabled={!hasNextMonth}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.xs },
  title: { textTransform: 'capitalize', paddingVertical: spacing.sm },
});
