import { screen, userEvent } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { renderWithProviders } from '@/tests/support/render';

import { ContactOperatorButton } from './ContactOperatorButton';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

test("opens a mail to the operator's address", async () => {
  renderWithProviders(<ContactOperatorButton />, {
    services: { operatorEmail: 'help@example.org' },
  });

  await userEvent.press(screen.getByRole('button', { name: 'Contact the operator' }));

  expect(openURL).toHaveBeenCalledWith('mailto:help@example.org');
});

test('is absent from a build without that address', () => {
  renderWithProviders(<ContactOperatorButton />);

  expect(screen.queryByRole('button')).toBeNull();
});
