import { usePreferencesStore } from '@/lib/stores/preferences-store';
import { buildApplication, buildOffer } from '@/tests/support/builders';

import { buildShiftReminders, MAX_REMINDER_COUNT } from './shift-reminders';

const offer = buildOffer({ start: '2027-01-15T07:00:00+01:00' });
const confirmedShift = buildApplication(offer, { status: 'selected' });

test('triggers the lead time before the start', () => {
  const [reminder] = buildShiftReminders([confirmedShift], 120);

  expect(new Date(reminder.triggerAt).toISOString()).toBe('2027-01-15T04:00:00.000Z');
});

test('names the day relative to the trigger time', () => {
  const [reminder] = buildShiftReminders([confirmedShift], 12 * 60);

  expect(reminder.title).toBe('Tomorrow at 07:00: your shift');
});

test('uses the chosen language', () => {
  usePreferencesStore.getState().setLanguage('fr');

  expect(buildShiftReminders([confirmedShift], 60)[0].title).toMatch(/^Aujourd.hui à 07:00/);
});

test.each(['applied', 'not_selected', 'cancelled'])('skips an application that is %s', (status) => {
  expect(buildShiftReminders([buildApplication(offer, { status })], 60)).toEqual([]);
});

test('builds none when reminders are off', () => {
  expect(buildShiftReminders([confirmedShift], null)).toEqual([]);
});

test('stays within the iOS limit', () => {
  const applications = Array.from({ length: 100 }, () => buildApplication(buildOffer()));

  expect(buildShiftReminders(applications, 60)).toHaveLength(MAX_REMINDER_COUNT);
});
