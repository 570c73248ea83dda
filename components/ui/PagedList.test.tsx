import '@/tests/support/flash-list-layout';

import { screen } from '@testing-library/react-native';

import { ApiError } from '@/lib/api/api-error';
import { renderWithProviders } from '@/tests/support/render';

import { PagedList } from './PagedList';
import { Text } from './Text';

interface Item {
  id: string;
  title: string;
}

const items: Item[] = Array.from({ length: 2000 }, (_, index) => ({
  id: `${index}`,
  title: `Row ${index}`,
}));
const ItemRow = jest.fn(({ item }: { item: Item }) => <Text>{item.title}</Text>);

function buildList(data: Item[] | undefined, error: unknown = null) {
  const query = {
    data,
    error,
    dataUpdatedAt: 0,
    hasNextPage: false,
    isFetching: false,
    isFetchingNextPage: false,
    isFetchNextPageError: false,
    refetch: jest.fn(),
    fetchNextPage: jest.fn(),
  };
  return <PagedList query={query} ItemComponent={ItemRow} empty={<Text>Nothing here</Text>} />;
}

test('mounts only the rows near the viewport', async () => {
  renderWithProviders(buildList(items));
  expect((await screen.findAllByText(/^Row/)).length).toBeLessThan(30);
});

test('renders only the changed row again after an update', async () => {
  renderWithProviders(buildList(items.slice(0, 5)));
  await screen.findByText('Row 4');
  ItemRow.mockClear();
  screen.rerender(buildList([{ id: '0', title: 'Changed' }, ...items.slice(1, 5)]));
  await screen.findByText('Changed');
  expect(ItemRow).toHaveBeenCalledTimes(1);
});

test('renders only the new row after a refetch inserts one', async () => {
  renderWithProviders(buildList(items.slice(1, 5)));
  await screen.findByText('Row 4');
  ItemRow.mockClear();
  screen.rerender(buildList(items.slice(0, 5).map((item) => ({ ...item }))));
  await screen.findByText('Row 0');
  expect(ItemRow).toHaveBeenCalledTimes(1);
});

test('shows an error instead of the empty state when loading fails', async () => {
  renderWithProviders(buildList(undefined, new ApiError('internal_error', 500)));
  expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible();
  expect(screen.queryByText('Nothing here')).toBeNull();
});
