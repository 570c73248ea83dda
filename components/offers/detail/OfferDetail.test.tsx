import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import type { Offer } from '@/lib/api/generated';
import {
  getOfferQueryKey,
  listScheduleQueryKey,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { invalidateResources, queryClient } from '@/lib/api/query-client';
import { buildApplication, buildOffer, buildPage } from '@/tests/support/builders';
import { renderWithProviders } from '@/tests/support/render';
import { createProblem, stubApi } from '@/tests/support/stub-api';

import { OfferDetail } from './OfferDetail';

const OFFER_ID = '0b0f6f0e-6c1d-4a5e-9d55-3f1c2a7b8e10';
const restLimits = { minimumRestMinutes: 660, maximumWeeklyMinutes: 2880 };

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-12T09:00:00+01:00'), advanceTimers: true });
});

afterEach(() => {
  jest.useRealTimers();
});

function stubOffer(overrides: Partial<Offer>) {
  return stubApi({
    [`GET /offers/${OFFER_ID}`]: buildOffer({ id: OFFER_ID, ...overrides }),
    'GET /memberships': buildPage([]),
  });
}

async function renderOffer(overrides: Partial<Offer>) {
  const requests = stubOffer(overrides);
  renderWithProviders(<OfferDetail offerId={OFFER_ID} />);
  await screen.findByText('Cardiology');
  return requests;
}

test('names the next shift as the cause of a short rest', async () => {
  const restAfter = { restMinutes: 390, adjacentShiftAt: '2027-01-15T21:30:00+01:00' };

  await renderOffer({ restDetails: { ...restLimits, restAfter } });

  expect(
    screen.getByText('Only 6 h 30 of rest before your shift that starts at 21:30 on Friday.'),
  ).toBeOnTheScreen();
});

test('gives the hours and the limit of a weekly warning', async () => {
  await renderOffer({ restDetails: { ...restLimits, weeklyMinutes: 3000 } });

  expect(screen.getByText(/you would work 50 h in 7 days, more than 48 h/)).toBeOnTheScreen();
});

test('disables Apply offline', async () => {
  await renderOffer({});

  act(() => onlineManager.setOnline(false));

  expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
});

test('asks before an instant booking', async () => {
  const requests = await renderOffer({ instantBooking: true, confirmsInstantly: true });

  await userEvent.press(screen.getByRole('button', { name: 'Apply' }));

  expect(await screen.findByText('Book this shift?')).toBeOnTheScreen();
  expect(requests.filter(({ route }) => route.startsWith('POST'))).toEqual([]);
});

test('replaces cancelling with the phone number after the deadline', async () => {
  await renderOffer({
    applicationStatus: 'selected',
    cancellationDeadline: '2027-01-12T07:00:00+01:00',
    institutionPhone: '+33400000000',
  });

  expect(screen.getByRole('button', { name: /^Call \+33/ })).toBeEnabled();
  expect(screen.queryByRole('button', { name: 'Cancel this shift' })).toBeNull();
});

test('closes the withdrawal sheet when a selection arrives', async () => {
  await renderOffer({ applicationStatus: 'applied' });
  await userEvent.press(screen.getByRole('button', { name: 'Withdraw application' }));
  await screen.findByText('Withdraw your application?');

  stubOffer({ applicationStatus: 'selected', cancellationDeadline: '2027-01-14T07:00:00+01:00' });
  await act(() => invalidateResources(['offer']));

  await screen.findByText('Shift confirmed');
  await waitFor(() =>
    expect(screen.queryByRole('button', { name: /^(Withdraw|Cancel my shift)$/ })).toBeNull(),
  );
});

test('says so when the offer is no longer visible', async () => {
  stubApi({ [`GET /offers/${OFFER_ID}`]: createProblem(404, 'not_found') });

  renderWithProviders(<OfferDetail offerId={OFFER_ID} />);

  expect(await screen.findByText('This offer is no longer available')).toBeOnTheScreen();
});

function cacheScheduledOffer(offer: Offer) {
  const queryKey = listScheduleQueryKey({ query: { period: 'upcoming' } });
  queryClient.setQueryData(
    queryKey,
    buildPage([buildApplication(offer, { status: offer.applicationStatus })]),
  );
}

function renderOfferOffline() {
  stubApi({});
  onlineManager.setOnline(false);
  renderWithProviders(<OfferDetail offerId={OFFER_ID} />);
}

test('shows offline a selection that arrived after the offer was last opened', async () => {
  const offer = buildOffer({ id: OFFER_ID, applicationStatus: 'applied' });
  const queryKey = getOfferQueryKey({ path: { id: OFFER_ID } });
  queryClient.setQueryData(queryKey, offer, { updatedAt: Date.now() - 60_000 });
  cacheScheduledOffer({
    ...offer,
    applicationStatus: 'selected',
    cancellationDeadline: '2027-01-14T07:00:00+01:00',
  });

  renderOfferOffline();

  expect(await screen.findByRole('button', { name: 'Cancel this shift' })).toBeOnTheScreen();
});

test('says offline that the rest around a listed offer is unchecked', async () => {
  cacheScheduledOffer(buildOffer({ id: OFFER_ID, applicationStatus: 'applied' }));

  renderOfferOffline();

  expect(await screen.findByText(/^Your rest around this shift will be checked/)).toBeOnTheScreen();
});
