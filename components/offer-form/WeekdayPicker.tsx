import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { FieldFrame } from '@/components/form/FieldFrame';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { FieldBinding } from '@/hooks/use-form';
import { useFormat } from '@/hooks/use-format';
import { playSelectionHaptic } from '@/lib/haptics';
import { getSampleDate, ISO_WEEKDAYS, toggleWeekday } from '@/lib/manager-offers/recurrence';
import { createStyles, radius, sizes, spacing } from '@/lib/theme';

/** In a narrower window, seven days on one line would be smaller than a touch target. */
const MIN_ONE_LINE_WIDTH = 360;

interface WeekdayPickerProps {
  field: FieldBinding<number[]>;
  label: string;
}

export function WeekdayPicker({ field, label }: WeekdayPickerProps): ReactElement {
  const { formatDate } = useFormat();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const fitsOneLine = width / Math.max(1, fontScale) >= MIN_ONE_LINE_WIDTH;
  const dayWidth = fitsOneLine ? styles.oneOfSeven : styles.oneOfFour;
  return (
    <FieldFrame label={label} error={field.error}>
      <Row gap="xs" wrap role="group" aria-label={label}>
        {ISO_WEEKDAYS.map((weekday) => {
          const isSelected = field.value.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-checked={isSelected}
              aria-label={formatDate(getSampleDate(weekday), 'weekdayLong')}
              hitSlop={spacing.xxs}
              onPress={() => {
                playSelectionHaptic();
                field.onChange(toggleWeekday(field.value, weekday));
              }}
              style={[styles.day, dayWidth, isSelected && styles.selectedDay]}
            >
              <Text
                variant="bodySmall"
                weight="semibold"
                color={isSelected ? 'onPrimary' : 'onSurface'}
              >
                {formatDate(getSampleDate(weekday), 'weekday')}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </FieldFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  oneOfSeven: { flex: 1 },
  oneOfFour: { width: '23.5%' },
  day: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.sm,
  },
  selectedDay: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
