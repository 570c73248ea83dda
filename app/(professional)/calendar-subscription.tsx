import type { ReactElement } from 'react';

import { CalendarSubscription } from '@/components/calendar/CalendarSubscription';

export default function CalendarSubscriptionScreen(): ReactElement {
  return <CalendarSubscription />;
}
