import { render, screen } from '@testing-library/react-native';

import { ProfileLinks } from './ProfileLinks';

test('shows the approved hours of the month', () => {
  render(<ProfileLinks documents={[]} approvedMinutes={450} />);

  expect(screen.getByText('7 h 30 approved this month')).toBeOnTheScreen();
});
