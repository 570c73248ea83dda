import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '@/tests/support/render';
import { stubApi } from '@/tests/support/stub-api';

import { InboxButton } from './InboxButton';

test('announces the unread count', async () => {
  stubApi({
    'GET /me/badges': {
      unreadNotificationCount: 2,
      pendingMembershipCount: 0,
      pendingTimesheetCount: 0,
    },
  });

  renderWithProviders(<InboxButton />);

  expect(await screen.findByRole('button', { name: 'Notifications, 2 unread' })).toBeVisible();
});
