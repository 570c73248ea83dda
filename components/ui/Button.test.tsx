import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderWithProviders } from '@/tests/support/render';

import { Button } from './Button';

test('ignores a second press while the first is pending', () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  renderWithProviders(<Button label="Apply" onPress={onPress} />);
  fireEvent.press(screen.getByRole('button'));
  fireEvent.press(screen.getByRole('button'));
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('is enabled again after a failure', async () => {
  renderWithProviders(
    <Button label="Apply" onPress={() => Promise.reject(new Error('refused'))} />,
  );
  fireEvent.press(screen.getByRole('button'));
  expect(screen.getByRole('button')).toBeBusy();
  await waitFor(() => expect(screen.getByRole('button')).toBeEnabled());
});

test('disables a write offline and gives the reason', () => {
  onlineManager.setOnline(false);
  renderWithProviders(<Button requiresNetwork label="Apply" onPress={jest.fn()} />);
  expect(screen.getByRole('button')).toBeDisabled();
  expect(screen.getByText('You need a connection to do this.')).toBeVisible();
});
