import { expect, getFutureDate, test } from './support/fixtures';
import { FIXED_OFFSET_ZONE, getShiftTimes } from './support/shift-times';

const lea = { firstName: 'Léa', lastName: 'Martin' };
const thomas = { firstName: 'Thomas', lastName: 'Nguyen' };

test('acceptance check 10: selecting one of two applicants fills the offer, and the other is not selected', async ({
  api,
  openApp,
}) => {
  const manager = await api.createManager();
  const offer = await api.publishOffer(manager, { seats: 1 });
  const otherNurse = await api.createMember(manager, thomas);
  await api.applyToOffer(await api.createMember(manager, lea), offer);
  await api.applyToOffer(otherNurse, offer);
  const managerPage = await openApp(manager, `/manager/offer/${offer.id}`);

  await managerPage.getByRole('button', { name: 'Select Léa Martin' }).click();

  await expect(managerPage.getByText('Filled', { exact: true })).toBeVisible();
  await expect(
    managerPage.getByRole('button', { name: /Thomas Nguyen.*Not selected/ }),
  ).toBeVisible();
  const nursePage = await openApp(otherNurse, `/offer/${offer.id}`);
  await expect(nursePage.getByText('You were not selected for this shift.')).toBeVisible();
});

test('a rest warning is confirmed before the selection', async ({ api, openApp }) => {
  const manager = await api.createManager();
  const nurse = await api.createMember(manager, lea);
  await api.confirmShift(manager, nurse, await api.publishOffer(manager));
  const offer = await api.publishOffer(manager, { startTime: '19:00', endTime: '23:00' });
  await api.applyToOffer(nurse, offer);
  const page = await openApp(manager, `/manager/offer/${offer.id}`);

  await page.getByRole('button', { name: 'Select Léa Martin' }).click();
  const sheet = page.getByRole('dialog', { name: 'Select Léa Martin?' });
  await expect(sheet.getByText('Short rest')).toBeVisible();
  await sheet.getByRole('button', { name: 'Select anyway' }).click();

  await expect(page.getByRole('button', { name: 'Call Léa Martin' })).toBeVisible();
});

test('an applicant confirmed elsewhere at that time is no longer available', async ({
  api,
  openApp,
}) => {
  const manager = await api.createManager();
  const otherManager = await api.createManager({ name: 'Hôpital du Parc' });
  const nurse = await api.createMember(manager, lea);
  await api.acceptMembership(otherManager, await api.requestMembership(nurse, otherManager));
  const date = getFutureDate(3);
  const offer = await api.publishOffer(manager, { date });
  await api.applyToOffer(nurse, offer);
  await api.confirmShift(otherManager, nurse, await api.publishOffer(otherManager, { date }));

  const page = await openApp(manager, `/manager/offer/${offer.id}`);

  await expect(page.getByText('No longer available')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Select Léa Martin' })).toBeDisabled();
});

test('05:40: a released seat is booked instantly and the manager’s screen updates', async ({
  api,
  openApp,
}) => {
  const manager = await api.createManager({ timeZone: FIXED_OFFSET_ZONE });
  const absentNurse = await api.createMember(manager, lea);
  const offer = await api.publishOffer(manager, { department: 'Emergency', ...getShiftTimes(1.5) });
  await api.confirmShift(manager, absentNurse, offer);
  const nursePage = await openApp(await api.createMember(manager, thomas), '/inbox');
  const managerPage = await openApp(manager, `/manager/offer/${offer.id}`);

  await managerPage.getByRole('button', { name: 'Release Léa Martin' }).click();
  await managerPage.getByRole('button', { name: 'Release the seat' }).click();
  await managerPage.getByRole('switch', { name: /^Instant booking/ }).click();
  await expect(managerPage.getByText('Instant booking is on').first()).toBeVisible();

  await nursePage
    .getByRole('main')
    .getByRole('button', { name: /Emergency/ })
    .click();
  await nursePage.getByRole('button', { name: 'Apply', exact: true }).click();
  await nursePage.getByRole('button', { name: 'Book this shift', exact: true }).click();
  await expect(nursePage.getByRole('dialog', { name: 'Shift confirmed' })).toBeVisible();

  await expect(managerPage.getByRole('button', { name: 'Call Thomas Nguyen' })).toBeVisible();
  await expect(managerPage.getByText('1 of 1 filled')).toBeVisible();
  await expect(managerPage.getByText('Thomas Nguyen booked instantly')).toBeVisible();
});
