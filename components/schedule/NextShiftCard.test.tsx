import { screen } from '@testing-library/react-native';

import { buildApplication, buildOffer, buildPage } from '@/tests/support/builders';
import { renderWithProviders } from '@/tests/support/render';
import { type RecordedRequest, stubApi } from '@/tests/support/stub-api';

import { NextShiftCard } from './NextShiftCard';

const confirmedShift = buildApplication(buildOffer());

test.each([
  ['2027-01-12T09:00:00+01:00', 'Fri 15 Jan'],
  ['2027-01-15T02:40:00+01:00', 'Starts in 4 h 20'],
  ['2027-01-15T14:20:00+01:00', 'Ends in 40 min'],
])('at %s the card reads "%s"', async (now, expectedTitle) => {
  stubApi({ 'GET /schedule': buildPage([confirmedShift]) });

  renderWithProviders(<NextShiftCard now={Date.parse(now)} />);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('finds a confirmed shift beyond the loaded pages', async () => {
  const pendingApplication = buildApplication(buildOffer({ department: 'Geriatrics' }), {
    status: 'applied',
  });
  stubApi({
    'GET /schedule': ({ query }: RecordedRequest) =>
      query.status ? buildPage([confirmedShift]) : buildPage([pendingApplication], 'cursor'),
  });

  renderWithProviders(<NextShiftCard now={Date.parse('2027-01-12T09:00:00+01:00')} />);

  expect(await screen.findByText(/Cardiology/)).toBeOnTheScreen();
});

test('names the institution', async () => {
  stubApi({ 'GET /schedule': buildPage([confirmedShift]) });

  renderWithProviders(<NextShiftCard now={Date.parse('2027-01-12T09:00:00+01:00')} />);

  expect(await screen.findByText(/Hôpital des Tilleuls/)).toBeOnTheScreen();
});
