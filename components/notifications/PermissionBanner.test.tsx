import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { renderWithProviders } from '@/tests/support/render';
import { createTestPushService } from '@/tests/support/test-services';

import { PermissionBanner } from './PermissionBanner';

const BLOCKED_MESSAGE = /phone blocks Wardline’s notifications/;

function renderWithDeniedPermission() {
  const pushService = createTestPushService();
  const isPermissionDenied = jest.spyOn(pushService, 'isPermissionDenied').mockResolvedValue(true);
  renderWithProviders(<PermissionBanner />, { services: { pushService } });
  return isPermissionDenied;
}

test('says that the system blocks notifications', async () => {
  renderWithDeniedPermission();

  expect(await screen.findByText(BLOCKED_MESSAGE)).toBeOnTheScreen();
});

test('disappears on returning from Settings with the permission granted', async () => {
  const isPermissionDenied = renderWithDeniedPermission();
  await screen.findByText(BLOCKED_MESSAGE);

  isPermissionDenied.mockResolvedValue(false);
  act(() => focusManager.setFocused(true));

  await waitFor(() => expect(screen.queryByText(BLOCKED_MESSAGE)).toBeNull());
});
