import { router } from 'expo-router';
import BriefcaseMedical from 'lucide-react-native/icons/briefcase-medical';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useFeedCount } from '@/hooks/use-feed';
import { useFormat } from '@/hooks/use-format';
import type { ScheduleMonth } from '@/lib/api/generated';
import { formatConfirmedDuration } from '@/lib/schedule/confirmed-duration';
import { listDayApplications } from '@/lib/schedule/day-marks';
import { useFeedFiltersStore } from '@/lib/stores/feed-filters-store';

import { ShiftCard } from './ShiftCard';
import { UnavailabilitySheet } from './UnavailabilitySheet';

interface DayAgendaProps {
  scheduleMonth: ScheduleMonth;
  date: string;
  today: string;
}

export function DayAgenda({ scheduleMonth, date, today }: DayAgendaProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayLabel } = useFormat();
  const applications = listDayApplications(scheduleMonth, date);
  const isUnavailable = scheduleMonth.unavailableDates.includes(date);
  const isPast = date < today;

  return (
    <>
      <SectionHeader title={formatDayLabel(date)} detail={formatConfirmedDuration(applications)} />
      {applications.map((application) => (
        <ShiftCard key={application.id} item={application} />
      ))}
      {isPast && applications.length === 0 && (
        <Text color="onSurfaceMuted">{t('schedule.day.noShift')}</Text>
      )}
      {!isPast && isUnavailable && (
        <Banner tone="neutral" icon={CalendarOff} message={t('timeOff.unavailability.notice')} />
      )}
      {!isPast && (
        <ListGroup>
          <DayOffersRow date={date} />
          <AvailabilityRow key={date} date={date} today={today} isUnavailable={isUnavailable} />
        </ListGroup>
      )}
    </>
  );
}

function DayOffersRow({ date }: { date: string }): ReactElement {
  const { t } = useTranslation();
  const dates = { from: date, to: date };
  const count = useFeedCount(dates).data?.count;
  const replaceFilters = useFeedFiltersStore((state) => state.replaceFilters);
  if (count === 0) return <ListRow icon={BriefcaseMedical} title={t('schedule.day.noOffers')} />;
  return (
    <ListRow
      icon={BriefcaseMedical}
      title={count ? t('schedule.day.offerCount', { count }) : t('schedule.day.offers')}
      onPress={() => {
        replaceFilters({ dates });
        router.navigate('/offers');
      }}
    />
  );
}

interface AvailabilityRowProps {
  date: string;
  today: string;
  isUnavailable: boolean;
}

function AvailabilityRow({ date, today, isUnavailable }: AvailabilityRowProps): ReactElement {
  const { t } = useTranslation();
  // The action is fixed on opening, so the sheet keeps its texts when the day's mark changes.
  const [sheet, setSheet] = useState({ visible: false, unavailable: !isUnavailable });
  return (
    <>
      <ListRow
        icon={isUnavailable ? CalendarCheck : CalendarOff}
        title={t(`timeOff.unavailability.${isUnavailable ? 'clear' : 'mark'}.title`)}
        requiresNetwork
        onPress={() => setSheet({ visible: true, unavailable: !isUnavailable })}
      />
      <UnavailabilitySheet
        {...sheet}
        date={date}
        today={today}
        onClose={() => setSheet({ ...sheet, visible: false })}
      />
    </>
  );
}
