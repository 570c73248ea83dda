import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Row } from '@/components/ui/Stack';
import { Stat } from '@/components/ui/Stat';
import { useFormat } from '@/hooks/use-format';
import { useTimesheetSummary } from '@/hooks/use-timesheets';
import { getFirstDateOfMonth } from '@/lib/format/months';

import { WeekChart } from './WeekChart';

const SKELETON_HEIGHT = 200;

interface HoursSummaryProps {
  month: string;
  pendingLabel: string;
  onChangeMonth: (month: string) => void;
  /** True when the list below has loaded; otherwise that list reports the failure. */
  showsError: boolean;
}

export function HoursSummary({
  month,
  pendingLabel,
  onChangeMonth,
  showsError,
}: HoursSummaryProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormat();
  const { data: summary, isPending, refetch } = useTimesheetSummary(month);

  function formatHours(minutes: number): string {
    const hours = minutes / 60;
    return `${formatNumber(hours, hours < 100 ? 1 : 0)} h`;
  }

  if (isPending) {
    return (
      <Skeleton>
        <SkeletonBlock height={SKELETON_HEIGHT} />
      </Skeleton>
    );
  }
  if (!summary) {
    if (!showsError) return null;
    return (
      <Banner
        tone="warning"
        message={t('timesheets.summary.failed')}
        action={{ label: t('common.retry'), onPress: () => void refetch() }}
      />
    );
  }

  const { earliestPendingMonth } = summary;
  return (
    <>
      <Card>
        <Row wrap align="flex-start">
          <Stat
            value={formatHours(summary.workedMinutes)}
            label={t('timesheets.summary.approved')}
          />
          <Stat value={formatHours(summary.nightMinutes)} label={t('timesheets.summary.atNight')} />
          <Stat value={String(summary.pendingCount)} label={pendingLabel} />
        </Row>
        {summary.workedMinutes > 0 && <WeekChart summary={summary} />}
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
