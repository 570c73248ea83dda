import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MonthSwitcher } from '@/components/schedule/MonthSwitcher';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/use-format';
import { useTimesheetSummary } from '@/hooks/use-timesheets';
import { formatDuration } from '@/lib/format/durations';
import { addMonthsToMonth, getFirstDateOfMonth, getWallMonth } from '@/lib/format/months';
import { getDeviceDate } from '@/lib/format/wall-clock';
import { createStyles, spacing } from '@/lib/theme';

import { TotalsRow } from './TotalsRow';
import { WeekChart } from './WeekChart';

const SKELETON_BAR_HEIGHTS = [64, 112, 136, 96, 48];
const ROUNDING_THRESHOLD_MINUTES = 100 * 60;

/** Three totals share a line, so a large one is rounded to the hour. */
function formatTotal(minutes: number): string {
  return formatDuration(
    minutes < ROUNDING_THRESHOLD_MINUTES ? minutes : Math.round(minutes / 60) * 60,
  );
}

function SummarySkeleton(): ReactElement {
  return (
    <Skeleton>
      <Row justify="space-between">
        <SkeletonBlock width="28%" height={42} />
        <SkeletonBlock width="28%" height={42} />
        <SkeletonBlock width="28%" height={42} />
      </Row>
      <Row justify="space-between" align="flex-end">
        {SKELETON_BAR_HEIGHTS.map((height) => (
          <SkeletonBlock key={height} width="17%" height={height} />
        ))}
      </Row>
    </Skeleton>
  );
}

interface HoursSummaryProps {
  month: string;
  pendingLabel: string;
  onChangeMonth: (month: string) => void;
}

export function HoursSummary({
  month,
  pendingLabel,
  onChangeMonth,
}: HoursSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const styles = useStyles();
  const { data: summary, isPending } = useTimesheetSummary(month);
  const earliestPendingMonth = summary?.earliestPendingMonth;

  return (
    <>
      <Card padded={false}>
        <MonthSwitcher
          month={month}
          // A timesheet exists only once its shift has ended.
          hasNextMonth={month < getWallMonth(getDeviceDate())}
          onStep={(monthCount) => onChangeMonth(addMonthsToMonth(month, monthCount))}
        />
        <Column style={styles.body}>
          {isPending && <SummarySkeleton />}
          {!isPending && !summary && (
            <Text color="onSurfaceMuted" align="center">
              {t('timesheets.summary.failed')}
            </Text>
          )}
          {summary && (
            <TotalsRow
              totals={[
                {
                  value: formatTotal(summary.workedMinutes),
                  label: t('timesheets.summary.approved'),
                },
                {
                  value: formatTotal(summary.nightMinutes),
                  label: t('timesheets.summary.atNight'),
                },
                { value: String(summary.pendingCount), label: pendingLabel },
              ]}
            />
          )}
          {summary && summary.workedMinutes > 0 && <WeekChart summary={summary} />}
        </Column>
      </Card>
      {earliestPendingMonth !== undefined && earliestPendingMonth < month && (
        <Banner
          tone="warning"
          message={t('timesheets.summary.earlierPending', {
            month: formatDate(getFirstDateOfMonth(earliestPendingMonth), 'monthYear'),
          })}
          action={{
            label: t('timesheets.summary.openMonth'),
            onPress: () => onChangeMonth(earliestPendingMonth),
          }}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  body: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
  },
}));
