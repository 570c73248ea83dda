import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/use-format';
import type { ScheduleMonth } from '@/lib/api/generated';
import { getWallMonth, listMonthWeeks } from '@/lib/format/months';
import { dayMarks, listDayMarks } from '@/lib/schedule/day-marks';
import { createStyles, durationsMs, spacing } from '@/lib/theme';

import { CalendarDay } from './CalendarDay';
import { DayMarkBar } from './DayMarkBar';
import { MonthSwitcher } from './MonthSwitcher';

const SATURDAY_INDEX = 5;

interface MonthCalendarProps {
  /** Undefined while it loads: the grid is then shown without marks. */
  scheduleMonth: ScheduleMonth | undefined;
  today: string;
  selectedDate: string;
  onSelectDate: (date: string) => void;
  onChangeMonth: (monthCount: number) => void;
}

export function MonthCalendar({
  scheduleMonth,
  today,
  selectedDate,
  onSelectDate,
  onChangeMonth,
}: MonthCalendarProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const styles = useStyles();
  const month = getWallMonth(selectedDate);
  const weeks = listMonthWeeks(month);

  return (
    <Card padded={false}>
      <View style={styles.header}>
        <MonthSwitcher month={month} color="onBrand" onStep={onChangeMonth} />
        <View aria-hidden style={styles.weekdays}>
          {weeks[0]?.map((date) => (
            <Text
              key={date}
              variant="eyebrow"
              color="onBrandMuted"
              align="center"
              maxFontSizeMultiplier={1.1}
              style={styles.cell}
            >
              {formatDate(date, 'weekday').replace('.', '')}
            </Text>
          ))}
        </View>
      </View>
      <Animated.View key={month} entering={FadeIn.duration(durationsMs.short)}>
        {weeks.map((week) => (
          <View key={week[0]} style={styles.week}>
            {week.map((date, index) => (
              <View key={date} style={[styles.cell, index >= SATURDAY_INDEX && styles.weekend]}>
                {getWallMonth(date) === month && (
                  <CalendarDay
                    date={date}
                    marks={scheduleMonth ? listDayMarks(scheduleMonth, date) : []}
                    isToday={date === today}
                    isSelected={date === selectedDate}
                    onPress={() => onSelectDate(date)}
                  />
                )}
              </View>
            ))}
          </View>
        ))}
      </Animated.View>
      <Row aria-hidden wrap style={styles.legend}>
        {dayMarks.map((mark) => (
          <Row key={mark} gap="xs">
            <DayMarkBar mark={mark} />
            <Text variant="caption" color="onSurfaceMuted">
              {t(`schedule.marks.${mark}`)}
            </Text>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { backgroundColor: colors.brand },
  weekdays: { flexDirection: 'row', paddingBottom: spacing.sm },
  week: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.outlineVariant },
  cell: { flex: 1 },
  weekend: { backgroundColor: colors.surfaceVariant },
  legend: { columnGap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: 10 },
}));
