import { screen } from '@testing-library/react-native';

import type { Onboarding } from '@/lib/api/generated';
import { renderWithProviders } from '@/tests/support/render';
import { stubApi } from '@/tests/support/stub-api';

import { RemainingSteps } from './RemainingSteps';

function renderSteps(overrides: Partial<Onboarding>) {
  stubApi({});
  const onboarding = {
    hasProfile: true,
    hasDocument: false,
    hasPendingMembership: false,
    hasAcceptedMembership: false,
    ...overrides,
  };
  renderWithProviders(<RemainingSteps onboarding={onboarding} onRefresh={async () => {}} />);
}

test('counts the steps that remain', async () => {
  renderSteps({});

  expect(await screen.findByText('2 steps to your first offer')).toBeOnTheScreen();
});

test('asks for nothing more while a request is pending', async () => {
  renderSteps({ hasDocument: true, hasPendingMembership: true });

  expect(await screen.findByText('Your request is on its way')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
});
