import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InboxButton } from '@/components/notifications/InboxButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useDisplaySize } from '@/hooks/use-display-size';
import { useFormat } from '@/hooks/use-format';
import { useScheduleMonth } from '@/hooks/use-schedule';
import { formatDuration } from '@/lib/format/durations';
import { getFirstDateOfMonth } from '@/lib/format/months';

interface ScheduleHeaderProps {
  month: string;
  viewSwitch: ReactNode;
}

export function ScheduleHeader({ month, viewSwitch }: ScheduleHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { isNarrow } = useDisplaySize();
  const confirmedMinutes = useScheduleMonth(month).data?.confirmedMinutes;
  const monthName = formatDate(getFirstDateOfMonth(month), 'month');
  return (
    <ScreenHeader
      eyebrow={
        confirmedMinutes === undefined
          ? monthName
          : t(isNarrow ? 'schedule.monthHoursShort' : 'schedule.monthHours', {
              month: monthName,
              duration: formatDuration(confirmedMinutes),
            })
      }
      title={t('schedule.title')}
      actions={
        <>
          {viewSwitch}
          <InboxButton />
        </>
      }
    />
  );
}
