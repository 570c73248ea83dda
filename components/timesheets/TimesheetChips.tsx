import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Stack';
import { StatusChip } from '@/components/ui/StatusChip';
import type { Timesheet } from '@/lib/api/generated';
import { formatTimeRange } from '@/lib/format/wall-clock';
import { statuses } from '@/lib/statuses';
import { describePlanDifference } from '@/lib/timesheets/timesheet-texts';

export function TimesheetChips({ timesheet }: { timesheet: Timesheet }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="xs" wrap>
      <Chip icon={Clock} label={formatTimeRange(timesheet.start, timesheet.end)} />
      {timesheet.status === 'no_show' ? (
        <StatusChip status={statuses.timesheet.no_show} />
      ) : (
        <Chip {...describePlanDifference(timesheet, t)} />
      )}
    </Row>
  );
}
