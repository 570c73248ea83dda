import type { Notification, Role } from '@/lib/api/generated';
import type { AlertTarget } from '@/lib/services/push-service';

export const FEED_HREF = '/offers';

function getNotificationHref(notification: Notification, role: Role): string {
  const { type, offerId, membershipId, timesheetId } = notification;
  const isManager = role === 'manager';
  if (type === 'series_published') return FEED_HREF;
  if (type === 'document_expiring' || type === 'document_expired') return '/documents';
  if (timesheetId) return `/timesheet/${timesheetId}`;
  if (type === 'timesheet_decided') return '/my-hours';
  if (offerId) return isManager ? `/manager/offer/${offerId}` : `/offer/${offerId}`;
  if (membershipId)
    return isManager ? `/manager/member/${membershipId}` : `/network/${membershipId}`;
  return '/inbox';
}

export function getNotificationTarget(notification: Notification, role: Role): AlertTarget {
  return { href: getNotificationHref(notification, role), notificationId: notification.id };
}
