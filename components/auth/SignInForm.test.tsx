import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { probeServer } from '@/lib/offline/connectivity';
import { renderWithProviders } from '@/tests/support/render';
import { stubApi } from '@/tests/support/stub-api';

import { SignInForm } from './SignInForm';

function renderOffline() {
  onlineManager.setOnline(false);
  renderWithProviders(<SignInForm />);
}

test('shows the offline banner', () => {
  renderOffline();

  expect(screen.getByText('Offline · check your connection')).toBeOnTheScreen();
});

test('disables Sign in offline, with the reason', () => {
  renderOffline();

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
  expect(screen.getByText('You need a connection to do this.')).toBeOnTheScreen();
});

test('enables Sign in once the server answers a probe', async () => {
  renderOffline();
  stubApi({ 'GET /healthz': null });

  await act(probeServer);

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeEnabled();
});
