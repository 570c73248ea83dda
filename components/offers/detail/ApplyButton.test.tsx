import { screen } from '@testing-library/react-native';

import { buildOffer } from '@/tests/support/builders';
import { renderWithProviders } from '@/tests/support/render';

import { ApplyButton } from './ApplyButton';

test.each([
  [false, 'Checking this offer…'],
  [true, 'Refresh this offer before you apply.'],
])(
  'with a cached offer and hasRefreshFailed=%s, the reason is "%s"',
  (hasRefreshFailed, reason) => {
    renderWithProviders(
      <ApplyButton
        offer={buildOffer()}
        now={0}
        isCurrent={false}
        hasRefreshFailed={hasRefreshFailed}
      />,
    );

    expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
    expect(screen.getByText(reason)).toBeOnTheScreen();
  },
);
