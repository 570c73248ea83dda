import List from 'lucide-react-native/icons/list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState, StaleNotice } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useLoadFailure } from '@/hooks/use-load-failure';
import { useNow } from '@/hooks/use-now';
import { useScheduleMonth } from '@/hooks/use-schedule';
import { addMonthsToMonth, getFirstDateOfMonth, getWallMonth } from '@/lib/format/months';
import { getDeviceDate } from '@/lib/format/wall-clock';

import { DayAgenda } from './DayAgenda';
import { MonthCalendar } from './MonthCalendar';
import { ScheduleHeader } from './ScheduleHeader';

export function ScheduleMonthView({ onShowList }: { onShowList: () => void }): ReactElement {
  const { t } = useTranslation();
  const today = getDeviceDate(useNow());
  const [selectedDate, setSelectedDate] = useState(today);
  const month = getWallMonth(selectedDate);
  const query = useScheduleMonth(month);
  const loadError = query.data ? null : query.error;
  const failure = useLoadFailure(loadError);

  function changeMonth(monthCount: number): void {
    const newMonth = addMonthsToMonth(month, monthCount);
    setSelectedDate(newMonth === getWallMonth(today) ? today : getFirstDateOfMonth(newMonth));
  }

  return (
    <Screen
      onRefresh={() => query.refetch()}
      header={
        <ScheduleHeader
          month={month}
          viewSwitch={
            <IconButton icon={List} label={t('schedule.showList')} onPress={onShowList} />
          }
        />
      }
    >
      {query.data && <StaleNotice query={query} />}
      {/* Under the grid, the error would be off a small screen and the month would look free. */}
      {loadError && (
        <Banner
          {...failure}
          action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
        />
      )}
      <MonthCalendar
        scheduleMonth={query.data}
        today={today}
        selectedDate={selectedDate}
        onSelectDate={setSelectedDate}
        onChangeMonth={changeMonth}
      />
      {month !== getWallMonth(today) && (
        <Button
          variant="link"
          label={t('schedule.backToToday')}
          onPress={() => setSelectedDate(today)}
        />
      )}
      {!loadError && (
        <QueryState query={query} showsStaleNotice={false}>
          {(scheduleMonth) => (
            <DayAgenda scheduleMonth={scheduleMonth} date={selectedDate} today={today} />
          )}
        </QueryState>
      )}
    </Screen>
  );
}
