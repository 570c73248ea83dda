import { screen, userEvent } from '@testing-library/react-native';

import { usePreferencesStore } from '@/lib/stores/preferences-store';
import { renderWithProviders } from '@/tests/support/render';

import { ReminderSetting } from './ReminderSetting';

test.each([
  ['30 min before the start', 30],
  ['No reminder', null],
])('stores "%s" as %s', async (name, expectedMinutes) => {
  renderWithProviders(<ReminderSetting />);
  await userEvent.press(screen.getByRole('button', { name: /Shift reminder/ }));

  await userEvent.press(await screen.findByRole('radio', { name }));

  expect(usePreferencesStore.getState().reminderLeadMinutes).toBe(expectedMinutes);
});
