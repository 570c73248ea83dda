import { screen } from '@testing-library/react-native';

import { Text } from '@/components/ui/Text';
import { useInstitution } from '@/hooks/use-institution';
import { renderWithProviders } from '@/tests/support/render';
import { stubApi } from '@/tests/support/stub-api';

import { ManagerTabScreen } from './ManagerTabScreen';

jest.mock('@/hooks/use-institution');

test('a suspension replaces the content and the main action with the reason', async () => {
  stubApi({});
  jest
    .mocked(useInstitution)
    .mockReturnValue({ data: { suspended: true } } as ReturnType<typeof useInstitution>);

  renderWithProviders(
    <ManagerTabScreen title="Offers" floatingButton={<Text>New offer</Text>}>
      <Text>Offer list</Text>
    </ManagerTabScreen>,
  );

  expect(await screen.findByText('Your institution is suspended')).toBeOnTheScreen();
  expect(screen.queryByText(/Offer list|New offer/)).toBeNull();
});
