import { act, screen } from '@testing-library/react-native';

import { TimeRange } from '@/components/offers/TimeRange';
import { invalidateResources } from '@/lib/api/query-client';
import { buildOffer, buildPage } from '@/tests/support/builders';
import { renderWithProviders } from '@/tests/support/render';
import { stubApi } from '@/tests/support/stub-api';

import { ManagedOfferList } from './ManagedOfferList';

// Each card renders one TimeRange, so its calls count the renders of the cards.
jest.mock('@/components/offers/TimeRange', () => ({ TimeRange: jest.fn(() => null) }));

const summary = { seatsDueToday: 0, waitingCount: 0, openCount: 2, draftCount: 0 };

test('a live update re-renders only the card of the changed offer', async () => {
  const unchanged = buildOffer({ start: '2099-01-15T07:00:00+01:00', department: 'Emergency' });
  const changed = buildOffer({ start: '2099-01-15T09:00:00+01:00' });
  stubApi({ 'GET /offers': buildPage([unchanged, changed]), 'GET /offers/summary': summary });
  renderWithProviders(<ManagedOfferList />);
  await screen.findByText('Emergency');
  jest.mocked(TimeRange).mockClear();

  const updatedPage = buildPage([{ ...unchanged }, { ...changed, waitingCount: 1 }]);
  stubApi({ 'GET /offers': updatedPage, 'GET /offers/summary': summary });
  await act(() => invalidateResources(['offer']));
  await screen.findByText('1 applicant');

  expect(jest.mocked(TimeRange).mock.calls.map(([{ start }]) => start)).toEqual([changed.start]);
});
