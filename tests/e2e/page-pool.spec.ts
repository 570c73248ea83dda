import { expect, test } from './support/fixtures';

test('a reused page has no storage, route or offline mode from its last use', async ({
  pagePool,
}) => {
  const usedPage = await pagePool.acquirePage([{ name: 'key', value: 'value' }]);
  await usedPage.route('**/healthz', (route) => route.abort());
  await usedPage.context().setOffline(true);
  await pagePool.releasePage(usedPage);

  const page = await pagePool.acquirePage([]);

  expect(page).toBe(usedPage);
  expect(await page.evaluate(() => localStorage.length)).toBe(0);
  const healthUrl = `${process.env.E2E_API_URL}/healthz`;
  expect(await page.evaluate(async (url) => (await fetch(url)).status, healthUrl)).toBe(204);
  await pagePool.releasePage(page);
});

test('a page with a WebSocket route is not reused', async ({ pagePool }) => {
  const page = await pagePool.acquirePage([]);
  await page.routeWebSocket(/\/ws$/, () => undefined);

  await pagePool.releasePage(page);

  expect(page.isClosed()).toBe(true);
});
