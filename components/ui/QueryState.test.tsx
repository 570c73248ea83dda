import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { ApiError } from '@/lib/api/api-error';
import { renderWithProviders } from '@/tests/support/render';

import { type QueryResult, QueryState } from './QueryState';
import { Text } from './Text';

function renderQuery(overrides: Partial<QueryResult<string>>) {
  const query = {
    data: undefined,
    error: null,
    dataUpdatedAt: 0,
    refetch: jest.fn(),
    ...overrides,
  };
  renderWithProviders(<QueryState query={query}>{(data) => <Text>{data}</Text>}</QueryState>);
  return query;
}

afterEach(() => jest.useRealTimers());

test('says that loading is slow after three seconds', () => {
  jest.useFakeTimers();
  renderQuery({});
  expect(screen.queryByText(/longer than usual/)).toBeNull();
  act(() => jest.advanceTimersByTime(3000));
  expect(screen.getByText(/longer than usual/)).toBeVisible();
});

test('refetches from the error state', () => {
  const { refetch } = renderQuery({ error: new ApiError('request_timeout') });
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(refetch).toHaveBeenCalledTimes(1);
});

test('shows cached data offline with the time of that data', () => {
  onlineManager.setOnline(false);
  renderQuery({ data: 'Cardiology', dataUpdatedAt: Date.parse('2020-01-11T02:47:00+01:00') });
  expect(screen.getByText('Cardiology')).toBeVisible();
  expect(screen.getByText('Offline · last updated 11 Jan, 02:47')).toBeVisible();
});

test('hides cached data once access is lost', () => {
  renderQuery({ data: 'Cardiology', error: new ApiError('not_found', 404) });
  expect(screen.queryByText('Cardiology')).toBeNull();
});
