import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HoursSummary } from '@/components/timesheets/HoursSummary';
import { OwnTimesheetCard } from '@/components/timesheets/OwnTimesheetCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useFormat } from '@/hooks/use-format';
import { useTimesheets } from '@/hooks/use-timesheets';
import { invalidateResources } from '@/lib/api/query-client';
import { formatDuration } from '@/lib/format/durations';
import { getWallMonth } from '@/lib/format/months';
import { getDeviceDate, getWallDate } from '@/lib/format/wall-clock';

export default function MyHoursScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDayLabel } = useFormat();
  const [month, setMonth] = useState(() => getWallMonth(getDeviceDate()));
  const timesheets = useTimesheets(month);

  return (
    <Screen
      scroll={false}
      header={
        <ScreenHeader
          variant="back"
          fallbackHref="/profile"
          eyebrow={t('timesheets.allInstitutions')}
          title={t('timesheets.myHours')}
        />
      }
    >
      <PagedList
        query={{ ...timesheets, refetch: () => invalidateResources(['timesheet']) }}
        ItemComponent={OwnTimesheetCard}
        header={
          <HoursSummary
            month={month}
            pendingLabel={t('timesheets.summary.awaiting')}
            onChangeMonth={setMonth}
          />
        }
        section={{
          getKey: ({ start }) => getWallDate(start),
          getTitle: ({ start }) => formatDayLabel(start),
          getDetail: (items) =>
            formatDuration(items.reduce((total, { workedMinutes }) => total + workedMinutes, 0)),
        }}
        empty={
          <EmptyState
            icon={ClipboardCheck}
            title={t('timesheets.ownEmpty.title')}
            message={t('timesheets.ownEmpty.message')}
            action={{
              label: t('schedule.seeOffers'),
              variant: 'secondary',
              onPress: () => router.dismissTo('/offers'),
            }}
          />
        }
      />
    </Screen>
  );
}
