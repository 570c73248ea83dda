import { cancelOffer, getMe, publishOfferSeries, updateMe } from '@/lib/api/generated';

import { expect, getFutureDate, test } from './support/fixtures';
import { getAlertTitles, getReminderHrefs, waitForLiveConnection } from './support/push';

test('acceptance check 7: an accepted request raises a push and shows Accepted', async ({
  api,
  openApp,
}) => {
  const manager = await api.createManager();
  const nurse = await api.createProfessional();
  const membership = await api.requestMembership(nurse, manager);
  const nursePage = await openApp(nurse, '/networks');
  await expect(
    nursePage.getByRole('button', { name: /Clinique des Cèdres.*Pending/ }),
  ).toBeVisible();
  await waitForLiveConnection(nursePage);

  const managerPage = await openApp(manager, `/manager/member/${membership.id}`);
  await managerPage.getByRole('button', { name: 'Accept', exact: true }).click();

  await expect.poll(() => getAlertTitles(nursePage)).toEqual(['Join request accepted']);
  await expect(
    nursePage.getByRole('button', { name: /Clinique des Cèdres.*Accepted/ }),
  ).toBeVisible();
});

test('a published offer appears in the open feed', async ({ api, openApp }) => {
  const manager = await api.createManager();
  const page = await openApp(await api.createMember(manager), '/offers');
  await expect(page.getByText('No open offers right now')).toBeVisible();

  await api.publishOffer(manager, { department: 'Neonatology' });

  await expect(page.getByRole('button', { name: /Neonatology/ })).toBeVisible();
});

test('tapping an alert opens its offer', async ({ api, openApp }) => {
  const manager = await api.createManager();
  const page = await openApp(await api.createMember(manager), '/profile');
  await waitForLiveConnection(page);
  const offer = await api.publishOffer(manager);
  await expect.poll(() => getAlertTitles(page)).toHaveLength(1);

  await page.evaluate(() => pushRecorder.openAlert());

  await expect(page).toHaveURL(`/offer/${offer.id}`);
});

test('a replayed notification raises its alert again', async ({ api, openApp }) => {
  const manager = await api.createManager();
  const page = await openApp(await api.createMember(manager), '/profile');
  await waitForLiveConnection(page);
  await api.publishOffer(manager);
  await expect.poll(() => getAlertTitles(page)).toHaveLength(1);

  await page.evaluate(() => pushRecorder.replayNotification());

  await expect.poll(() => getAlertTitles(page)).toHaveLength(2);
});

test('with notifications off, the inbox fills without an alert', async ({ api, openApp }) => {
  const manager = await api.createManager();
  const nurse = await api.createMember(manager);
  await updateMe({ client: nurse.client, body: { pushEnabled: false } });
  const page = await openApp(nurse, '/offers');
  await waitForLiveConnection(page);

  await api.publishOffer(manager);

  await expect(page.getByRole('button', { name: 'Notifications, 2 unread' })).toBeVisible();
  expect(await getAlertTitles(page)).toEqual([]);
});

test('opening an inbox row shows its screen and marks it as read', async ({ api, openApp }) => {
  const nurse = await api.createMember(await api.createManager());
  const page = await openApp(nurse, '/offers');
  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();

  await page.getByRole('button', { name: /^Unread, Join request accepted/ }).click();

  await expect(page).toHaveURL(`/network/${nurse.membership.id}`);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: /^Join request accepted/ })).toBeVisible();
});

test('Mark all as read clears the badge', async ({ api, openApp }) => {
  const page = await openApp(await api.createMember(await api.createManager()), '/inbox');

  await page.getByRole('button', { name: 'Mark all as read' }).click();

  await expect(page.getByText('All marked as read')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();
});

test("a join request appears on the manager's Team tab", async ({ api, openApp }) => {
  const manager = await api.createManager();
  const page = await openApp(manager, '/manager/offers');
  await expect(page.getByRole('tab', { name: 'Team', exact: true })).toBeVisible();

  await api.requestMembership(await api.createProfessional(), manager);

  await expect(page.getByRole('tab', { name: 'Team, 1 to review' })).toBeVisible();
});

test("a shift's reminder is removed when the shift is cancelled", async ({ api, openApp }) => {
  const manager = await api.createManager();
  const nurse = await api.createMember(manager);
  const offer = await api.publishOffer(manager);
  await api.confirmShift(manager, nurse, offer);
  const page = await openApp(nurse, '/profile');
  await expect.poll(() => getReminderHrefs(page)).toEqual([`/offer/${offer.id}`]);

  await cancelOffer({ client: manager.client, path: { id: offer.id } });

  await expect.poll(() => getReminderHrefs(page)).toEqual([]);
});

test("the account takes the phone's language and time zone", async ({ api, openApp }) => {
  const nurse = await api.createProfessional();

  await openApp(nurse, '/offers', { locale: 'fr-FR', timezoneId: 'America/Guadeloupe' });

  await expect
    .poll(async () => (await getMe({ client: nurse.client })).data)
    .toMatchObject({ locale: 'fr', timeZone: 'America/Guadeloupe' });
});

test("a series' inbox row returns to the feed", async ({ api, openApp }) => {
  const manager = await api.createManager();
  const nurse = await api.createMember(manager);
  await publishOfferSeries({
    client: manager.client,
    body: {
      offer: {
        department: 'Neonatology',
        type: 'replacement',
        profession: 'nurse',
        date: getFutureDate(3),
        startTime: '08:00',
        endTime: '16:00',
        seats: 1,
      },
      weekdays: [1, 3],
      until: getFutureDate(9),
    },
  });
  const page = await openApp(nurse, '/profile');
  await page.getByRole('button', { name: /^Notifications/ }).click();

  await page.getByRole('button', { name: /^Unread, .*Neonatology/ }).click();

  await expect(page.getByRole('tab', { name: 'Offers', selected: true })).toBeVisible();
  await expect(page.getByRole('tablist', { includeHidden: true })).toHaveCount(1);
});

test('a tab opened from a notification’s screen is the original one', async ({ api, openApp }) => {
  const manager = await api.createManager();
  const nurse = await api.createMember(manager);
  await api.publishOffer(manager, { instantBooking: true });
  const page = await openApp(nurse, '/offers');
  await page.getByRole('button', { name: 'Notifications, 2 unread' }).click();
  await page.getByRole('button', { name: /^Unread, .*Cardiology/ }).click();
  await page.getByRole('button', { name: 'Apply', exact: true }).click();
  await page.getByRole('button', { name: 'Book this shift' }).click();

  await page.getByRole('button', { name: 'See my schedule' }).click();

  await expect(page.getByRole('tab', { name: 'Schedule', selected: true })).toBeVisible();
  await expect(page.getByRole('tablist', { includeHidden: true })).toHaveCount(1);
});
