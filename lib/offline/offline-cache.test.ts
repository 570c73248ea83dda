import AsyncStorage from '@react-native-async-storage/async-storage';

import { configureApi } from '@/lib/api/configure-api';
import {
  getOfferOptions,
  listDocumentsOptions,
  listOffersInfiniteOptions,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { cursorPaging } from '@/lib/api/paging';
import { queryClient } from '@/lib/api/query-client';
import { useSessionStore } from '@/lib/stores/session-store';
import { buildOffer, buildPage } from '@/tests/support/builders';
import { createProblem, stubApi } from '@/tests/support/stub-api';
import { TEST_API_URL } from '@/tests/support/test-services';

import { findListedOffer } from './find-listed-offer';
import { clearOfflineCache, openOfflineCache } from './offline-cache';

const DAY_MS = 24 * 60 * 60 * 1000;
const offer = buildOffer();

function fetchFeed(options?: Parameters<typeof listOffersInfiniteOptions>[0]) {
  return queryClient.prefetchInfiniteQuery({
    ...listOffersInfiniteOptions(options),
    ...cursorPaging,
    staleTime: 0,
  });
}

async function readStorage() {
  await jest.advanceTimersByTimeAsync(5_000);
  return AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
}

/** Simulates a cold start: memory is lost and storage is kept. */
async function restartAs(userId: string, delayMs = 0) {
  const entries = await readStorage();
  await clearOfflineCache();
  await AsyncStorage.multiSet(entries);
  jest.setSystemTime(Date.now() + delayMs);
  await openOfflineCache(userId);
}

beforeEach(async () => {
  jest.useFakeTimers();
  configureApi(TEST_API_URL, jest.fn());
  useSessionStore.setState({ session: { token: 'secret-token', userId: 'user-1' } });
  stubApi({ 'GET /offers': buildPage([offer]) });
  await openOfflineCache('user-1');
  await fetchFeed();
});

afterEach(async () => {
  await clearOfflineCache();
  await jest.runAllTimersAsync();
  jest.useRealTimers();
});

test('restores the feed a week later', async () => {
  await restartAs('user-1', 7 * DAY_MS);

  expect(findListedOffer(offer.id)?.offer).toEqual(offer);
});

test('keeps the unfiltered feed after many filtered ones', async () => {
  stubApi({ 'GET /offers': buildPage([]) });
  for (let day = 10; day < 20; day++) {
    jest.setSystemTime(Date.now() + 1_000);
    await fetchFeed({ query: { from: `2027-01-${day}` } });
  }

  await restartAs('user-1');

  expect(findListedOffer(offer.id)?.offer).toEqual(offer);
});

test('stays under the size that Android can read', async () => {
  stubApi({ 'GET /offers': buildPage(Array(100).fill(buildOffer({ notes: 'é'.repeat(2_000) }))) });
  for (let day = 10; day < 15; day++) await fetchFeed({ query: { from: `2027-01-${day}` } });

  const [[, storedCache]] = await readStorage();

  expect(Buffer.byteLength(storedCache)).toBeLessThan(2_000_000);
  expect(storedCache).toContain('listOffers');
});

test("does not restore another account's feed", async () => {
  await restartAs('user-2');

  expect(findListedOffer(offer.id)).toBeUndefined();
});

test('keeps the feed after a failed refetch', async () => {
  stubApi({});
  await fetchFeed();

  await restartAs('user-1');

  expect(findListedOffer(offer.id)?.offer).toEqual(offer);
});

test('does not store the token of a failed request', async () => {
  stubApi({});
  await fetchFeed();

  expect(JSON.stringify(await readStorage())).not.toContain('secret-token');
});

test('does not store documents', async () => {
  stubApi({ 'GET /documents': buildPage([]) });
  await queryClient.fetchQuery(listDocumentsOptions());

  expect(JSON.stringify(await readStorage())).not.toContain('listDocuments');
});

test('drops an offer that the server no longer shows', async () => {
  const options = { ...getOfferOptions({ path: { id: offer.id } }), staleTime: 0 };
  queryClient.setQueryData(options.queryKey, offer);
  stubApi({ [`GET /offers/${offer.id}`]: createProblem(404, 'not_found') });
  await queryClient.prefetchQuery(options);

  await restartAs('user-1');

  expect(queryClient.getQueryData(options.queryKey)).toBeUndefined();
});

test('discards a throttled write that is pending at sign-out', async () => {
  await clearOfflineCache();

  expect(JSON.stringify(await readStorage())).not.toContain(offer.id);
});

test('starts empty when the stored cache is corrupt', async () => {
  await clearOfflineCache();
  await AsyncStorage.setItem('wardline.offline-cache', '{');
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  await openOfflineCache('user-1');

  expect(queryClient.getQueryCache().getAll()).toEqual([]);
});
