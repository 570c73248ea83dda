import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { TextField } from './TextField';

const PLACEHOLDER = 'Emergency, Geriatrics…';

function renderEmptyField(fontScale: number) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  const field = { value: '', onChange: jest.fn(), onBlur: jest.fn() };
  render(<TextField field={field} label="Department" placeholder={PLACEHOLDER} />);
}

test('shows the placeholder in the box at the default text size', () => {
  renderEmptyField(1);

  expect(screen.getByPlaceholderText(PLACEHOLDER)).toBeOnTheScreen();
});

test('shows the placeholder as a hint at a large text size', () => {
  renderEmptyField(2);

  expect(screen.getByText(PLACEHOLDER)).toBeOnTheScreen();
  expect(screen.queryByPlaceholderText(PLACEHOLDER)).toBeNull();
});
