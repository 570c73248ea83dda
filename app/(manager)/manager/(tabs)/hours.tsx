import type { ReactElement } from 'react';

import { ManagedHours } from '@/components/timesheets/ManagedHours';

export default function HoursScreen(): ReactElement {
  return <ManagedHours />;
}
