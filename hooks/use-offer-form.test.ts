import { act, waitFor } from '@testing-library/react-native';

import { ApiError } from '@/lib/api/api-error';
import { createEditValues } from '@/lib/manager-offers/form-values';
import { buildOffer } from '@/tests/support/builders';
import { renderHookWithProviders } from '@/tests/support/render';
import { createProblem, stubApi } from '@/tests/support/stub-api';

import { useOfferForm } from './use-offer-form';

const values = createEditValues(buildOffer());

function renderOfferForm(onSubmit = jest.fn()) {
  return renderHookWithProviders(() => useOfferForm(values, onSubmit)).result;
}

beforeEach(() => stubApi({}));

test.each([
  ['save', false],
  ['publish', true],
] as const)('%s submits with shouldPublish=%p', async (action, shouldPublish) => {
  const onSubmit = jest.fn();
  const form = renderOfferForm(onSubmit);

  await act(() => form.current[action]());

  expect(onSubmit).toHaveBeenCalledWith(expect.anything(), shouldPublish);
});

test('shows a nested field error of a series under its form field', async () => {
  const error = new ApiError('validation_failed', 422, { 'offer.breakMinutes': 'break_too_long' });
  const form = renderOfferForm(jest.fn().mockRejectedValue(error));

  await act(() => form.current.publish());

  expect(form.current.getField('breakMinutes').error).toBe(
    'The break must be shorter than the shift.',
  );
});

test('shows a field error of the preview before any submission', async () => {
  stubApi({
    'GET /offers/preview': createProblem(422, 'validation_failed', { startTime: 'start_in_past' }),
  });
  const form = renderOfferForm();

  await waitFor(() =>
    expect(form.current.getField('startTime').error).toBe('The shift must start in the future.'),
  );
});
