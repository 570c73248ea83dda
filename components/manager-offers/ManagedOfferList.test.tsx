import { act, screen } from '@testing-library/react-native';

import { TimeRange } from '@/components/offers/TimeRange';
import type { Offer } from '@/lib/api/generated';
import { invalidateResources } from '@/lib/api/query-client';
import { buildOffer, buildPage } from '@/tests/support/builders';
import { renderWithProviders } from '@/tests/support/render';
import { stubApi } from '@/tests/support/stub-api';

import { ManagedOfferList } from './ManagedOfferList';

// Each card renders one TimeRange, so its calls count the renders of the cards.
jest.mock('@/components/offers/TimeRange', () => ({ TimeRange: jest.fn(() => null) }));

const summary = { seatsDueToday: 0, waitingCount: 0, openCount: 2, draftCount: 0 };

const listedOffer = buildOffer({ start: '2099-01-15T07:00:00+01:00', department: 'Emergency' });
const otherOffer = buildOffer({ start: '2099-01-15T06:00:00+01:00' });

function stubOffers(offers: Offer[]) {
  stubApi({
    'GET /offers': buildPage(offers.map((offer) => ({ ...offer }))),
    'GET /offers/summary': summary,
  });
}

/** Returns the starts of the cards that render when the list changes to `nextOffers`. */
async function listRenderedStarts(initialOffers: Offer[], nextOffers: Offer[]) {
  stubOffers(initialOffers);
  renderWithProviders(<ManagedOfferList />);
  await screen.findByText('Emergency');
  jest.mocked(TimeRange).mockClear();

  stubOffers(nextOffers);
  await act(() => invalidateResources(['offer']));
  await screen.findByText('1 applicant');
  return jest.mocked(TimeRange).mock.calls.map(([{ start }]) => start);
}

test('a changed offer re-renders only its card', async () => {
  const starts = await listRenderedStarts(
    [otherOffer, listedOffer],
    [{ ...otherOffer, waitingCount: 1 }, listedOffer],
  );

  expect(starts).toEqual([otherOffer.start]);
});

test('an inserted offer does not re-render the cards after it', async () => {
  const starts = await listRenderedStarts(
    [listedOffer],
    [{ ...otherOffer, waitingCount: 1 }, listedOffer],
  );

  expect(starts).toEqual([otherOffer.start]);
});
