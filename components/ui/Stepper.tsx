import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { playSelectionHaptic } from '@/lib/haptics';
import { spacing } from '@/lib/theme';

import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

interface StepperProps {
  /** Names the quantity in the labels of the two buttons. */
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, min, max, onChange }: StepperProps): ReactElement {
  const { t } = useTranslation();

  function changeBy(difference: number): void {
    playSelectionHaptic();
    onChange(Math.min(max, Math.max(min, value + difference)));
  }

  return (
    <Row gap="xs">
      <IconButton
        icon={Minus}
        label={t('common.decrease', { label })}
        disabled={value <= min}
        onPress={() => changeBy(-1)}
      />
      <Text variant="heading" align="center" tabular aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon={Plus}
        label={t('common.increase', { label })}
        disabled={value >= max}
        onPress={() => changeBy(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: spacing.xxl } });
