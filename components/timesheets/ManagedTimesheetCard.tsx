import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useFormat } from '@/hooks/use-format';
import type { Timesheet } from '@/lib/api/generated';
import { formatDuration } from '@/lib/format/durations';
import { spacing } from '@/lib/theme';
import { formatWorkerName } from '@/lib/timesheets/timesheet-texts';

import { ApproveButton } from './ApproveButton';
import { TimesheetChips } from './TimesheetChips';

export function ManagedTimesheetCard({ item: timesheet }: { item: Timesheet }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const name = formatWorkerName(timesheet, t);
  return (
    <Card padded={false} style={styles.card}>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={`${formatDate(timesheet.start, 'weekdayDay')} · ${timesheet.department}`}
        value={
          timesheet.status === 'approved' ? formatDuration(timesheet.workedMinutes) : undefined
        }
        action={
          // The key keeps a recycled card from showing another timesheet's progress.
          timesheet.status === 'pending' ? (
            <ApproveButton key={timesheet.id} timesheet={timesheet} size="compact" />
          ) : undefined
        }
        onPress={() => router.push(`/timesheet/${timesheet.id}`)}
      />
      <View style={styles.chips}>
        <TimesheetChips timesheet={timesheet} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  chips: { paddingHorizontal: spacing.lg, paddingBottom: 14 },
});
