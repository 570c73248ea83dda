import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { z } from 'zod';

import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { ApiError } from '@/lib/api/api-error';
import { emailSchema } from '@/lib/validation/fields';
import { renderWithProviders } from '@/tests/support/render';

import { useForm } from './use-form';

function EmailForm({ onSubmit }: { onSubmit: (output: unknown) => Promise<unknown> }) {
  const form = useForm({
    schema: z.object({ email: emailSchema }),
    initialValues: { email: '' },
    fieldByErrorCode: { email_taken: 'email' },
    onSubmit,
  });
  return (
    <>
      <TextField field={form.getField('email')} label="E-mail" />
      <SubmitButton form={form} label="Save" />
    </>
  );
}

function submitEmail(email: string, onSubmit: jest.Mock) {
  renderWithProviders(<EmailForm onSubmit={onSubmit} />);
  fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

function rejectWith(error: ApiError) {
  return jest.fn().mockRejectedValue(error);
}

test('submits the parsed values', async () => {
  const onSubmit = jest.fn().mockResolvedValue(undefined);
  submitEmail(' zoe@example.org ', onSubmit);
  await waitFor(() => expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled());
  expect(onSubmit.mock.calls).toEqual([[{ email: 'zoe@example.org' }]]);
});

test('shows no error while the user is still typing', () => {
  renderWithProviders(<EmailForm onSubmit={jest.fn()} />);
  fireEvent.changeText(screen.getByLabelText('E-mail'), 'zoe@');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('shows a validation error instead of submitting', async () => {
  const onSubmit = jest.fn();
  submitEmail('zoe@', onSubmit);
  await waitFor(() => expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled());
  expect(screen.getByText(/such as name@example.org/)).toBeVisible();
  expect(onSubmit).not.toHaveBeenCalled();
});

test('attaches a field error from the server to its field', async () => {
  submitEmail(
    'zoe@example.org',
    rejectWith(new ApiError('validation_failed', 422, { email: 'too_long' })),
  );
  await screen.findByText('This is too long.');
  expect(screen.getByLabelText('E-mail')).toHaveProp('accessibilityHint', 'This is too long.');
});

test('removes a refusal once its field is edited', async () => {
  submitEmail('zoe@example.org', rejectWith(new ApiError('email_taken', 409)));
  await screen.findByText(/already uses this e-mail/);
  fireEvent.changeText(screen.getByLabelText('E-mail'), 'zoe2@example.org');
  expect(screen.queryByText(/already uses this e-mail/)).toBeNull();
});

test('keeps the values when the server is unreachable', async () => {
  submitEmail('zoe@example.org', rejectWith(new ApiError('network_unreachable')));
  await screen.findByText(/can’t be reached/);
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('zoe@example.org');
});
