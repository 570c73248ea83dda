import { render, screen } from '@testing-library/react-native';

import { ScreenHeader } from './ScreenHeader';

test('does not truncate a 100-character eyebrow', () => {
  const eyebrow = 'H'.repeat(100);

  render(<ScreenHeader eyebrow={eyebrow} title="Offers" />);

  expect(screen.getByText(eyebrow)).not.toHaveProp('numberOfLines');
});
