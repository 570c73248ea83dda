import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ManagerTabScreen } from '@/components/manager-offers/ManagerTabScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useTimesheets, useTimesheetSummary } from '@/hooks/use-timesheets';
import type { TimesheetStatus } from '@/lib/api/generated';
import { zTimesheetStatus } from '@/lib/api/generated/zod.gen';
import { invalidateResources } from '@/lib/api/query-client';
import { getWallMonth } from '@/lib/format/months';
import { getDeviceDate } from '@/lib/format/wall-clock';
import { statuses } from '@/lib/statuses';

import { HoursSummary } from './HoursSummary';
import { ManagedTimesheetCard } from './ManagedTimesheetCard';
import { PayrollExport } from './PayrollExport';
import { ReviewHeader } from './ReviewHeader';

export function ManagedHours(): ReactElement {
  const { t } = useTranslation();
  const [month, setMonth] = useState(() => getWallMonth(getDeviceDate()));
  const [status, setStatus] = useState<TimesheetStatus>('pending');
  const timesheets = useTimesheets(month, status);
  const summary = useTimesheetSummary(month).data;

  return (
    <ManagerTabScreen title={t('timesheets.title')}>
      <PagedList
        query={{ ...timesheets, refetch: () => invalidateResources(['timesheet']) }}
        ItemComponent={ManagedTimesheetCard}
        header={
          <>
            <HoursSummary
              month={month}
              pendingLabel={t('timesheets.summary.toReview')}
              onChangeMonth={setMonth}
            />
            <SegmentedControl
              label={t('timesheets.status')}
              options={zTimesheetStatus.options.map((value) => ({
                value,
                label: t(`timesheets.lists.${value}.label`),
              }))}
              value={status}
              onChange={setStatus}
            />
            {summary && status === 'pending' && <ReviewHeader summary={summary} />}
            {summary && status === 'approved' && <PayrollExport summary={summary} />}
          </>
        }
        footer={summary && status === 'pending' && <PayrollExport summary={summary} />}
        empty={
          <EmptyState
            icon={statuses.timesheet[status === 'pending' ? 'approved' : status].icon}
            tone={status === 'pending' ? 'success' : 'accent'}
            title={t(`timesheets.lists.${status}.emptyTitle`)}
            message={t(`timesheets.lists.${status}.emptyMessage`)}
          />
        }
      />
    </ManagerTabScreen>
  );
}
