import { act, screen } from '@testing-library/react-native';

import { renderWithProviders } from '@/tests/support/render';

import { AccountLoadingScreen } from './AccountLoadingScreen';

afterEach(() => {
  jest.useRealTimers();
});

test('shows the slow-loading notice when the account takes over 3 seconds to load', () => {
  jest.useFakeTimers();
  renderWithProviders(<AccountLoadingScreen error={null} onRetry={jest.fn()} />);

  act(() => jest.advanceTimersByTime(3000));

  expect(screen.getByText(/taking longer than usual/)).toBeOnTheScreen();
});
