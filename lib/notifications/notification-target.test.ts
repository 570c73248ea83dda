import { buildNotification } from '@/tests/support/builders';

import { getNotificationTarget } from './notification-target';

test.each([
  ['professional', 'offer_published', { offerId: 'o1' }, '/offer/o1'],
  ['professional', 'series_published', { offerId: 'o1' }, '/offers'],
  ['professional', 'membership_decided', { membershipId: 'm1' }, '/network/m1'],
  ['professional', 'document_expiring', { documentId: 'd1' }, '/documents'],
  ['professional', 'timesheet_decided', { offerId: 'o1', timesheetId: 't1' }, '/timesheet/t1'],
  ['professional', 'timesheet_decided', {}, '/my-hours'],
  ['professional', 'offer_cancelled', {}, '/inbox'],
  ['manager', 'application_received', { offerId: 'o1' }, '/manager/offer/o1'],
  ['manager', 'membership_requested', { membershipId: 'm1' }, '/manager/member/m1'],
])('for a %s, %s with %j opens %s', (role, type, ids, expectedHref) => {
  expect(getNotificationTarget(buildNotification({ type, ...ids }), role).href).toBe(expectedHref);
});
