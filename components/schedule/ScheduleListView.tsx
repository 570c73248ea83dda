import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import History from 'lucide-react-native/icons/history';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { useSchedule } from '@/hooks/use-schedule';
import type { SchedulePeriod } from '@/lib/api/generated';
import { zSchedulePeriod } from '@/lib/api/generated/zod.gen';
import { invalidateResources } from '@/lib/api/query-client';
import { getWallMonth } from '@/lib/format/months';
import { getDeviceDate, getWallDate } from '@/lib/format/wall-clock';
import { formatConfirmedDuration } from '@/lib/schedule/confirmed-duration';

import { NextShiftCard } from './NextShiftCard';
import { ScheduleHeader } from './ScheduleHeader';
import { ShiftCard } from './ShiftCard';

export function ScheduleListView({ onShowMonth }: { onShowMonth: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatDayLabel } = useFormat();
  const now = useNow();
  const [period, setPeriod] = useState<SchedulePeriod>('upcoming');
  const schedule = useSchedule(period);

  return (
    <Screen
      scroll={false}
      header={
        <ScheduleHeader
          month={getWallMonth(getDeviceDate(now))}
          viewSwitch={
            <IconButton icon={CalendarDays} label={t('schedule.showMonth')} onPress={onShowMonth} />
          }
        />
      }
    >
      <PagedList
        query={schedule}
        ItemComponent={ShiftCard}
        header={
          <>
            <NextShiftCard now={now} />
            <SegmentedControl
              label={t('schedule.period')}
              options={zSchedulePeriod.options.map((value) => ({
                value,
                label: t(`schedule.${value}.label`),
              }))}
              value={period}
              onChange={setPeriod}
            />
            {period === 'past' && <HoursLink />}
          </>
        }
        section={{
          getKey: ({ offer }) => getWallDate(offer?.start ?? ''),
          getTitle: ({ offer }) => (offer ? formatDayLabel(offer.start, now) : ''),
          getDetail: formatConfirmedDuration,
        }}
        footer={period === 'upcoming' && <ReminderLinks />}
        empty={
          <EmptyState
            icon={period === 'upcoming' ? CalendarDays : History}
            title={t(`schedule.${period}.emptyTitle`)}
            message={t(`schedule.${period}.emptyMessage`)}
            action={{ label: t('schedule.seeOffers'), onPress: () => router.navigate('/offers') }}
          />
        }
        onRefresh={() => invalidateResources(['offer'])}
      />
    </Screen>
  );
}

function HoursLink(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <ListRow
        icon={ClipboardCheck}
        title={t('timesheets.myHours')}
        subtitle={t('schedule.links.hours')}
        onPress={() => router.push('/my-hours')}
      />
    </ListGroup>
  );
}

function ReminderLinks(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <ListRow
        icon={CalendarSync}
        title={t('schedule.links.calendar')}
        onPress={() => router.push('/calendar-subscription')}
      />
      <ListRow
        icon={BellRing}
        title={t('schedule.links.alerts')}
        onPress={() => router.push('/alerts')}
      />
    </ListGroup>
  );
}
