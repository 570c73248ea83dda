import { type ReactElement, useState } from 'react';

import { ScheduleListView } from '@/components/schedule/ScheduleListView';
import { ScheduleMonthView } from '@/components/schedule/ScheduleMonthView';

export default function ScheduleScreen(): ReactElement {
  const [isMonthView, setIsMonthView] = useState(false);
  return isMonthView ? (
    <ScheduleMonthView onShowList={() => setIsMonthView(false)} />
  ) : (
    <ScheduleListView onShowMonth={() => setIsMonthView(true)} />
  );
}
