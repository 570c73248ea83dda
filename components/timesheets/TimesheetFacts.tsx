import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Coffee from 'lucide-react-native/icons/coffee';
import Pencil from 'lucide-react-native/icons/pencil';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Stack';
import { useFormat } from '@/hooks/use-format';
import type { Timesheet } from '@/lib/api/generated';
import { formatDuration } from '@/lib/format/durations';
import { formatTimeRange } from '@/lib/format/wall-clock';
import { describePlanDifference } from '@/lib/timesheets/timesheet-texts';

import { TotalsRow } from './TotalsRow';

interface TimesheetFactsProps {
  timesheet: Timesheet;
  isManager: boolean;
}

export function TimesheetFacts({ timesheet, isManager }: TimesheetFactsProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoment } = useFormat();
  const { status, correctedBy, decidedAt } = timesheet;
  const isWorked = status !== 'no_show';
  const corrector = correctedBy === 'professional' && !isManager ? 'self' : correctedBy;

  function formatBreak(minutes: number): string {
    if (minutes === 0) return t('timesheets.facts.noBreak');
    return t('offers.detail.unpaidBreak', { duration: formatDuration(minutes) });
  }

  return (
    <>
      {isWorked && (
        <Card>
          <TotalsRow
            totals={[
              {
                value: formatDuration(timesheet.workedMinutes),
                label: t('timesheets.facts.worked'),
              },
              { value: formatDuration(timesheet.nightMinutes), label: t('timesheets.facts.night') },
              {
                value: formatDuration(timesheet.sundayMinutes),
                label: t('timesheets.facts.sunday'),
              },
            ]}
          />
          <Row gap="xs" wrap>
            <Chip {...describePlanDifference(timesheet, t)} />
            <Chip icon={Coffee} label={formatBreak(timesheet.breakMinutes)} />
          </Row>
        </Card>
      )}
      <ListGroup>
        <ListRow
          icon={CalendarClock}
          title={t('timesheets.facts.planned', {
            times: formatTimeRange(timesheet.plannedStart, timesheet.plannedEnd),
          })}
          subtitle={formatBreak(timesheet.plannedBreakMinutes)}
        />
        {corrector && (
          <ListRow icon={Pencil} title={t(`timesheets.facts.correctedBy.${corrector}`)} />
        )}
        {status !== 'pending' && !!decidedAt && (
          <ListRow
            icon={UserCheck}
            title={t(`timesheets.facts.decidedBy.${status}`, {
              name: timesheet.decidedByName ?? t('timesheets.facts.unnamedManager'),
            })}
            subtitle={formatMoment(decidedAt)}
          />
        )}
      </ListGroup>
    </>
  );
}
