import type { Application } from '@/lib/api/generated';
import { formatDuration } from '@/lib/format/durations';

/** The total length of the confirmed shifts, or undefined if there is none. */
export function formatConfirmedDuration(applications: Application[]): string | undefined {
  const minutes = applications
    .filter(({ status }) => status === 'selected')
    .reduce((total, { offer }) => total + (offer?.durationMinutes ?? 0), 0);
  return minutes > 0 ? formatDuration(minutes) : undefined;
}
