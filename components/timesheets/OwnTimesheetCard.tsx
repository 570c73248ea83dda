import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { TimeRange } from '@/components/offers/TimeRange';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import type { Timesheet, TimesheetStatus } from '@/lib/api/generated';
import { type StatusAppearance, statuses } from '@/lib/statuses';

// "To review" would read as a task for the professional.
const ownStatuses: Record<TimesheetStatus, StatusAppearance> = {
  ...statuses.timesheet,
  pending: { ...statuses.timesheet.pending, labelKey: 'timesheets.awaitingApproval' },
};

export function OwnTimesheetCard({ item: timesheet }: { item: Timesheet }): ReactElement {
  const status = ownStatuses[timesheet.status];
  return (
    <Card tone={status.tone} onPress={() => router.push(`/timesheet/${timesheet.id}`)}>
      <Column gap="xxs">
        <Row justify="space-between" gap="xs" wrap>
          <TimeRange start={timesheet.start} end={timesheet.end} variant="subheading" />
          <StatusChip status={status} />
        </Row>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {`${timesheet.department} · ${timesheet.institutionName}`}
        </Text>
      </Column>
    </Card>
  );
}
