import { screen } from '@testing-library/react-native';

import { useOfferForm } from '@/hooks/use-offer-form';
import { createBlankValues } from '@/lib/manager-offers/form-values';
import { renderWithProviders } from '@/tests/support/render';

import { BookingOptions } from './BookingOptions';

function OptionsWithRate({ hourlyRate }: { hourlyRate: string }) {
  const form = useOfferForm({ ...createBlankValues('2027-01-12'), hourlyRate }, jest.fn());
  return <BookingOptions form={form} currency="EUR" areTermsLocked={false} />;
}

test('summarizes the typed rate as an amount of money', () => {
  renderWithProviders(<OptionsWithRate hourlyRate="32,5" />);

  expect(screen.getByText('€32.50 an hour')).toBeOnTheScreen();
});
