import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/hooks/use-format';
import { playSelectionHaptic } from '@/lib/haptics';
import type { DayMark } from '@/lib/schedule/day-marks';
import { createStyles, spacing } from '@/lib/theme';

import { DayMarkBar } from './DayMarkBar';

const DISC_SIZE = 30;

interface CalendarDayProps {
  date: string;
  marks: DayMark[];
  isToday: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function CalendarDay({
  date,
  marks,
  isToday,
  isSelected,
  onPress,
}: CalendarDayProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const styles = useStyles();
  const labelParts = [
    formatDate(date, 'long'),
    ...(isToday ? [t('common.time.today')] : []),
    ...marks.map((mark) => t(`schedule.marks.${mark}`)),
  ];
  return (
    <Touchable
      role="radio"
      aria-label={labelParts.join(', ')}
      aria-checked={isSelected}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={styles.day}
    >
      <View style={[styles.disc, isToday && styles.today, isSelected && styles.selected]}>
        <Text
          weight={isToday || isSelected ? 'bold' : 'medium'}
          color={isSelected ? 'onPrimary' : 'onSurface'}
          maxFontSizeMultiplier={1.3}
          style={marks.includes('unavailable') && styles.unavailable}
        >
          {Number(date.slice(-2))}
        </Text>
      </View>
      <Row gap="xxs">
        {marks.map((mark) => (
          <DayMarkBar key={mark} mark={mark} isNarrow={marks.length > 1} />
        ))}
      </Row>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  day: { minHeight: 49, alignItems: 'center', gap: spacing.xxs, paddingTop: spacing.xs },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DISC_SIZE / 2,
  },
  today: { borderWidth: 2, borderColor: colors.primary },
  selected: { backgroundColor: colors.primary },
  unavailable: { textDecorationLine: 'line-through' },
}));
