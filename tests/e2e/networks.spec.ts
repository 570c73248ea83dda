import type { Page } from '@playwright/test';

import { getMembership, updateMembership } from '@/lib/api/generated';

import { expect, test } from './support/fixtures';

async function enterCode(page: Page, code: string) {
  await page.getByLabel('Institution code').fill(code);
  await page.getByRole('button', { name: 'Find the institution' }).click();
}

test('acceptance check 4: joining by code shows a pending membership to both sides', async ({
  api,
  openApp,
}) => {
  const manager = await api.createManager();
  const page = await openApp(await api.createProfessional(), '/networks');

  await page.getByRole('button', { name: 'Enter a code' }).click();
  await enterCode(page, manager.institution.joinCode!.toLowerCase());
  await expect(page.getByRole('dialog')).toContainText('Clinique des Cèdres');
  await page.getByRole('button', { name: 'Request to join' }).click();

  await expect(page.getByRole('button', { name: /Clinique des Cèdres.*Pending/ })).toBeVisible();
  const managerPage = await openApp(manager, '/manager/team');
  await expect(managerPage.getByText('Zoé Marchand')).toBeVisible();
});

test('acceptance check 5: an unknown code matches no institution', async ({ api, openApp }) => {
  const page = await openApp(await api.createProfessional(), '/join');

  await enterCode(page, 'ZZZZZZ');

  await expect(page.getByText('No institution matches this code.')).toBeVisible();
});

test('says what is shared with an unverified institution before sending', async ({
  api,
  openApp,
}) => {
  const { institution } = await api.createManager();
  const page = await openApp(await api.createProfessional(), '/join');

  await enterCode(page, institution.joinCode!);

  await expect(page.getByRole('dialog')).toContainText(
    /Not verified.*Your profile.*All your documents/,
  );
});

test('asks for a document instead of sending a request without one', async ({ api, openApp }) => {
  const { institution } = await api.createManager();
  const nurse = await api.signUp('professional');
  await api.saveProfile(nurse);
  const page = await openApp(nurse, '/join');

  await enterCode(page, institution.joinCode!);

  await expect(
    page.getByRole('dialog').getByRole('button', { name: 'Add a document' }),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'Request to join' })).toBeHidden();
});

test('shows the reason of a refusal and the date of the next request', async ({ api, openApp }) => {
  const manager = await api.createManager();
  const nurse = await api.createProfessional();
  const { id } = await api.requestMembership(nurse, manager);
  await updateMembership({
    client: manager.client,
    path: { id },
    body: { status: 'refused', refusalReason: 'Our pool is full' },
  });

  const page = await openApp(nurse, '/networks');

  await expect(
    page.getByRole('button', {
      name: /Our pool is full.*You can ask again on \d+ \w+ \d{4}.*Refused/,
    }),
  ).toBeVisible();
});

test('withdraws a pending request', async ({ api, openApp }) => {
  const nurse = await api.createProfessional();
  const { id } = await api.requestMembership(nurse, await api.createManager());
  const page = await openApp(nurse, `/network/${id}`);

  await page.getByRole('button', { name: 'Withdraw my request' }).click();
  await page.getByRole('button', { name: 'Withdraw', exact: true }).click();

  await expect(page.getByRole('button', { name: /Clinique des Cèdres.*Left/ })).toBeVisible();
});

test('asks to join again after leaving', async ({ api, openApp }) => {
  const { client, membership, ...nurse } = await api.createMember(await api.createManager());
  await updateMembership({ client, path: { id: membership.id }, body: { status: 'left' } });
  const page = await openApp(nurse, `/network/${membership.id}`);

  await page.getByRole('button', { name: 'Ask to join again' }).click();
  await page.getByRole('button', { name: 'Request to join' }).click();

  await expect(page.getByRole('button', { name: 'Withdraw my request' })).toBeVisible();
});

test('explains that a confirmed shift prevents leaving', async ({ api, openApp }) => {
  const manager = await api.createManager();
  const nurse = await api.createMember(manager);
  await api.confirmShift(manager, nurse, await api.publishOffer(manager));
  const page = await openApp(nurse, `/network/${nurse.membership.id}`);

  await page.getByRole('button', { name: 'Leave this network' }).click();
  await page.getByRole('button', { name: 'Leave', exact: true }).click();

  await expect(page.getByRole('dialog')).toContainText('A confirmed shift is still ahead');
});

test('mutes the alerts of one institution', async ({ api, openApp }) => {
  const nurse = await api.createMember(await api.createManager());
  const page = await openApp(nurse, `/network/${nurse.membership.id}`);

  await page.getByRole('switch', { name: /Mute new-offer alerts/ }).click();

  const request = { client: nurse.client, path: { id: nurse.membership.id } };
  await expect.poll(async () => (await getMembership(request)).data.muted).toBe(true);
});
