import { fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { renderWithProviders } from '@/tests/support/render';

import { CalendarLinkCard } from './CalendarLinkCard';

test('shares again after a share whose promise never settles', () => {
  const share = jest.spyOn(Share, 'share').mockReturnValue(new Promise(() => {}));
  renderWithProviders(<CalendarLinkCard url="https://api.wardline.test/calendar/token" />);

  fireEvent.press(screen.getByRole('button', { name: 'Share' }));
  fireEvent.press(screen.getByRole('button', { name: 'Share' }));

  expect(share).toHaveBeenCalledTimes(2);
});
