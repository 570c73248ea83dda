import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DayTimelineBar } from '@/components/offers/DayTimelineBar';
import { Banner } from '@/components/ui/Banner';
import { HeroCard } from '@/components/ui/HeroCard';
import { getVisibleData, QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { DetailSkeleton } from '@/components/ui/Skeleton';
import { useFormat } from '@/hooks/use-format';
import { useTimesheet } from '@/hooks/use-timesheets';
import type { Timesheet } from '@/lib/api/generated';
import { formatTimeRange } from '@/lib/format/wall-clock';
import { statuses } from '@/lib/statuses';
import { formatWorkerName } from '@/lib/timesheets/timesheet-texts';

import { CorrectButton } from './CorrectButton';
import { ManagerActions } from './ManagerActions';
import { TimesheetFacts } from './TimesheetFacts';

interface TimesheetDetailProps {
  timesheetId: string;
  isManager: boolean;
}

export function TimesheetDetail({ timesheetId, isManager }: TimesheetDetailProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const query = useTimesheet(timesheetId);
  const timesheet = getVisibleData(query);
  const title = timesheet && (isManager ? formatWorkerName(timesheet, t) : timesheet.department);

  function renderFooter(): ReactElement | undefined {
    if (!timesheet) return undefined;
    if (isManager) return <ManagerActions timesheet={timesheet} />;
    if (timesheet.status !== 'pending') return undefined;
    return <CorrectButton timesheet={timesheet} label={t('timesheets.correction.ownAction')} />;
  }

  return (
    <Screen
      onRefresh={() => query.refetch()}
      footer={renderFooter()}
      header={
        <ScreenHeader
          variant="back"
          fallbackHref={isManager ? '/manager/hours' : '/my-hours'}
          eyebrow={title && t('timesheets.timesheet')}
          title={title ?? t('timesheets.timesheet')}
        />
      }
    >
      <QueryState query={query} skeleton={<DetailSkeleton />}>
        {(loaded) => (
          <>
            <HeroCard
              eyebrow={formatDate(loaded.start, 'long')}
              title={formatTimeRange(loaded.start, loaded.end)}
              titleVariant="display"
              subtitle={`${isManager ? loaded.department : loaded.institutionName} · ${t(`common.offerType.${loaded.type}`)}`}
            >
              <DayTimelineBar
                start={loaded.start}
                end={loaded.end}
                isConfirmed={loaded.status === 'approved'}
              />
            </HeroCard>
            <StatusBanner timesheet={loaded} isManager={isManager} />
            <TimesheetFacts timesheet={loaded} isManager={isManager} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

interface StatusBannerProps {
  timesheet: Timesheet;
  isManager: boolean;
}

function StatusBanner({ timesheet, isManager }: StatusBannerProps): ReactElement {
  const { t } = useTranslation();
  const { status } = timesheet;
  const { tone, icon } = statuses.timesheet[status];
  return (
    <Banner
      tone={tone}
      icon={icon}
      message={t(`timesheets.notices.${isManager ? 'manager' : 'professional'}.${status}`)}
    />
  );
}
