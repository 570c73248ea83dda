import { onlineManager } from '@tanstack/react-query';
import { screen, userEvent } from '@testing-library/react-native';

import { en } from '@/lib/i18n/en';
import { renderWithProviders } from '@/tests/support/render';
import { createProblem, stubApi } from '@/tests/support/stub-api';

import { ScheduleMonthView } from './ScheduleMonthView';

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-12T09:00:00+01:00'), advanceTimers: true });
});

afterEach(() => {
  jest.useRealTimers();
});

test('returns from another month to today', async () => {
  stubApi({});
  renderWithProviders(<ScheduleMonthView onShowList={jest.fn()} />);
  await userEvent.press(screen.getByRole('button', { name: 'Next month' }));

  await userEvent.press(screen.getByRole('button', { name: 'Back to today' }));

  expect(screen.getByRole('heading', { name: 'January 2027' })).toBeOnTheScreen();
});

test('shows why a month failed to load, with Retry', async () => {
  stubApi({ 'GET /schedule/month': createProblem(500, 'internal_error') });

  renderWithProviders(<ScheduleMonthView onShowList={jest.fn()} />);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByText(/ · Something went wrong/)).toBeOnTheScreen();
});

test('names the missing connection for a month that is not cached', async () => {
  stubApi({});
  onlineManager.setOnline(false);

  renderWithProviders(<ScheduleMonthView onShowList={jest.fn()} />);

  expect(await screen.findByText(en.common.offline.emptyTitle)).toBeOnTheScreen();
});
