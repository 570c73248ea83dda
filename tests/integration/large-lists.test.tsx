import '@/tests/support/flash-list-layout';

import type { QueryKey } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { OfferCard } from '@/components/offers/feed/OfferCard';
import { OfferFeed } from '@/components/offers/feed/OfferFeed';
import { MemberRow } from '@/components/team/MemberRow';
import { TeamList } from '@/components/team/TeamList';
import { useLiveUpdates } from '@/hooks/use-live-updates';
import type { Membership, Resource } from '@/lib/api/generated';
import {
  listMembershipsInfiniteQueryKey,
  listOffersInfiniteQueryKey,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/lib/api/query-client';
import { buildOffer, buildPage, buildUser } from '@/tests/support/builders';
import { renderWithProviders } from '@/tests/support/render';
import { stubApi, type RecordedRequest } from '@/tests/support/stub-api';
import { createTestPushService } from '@/tests/support/test-services';

// Each row is wrapped in a spy that counts its renders.
jest.mock('@/components/offers/feed/OfferCard', () => ({
  OfferCard: jest.fn(jest.requireActual('@/components/offers/feed/OfferCard').OfferCard),
}));
jest.mock('@/components/team/MemberRow', () => ({
  MemberRow: jest.fn(jest.requireActual('@/components/team/MemberRow').MemberRow),
}));

const PAGE_SIZE = 20;
const ROW_HEIGHT = 200;

function buildMembership(lastName: string): Membership {
  const { id, createdAt } = buildUser();
  const documentCounts = { documentCount: 1, expiringDocumentCount: 0, expiredDocumentCount: 0 };
  const member = { firstName: 'Zoé', lastName, profession: 'nurse', ...documentCounts } as const;
  return { id, institutionId: id, userId: id, status: 'accepted', via: 'code', createdAt, member };
}

interface ListCase {
  name: string;
  itemCount: number;
  element: ReactElement;
  Row: unknown;
  route: string;
  resource: Resource;
  getQueryKey: () => QueryKey;
  buildItem: (title: string) => { id: string };
}

const listCases: ListCase[] = [
  {
    name: '2,000 offers',
    itemCount: 2000,
    element: <OfferFeed />,
    Row: OfferCard,
    route: 'GET /offers',
    resource: 'offer',
    getQueryKey: () => listOffersInfiniteQueryKey({ query: {} }),
    buildItem: (department) => buildOffer({ department }),
  },
  {
    name: '500 members',
    itemCount: 500,
    element: <TeamList />,
    Row: MemberRow,
    route: 'GET /memberships',
    resource: 'membership',
    getQueryKey: () => listMembershipsInfiniteQueryKey({ query: { status: 'accepted' } }),
    buildItem: buildMembership,
  },
];

function LiveUpdates() {
  useLiveUpdates('professional');
  return null;
}

function findRow(title: string) {
  return screen.findByText(new RegExp(`${title}$`));
}

async function scrollToRow(index: number) {
  fireEvent.scroll(screen.UNSAFE_getAllByType(ScrollView)[0]!, {
    nativeEvent: {
      contentOffset: { x: 0, y: index * ROW_HEIGHT },
      contentSize: { width: 390, height: Number.MAX_SAFE_INTEGER },
      layoutMeasurement: { width: 390, height: 800 },
    },
  });
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

describe.each(listCases)('with $name loaded', (listCase) => {
  const { itemCount, route, resource, buildItem } = listCase;
  const Row = listCase.Row as jest.Mock;
  const pushService = createTestPushService();
  let items: { id: string }[];
  let requests: RecordedRequest[];

  function getPage(offset: number) {
    const nextOffset = offset + PAGE_SIZE;
    const nextCursor = nextOffset < itemCount ? String(nextOffset) : null;
    return buildPage(items.slice(offset, nextOffset), nextCursor);
  }

  function countPageRequests() {
    return requests.filter((request) => request.route === route && !request.query.limit).length;
  }

  /** Changes an item on the server, announces it on the socket, and waits for the refetch. */
  async function renameItem(index: number) {
    items[index] = { ...buildItem('Changed'), id: items[index]!.id };
    pushService.emitMessage({ type: 'change', resource });
    await act(() => jest.advanceTimersByTimeAsync(1000));
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  }

  beforeEach(async () => {
    items = Array.from({ length: itemCount }, (_, index) => buildItem(`Row ${index}`));
    const offsets = Array.from({ length: itemCount / PAGE_SIZE }, (_, index) => index * PAGE_SIZE);
    requests = stubApi({
      [route]: ({ query }: RecordedRequest) =>
        query.status === 'pending' ? buildPage([]) : getPage(Number(query.cursor ?? 0)),
    });
    queryClient.setQueryData(listCase.getQueryKey(), {
      pages: offsets.map(getPage),
      pageParams: offsets.map((offset) => (offset === 0 ? {} : String(offset))),
    });
    renderWithProviders(
      <>
        <LiveUpdates />
        {listCase.element}
      </>,
      { services: { pushService } },
    );
    await scrollToRow(itemCount - 4);
    await findRow(`Row ${itemCount - 3}`);
  });

  it('mounts only the rows near the viewport', () => {
    expect(screen.getAllByText(/Row \d+$/).length).toBeLessThan(30);
  });

  it('renders only the changed row after a live update', async () => {
    Row.mockClear();

    await renameItem(itemCount - 3);

    expect(await findRow('Changed')).toBeOnTheScreen();
    expect(Row).toHaveBeenCalledTimes(1);
  });

  it('refetches only the last 3 pages for a live update at the end', async () => {
    await renameItem(itemCount - 3);

    expect(countPageRequests()).toBe(3);
  });

  it('refetches only the first 5 pages for a live update at the top', async () => {
    await scrollToRow(0);

    await renameItem(0);

    expect(countPageRequests()).toBe(5);
  });

  it('shows a change to a skipped page once the user scrolls back to it', async () => {
    await renameItem(0);

    await scrollToRow(0);

    expect(await findRow('Changed')).toBeOnTheScreen();
  });
});
