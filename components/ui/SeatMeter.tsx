import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, useTheme } from '@/lib/theme';

import { Row } from './Stack';
import { Text } from './Text';

interface SeatMeterProps {
  seats: number;
  filled: number;
  onBrand?: boolean;
}

export function SeatMeter({ seats, filled, onBrand = false }: SeatMeterProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const filledColor = onBrand ? colors.brandSuccess : colors.success;
  const emptyColor = onBrand ? colors.brandTrack : colors.outlineVariant;
  return (
    <Row gap="md">
      <Row gap="xxs" fill aria-hidden>
        {Array.from({ length: seats }, (_, index) => (
          <View
            key={index}
            style={[styles.seat, { backgroundColor: index < filled ? filledColor : emptyColor }]}
          />
        ))}
      </Row>
      <Text variant="caption" weight="semibold" color={onBrand ? 'onBrandMuted' : 'onSurfaceMuted'}>
        {t('common.seatsFilled', { count: filled, seats })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ seat: { flex: 1, height: 6, borderRadius: radius.full } });
