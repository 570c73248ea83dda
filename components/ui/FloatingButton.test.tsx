import { render, screen } from '@testing-library/react-native';
import Plus from 'lucide-react-native/icons/plus';
import { Dimensions } from 'react-native';

import { FloatingButton } from './FloatingButton';

test('hides its label on a narrow screen, and keeps its accessible name', () => {
  Dimensions.set({ window: { ...Dimensions.get('window'), width: 320 } });

  render(<FloatingButton icon={Plus} label="New offer" onPress={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'New offer' })).toBeOnTheScreen();
  expect(screen.queryByText('New offer')).toBeNull();
});
