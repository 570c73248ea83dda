import { getMembership } from '@/lib/api/generated';

import { expect, getFutureDate, test } from './support/fixtures';

const thomas = { firstName: 'Thomas', lastName: 'Nguyen' };

test('a manager reviews a join request and accepts it', async ({ api, openApp }) => {
  const manager = await api.createManager();
  await api.requestMembership(await api.createProfessional(), manager);
  const page = await openApp(manager, '/manager/team');

  await page.getByRole('button', { name: /Zoé Marchand/ }).click();
  await expect(page.getByText('10101010101')).toBeVisible();
  await expect(page.getByRole('button', { name: /Diploma/ })).toBeVisible();
  await page.getByRole('button', { name: 'Accept', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Members' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Join requests' })).toBeHidden();
});

test('a manager refuses a join request with a reason', async ({ api, openApp }) => {
  const manager = await api.createManager();
  const nurse = await api.createProfessional();
  const { id } = await api.requestMembership(nurse, manager);
  const page = await openApp(manager, `/manager/member/${id}`);

  await page.getByRole('button', { name: 'Refuse', exact: true }).click();
  await page.getByLabel('Reason (optional)').fill('The diploma is unreadable.');
  await page.getByRole('button', { name: 'Refuse request' }).click();

  await expect(page).toHaveURL('/manager/team');
  expect((await getMembership({ client: nurse.client, path: { id } })).data).toMatchObject({
    status: 'refused',
    refusalReason: 'The diploma is unreadable.',
  });
});

test('the search ignores case and accents', async ({ api, openApp }) => {
  const manager = await api.createManager();
  await api.createMember(manager);
  await api.createMember(manager, thomas);
  const page = await openApp(manager, '/manager/team');

  await page.getByLabel('Search by name').fill('ZOE');

  await expect(page.getByRole('button', { name: /Zoé Marchand|Thomas Nguyen/ })).toHaveText([
    /Zoé Marchand/,
  ]);
});

test('members are filtered by profession', async ({ api, openApp }) => {
  const manager = await api.createManager();
  await api.createMember(manager);
  await api.createMember(manager, { ...thomas, profession: 'nursing_assistant' });
  const page = await openApp(manager, '/manager/team');

  await page.getByRole('button', { name: 'Profession' }).click();
  await page.getByRole('radio', { name: 'Nursing assistant' }).click();

  await expect(page.getByRole('button', { name: /Zoé Marchand|Thomas Nguyen/ })).toHaveText([
    /Thomas Nguyen/,
  ]);
});

test('members are filtered by expiring documents', async ({ api, openApp }) => {
  const manager = await api.createManager();
  await api.createMember(manager);
  await api.uploadDocument(await api.createMember(manager, thomas), {
    expiresOn: getFutureDate(10),
  });
  const page = await openApp(manager, '/manager/team');

  await page.getByRole('checkbox', { name: 'Expiring documents' }).click();

  await expect(page.getByRole('button', { name: /Zoé Marchand|Thomas Nguyen/ })).toHaveText([
    /Thomas Nguyen.*1 expires soon/,
  ]);
});

test('a manager removes a member', async ({ api, openApp }) => {
  const manager = await api.createManager();
  const { membership } = await api.createMember(manager);
  const page = await openApp(manager, `/manager/member/${membership.id}`);

  await page.getByRole('button', { name: 'Remove from network' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();

  await expect(page.getByText('No members yet')).toBeVisible();
});

test('removing a member with an upcoming shift is refused with the reason', async ({
  api,
  openApp,
}) => {
  const manager = await api.createManager();
  const nurse = await api.createMember(manager);
  await api.confirmShift(manager, nurse, await api.publishOffer(manager));
  const page = await openApp(manager, `/manager/member/${nurse.membership.id}`);

  await page.getByRole('button', { name: 'Remove from network' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();

  await expect(page.getByRole('alert')).toContainText('still has a confirmed shift here');
});
