import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TimesheetDetail } from '@/components/timesheets/TimesheetDetail';
import { useMe } from '@/hooks/use-me';

export default function TimesheetScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isManager = useMe().data?.role === 'manager';
  return <TimesheetDetail key={id} timesheetId={id} isManager={isManager} />;
}
