import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/use-format';
import type { TimesheetSummary, TimesheetWeek } from '@/lib/api/generated';
import { formatDuration } from '@/lib/format/durations';
import { createStyles, spacing } from '@/lib/theme';

const BAR_HEIGHT = 72;
const MIN_SEGMENT_HEIGHT = 3;

function formatDayRange({ from, to }: TimesheetWeek): string {
  const [firstDay, lastDay] = [from, to].map((date) => Number(date.slice(-2)));
  return firstDay === lastDay ? `${firstDay}` : `${firstDay}–${lastDay}`;
}

/** Approved hours by week, with the night hours stacked on the day hours. */
export function WeekChart({ summary }: { summary: TimesheetSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const styles = useStyles();
  const maximumMinutes = Math.max(...summary.weeks.map(({ workedMinutes }) => workedMinutes));

  function renderSegment(period: 'day' | 'night', minutes: number): ReactElement | null {
    if (minutes <= 0) return null;
    const height = Math.max(MIN_SEGMENT_HEIGHT, (minutes / maximumMinutes) * BAR_HEIGHT);
    return <View style={[styles.segment, styles[period], { height }]} />;
  }

  return (
    <Column gap="sm">
      <Row align="flex-end">
        {summary.weeks.map((week) => (
          <Column
            key={week.from}
            gap="xs"
            fill
            accessible
            role="img"
            aria-label={t('timesheets.chart.week', {
              from: formatDate(week.from, 'dayMonth'),
              to: formatDate(week.to, 'dayMonth'),
              worked: formatDuration(week.workedMinutes),
              night: formatDuration(week.nightMinutes),
            })}
          >
            {week.workedMinutes > 0 && (
              <Text variant="caption" weight="semibold" align="center" maxFontSizeMultiplier={1.1}>
                {`${Math.round(week.workedMinutes / 60)} h`}
              </Text>
            )}
            <Column gap="xxs">
              {renderSegment('night', week.nightMinutes)}
              {renderSegment('day', week.workedMinutes - week.nightMinutes)}
              {week.workedMinutes === 0 && <View style={[styles.segment, styles.empty]} />}
            </Column>
            <Text
              variant="caption"
              color="onSurfaceMuted"
              align="center"
              maxFontSizeMultiplier={1.1}
              style={styles.dayRange}
            >
              {formatDayRange(week)}
            </Text>
          </Column>
        ))}
      </Row>
      <Row wrap style={styles.legend}>
        {(['day', 'night'] as const).map((period) => (
          <Row key={period} gap="xs">
            <View style={[styles.swatch, styles[period]]} />
            <Text variant="caption" color="onSurfaceMuted">
              {t(`common.dayPeriod.${period}`)}
            </Text>
          </Row>
        ))}
        <Text variant="caption" color="onSurfaceMuted" style={styles.sunday}>
          {t('timesheets.chart.sunday', { duration: formatDuration(summary.sundayMinutes) })}
        </Text>
      </Row>
    </Column>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  segment: { borderRadius: spacing.xs },
  day: { backgroundColor: colors.brandAccent },
  night: { backgroundColor: isDark ? colors.outline : colors.brand },
  empty: { height: MIN_SEGMENT_HEIGHT, backgroundColor: colors.outlineVariant },
  // With six weeks on a narrow phone, a label is wider than its bar.
  dayRange: { marginHorizontal: -spacing.xs },
  legend: { columnGap: spacing.md },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  sunday: { marginLeft: 'auto' },
}));
