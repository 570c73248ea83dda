import ICAL from 'ical.js';

import { cancelOffer, createCalendarFeed, updateOffer } from '@/lib/api/generated';

import { api } from './support/api';
import { expect, getFutureDate, test } from './support/fixtures';

async function readEvents(url: string) {
  const calendar = new ICAL.Component(ICAL.parse(await (await fetch(url)).text()));
  return calendar.getAllSubcomponents('vevent').map((component) => new ICAL.Event(component));
}

function getNextFifthOfJuly() {
  const earliestDate = getFutureDate(2);
  const year = Number(earliestDate.slice(0, 4));
  return earliestDate <= `${year}-07-05` ? `${year}-07-05` : `${year + 1}-07-05`;
}

async function createConfirmedShift(date = getFutureDate(3)) {
  const manager = await api.createManager();
  const nurse = await api.createMember(manager);
  const offer = await api.publishOffer(manager, { date, startTime: '07:00', endTime: '14:30' });
  await api.confirmShift(manager, nurse, offer);
  return { nurse, offerRequest: { client: manager.client, path: { id: offer.id } } };
}

test('the link created in the app gives a 5 July 07:00 Paris shift at 05:00 UTC', async ({
  openApp,
}) => {
  const date = getNextFifthOfJuly();
  const { nurse } = await createConfirmedShift(date);
  const page = await openApp(nurse, '/calendar-subscription');

  await page.getByRole('button', { name: 'Create my link' }).click();

  const events = await readEvents(await page.getByText('/calendar-feeds/').innerText());
  expect(
    events.map(({ startDate, endDate }) => [startDate.toString(), endDate.toString()]),
  ).toEqual([[`${date}T05:00:00Z`, `${date}T12:30:00Z`]]);
});

test('an event keeps its UID when the offer is edited', async () => {
  const { nurse, offerRequest } = await createConfirmedShift();
  const { url } = (await createCalendarFeed({ client: nurse.client })).data;
  const [event] = await readEvents(url);

  await updateOffer({ ...offerRequest, body: { notes: 'Second floor' } });

  expect((await readEvents(url)).map(({ uid }) => uid)).toEqual([event!.uid]);
});

test('a cancelled shift disappears from the calendar', async () => {
  const { nurse, offerRequest } = await createConfirmedShift();
  const { url } = (await createCalendarFeed({ client: nurse.client })).data;
  expect(await readEvents(url)).toHaveLength(1);

  await cancelOffer(offerRequest);

  expect(await readEvents(url)).toEqual([]);
});

test('a link revoked in the app stops working', async ({ openApp }) => {
  const nurse = await api.createProfessional();
  const { url } = (await createCalendarFeed({ client: nurse.client })).data;
  const page = await openApp(nurse, '/calendar-subscription');

  await page.getByRole('button', { name: 'Revoke the link' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Revoke the link' }).click();

  await expect(page.getByRole('button', { name: 'Create my link' })).toBeVisible();
  expect((await fetch(url)).status).toBe(404);
});
