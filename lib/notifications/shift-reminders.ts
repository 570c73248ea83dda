import type { Application, Offer } from '@/lib/api/generated';
import { createFormatter } from '@/lib/format/formatter';
import { getWallTime } from '@/lib/format/wall-clock';
import { i18n } from '@/lib/i18n';
import type { Reminder } from '@/lib/services/push-service';

/** iOS keeps at most 64 scheduled notifications. */
export const MAX_REMINDER_COUNT = 60;

function buildReminder(offer: Offer, leadMinutes: number): Reminder {
  const triggerAt = Date.parse(offer.start) - leadMinutes * 60_000;
  const day = createFormatter(i18n.language, i18n.t).formatRelativeDay(offer.start, triggerAt);
  return {
    id: `${offer.id}:${triggerAt}`,
    title: i18n.t('inbox.reminder.title', { day, time: getWallTime(offer.start) }),
    body: i18n.t('inbox.reminder.body', {
      department: offer.department,
      institution: offer.institutionName,
    }),
    target: { href: `/offer/${offer.id}` },
    triggerAt,
  };
}

/** `applications` is the upcoming schedule, earliest first. A null `leadMinutes` disables reminders. */
export function buildShiftReminders(
  applications: Application[],
  leadMinutes: number | null,
): Reminder[] {
  if (leadMinutes === null) return [];
  return applications
    .flatMap(({ status, offer }) =>
      status === 'selected' && offer ? buildReminder(offer, leadMinutes) : [],
    )
    .slice(0, MAX_REMINDER_COUNT);
}
