// First, because it registers the native modules' mocks.
import { launchApp, signInThroughApi, waitForRequests } from './support/native-app';

import { addDays } from 'date-fns/addDays';
import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';

import { testPassword } from '@/dev/test-logins';
import * as sdk from '@/lib/api/generated';
import { queryClient } from '@/lib/api/query-client';
import { getDeviceDate } from '@/lib/format/wall-clock';

const routeFiles = readdirSync('app', { recursive: true, encoding: 'utf8' }).filter((file) =>
  /^\(.*(?<!_layout)\.tsx$/.test(file),
);

let nurse;
let manager;
let offerCount = 0;

/** Each offer gets a week of its own, beyond the seed's, so that no overlap or rest rule applies. */
async function publishOffer() {
  const date = getDeviceDate(addDays(Date.now(), 100 + 7 * offerCount++));
  const { client } = manager;
  const { data: draft } = await sdk.createOffer({
    client,
    body: {
      department: 'Neonatology',
      type: 'overtime',
      profession: 'nurse',
      date,
      startTime: '08:00',
      endTime: '16:00',
      seats: 1,
    },
  });
  return (await sdk.publishOffer({ client, path: { id: draft.id } })).data;
}

function getScheduledContents() {
  return jest
    .mocked(Notifications.scheduleNotificationAsync)
    .mock.calls.map(([{ content }]) => content);
}

beforeAll(async () => {
  nurse = await signInThroughApi('nurse@example.org');
  manager = await signInThroughApi('manager@example.org');
});

describe('routes', () => {
  let ids;

  beforeAll(async () => {
    const { client } = nurse;
    const memberships = (await sdk.listMemberships({ client })).data.items;
    const membership = memberships.find(
      ({ institutionId }) => institutionId === manager.user.institutionId,
    );
    const pastShifts = (await sdk.listSchedule({ client, query: { period: 'past' } })).data.items;
    const month = pastShifts.find(({ status }) => status === 'selected').offer.start.slice(0, 7);
    ids = {
      offer: (await publishOffer()).id,
      network: membership.id,
      member: membership.id,
      document: (await sdk.listDocuments({ client })).data.items[0].id,
      timesheet: (await sdk.listTimesheets({ client, query: { month } })).data.items[0].id,
    };
  });

  function getPathname(routeFile: string) {
    return `/${routeFile}`
      .replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '')
      .replace(/(\w+)\/\[id\]/, (_, resource) => `${resource}/${ids[resource]}`);
  }

  function getSession(routeFile: string) {
    if (routeFile.startsWith('(auth)')) return null;
    return routeFile.startsWith('(manager)') ? manager : nurse;
  }

  test.each(routeFiles)('%s mounts and loads its data', async (routeFile) => {
    const pathname = getPathname(routeFile);

    const app = await launchApp(getSession(routeFile), pathname);

    await screen.findAllByRole('heading');
    await waitForRequests();
    expect(screen.queryByText('Something went wrong')).toBeNull();
    expect(
      queryClient.getQueryCache().findAll({ predicate: ({ state }) => state.status === 'error' }),
    ).toEqual([]);
    expect(app.getPathname()).toBe(pathname);
  });
});

describe('main flow', () => {
  test('signing in opens the feed', async () => {
    await launchApp(null);

    fireEvent.changeText(await screen.findByLabelText('E-mail'), 'nurse@example.org');
    fireEvent.changeText(screen.getByLabelText('Password'), testPassword);
    fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

    expect(await screen.findByText(/\d+ open for you/)).toBeOnTheScreen();
  });

  test('a professional applies to an offer', async () => {
    const offer = await publishOffer();
    await launchApp(nurse, `/offer/${offer.id}`);

    fireEvent.press(await screen.findByRole('button', { name: 'Apply', disabled: false }));

    expect(await screen.findByRole('button', { name: 'Withdraw application' })).toBeOnTheScreen();
  });

  test('a manager selects an applicant', async () => {
    const offer = await publishOffer();
    await sdk.applyToOffer({ client: nurse.client, path: { id: offer.id } });
    await launchApp(manager, `/manager/offer/${offer.id}`);

    fireEvent.press(await screen.findByRole('button', { name: /^Select / }));

    expect(await screen.findByText('1 of 1 filled')).toBeOnTheScreen();
  });

  test('a selection schedules a reminder on the open app', async () => {
    const offer = await publishOffer();
    const path = { id: offer.id };
    const { data: application } = await sdk.applyToOffer({ client: nurse.client, path });
    await launchApp(nurse, `/offer/${offer.id}`);
    await screen.findByRole('button', { name: 'Withdraw application' });

    await sdk.selectApplicant({
      client: manager.client,
      path,
      body: { applicationId: application.id },
    });

    await waitFor(() =>
      expect(getScheduledContents()).toContainEqual(
        expect.objectContaining({
          title: 'Today at 08:00: your shift',
          data: { href: `/offer/${offer.id}` },
        }),
      ),
    );
  });

  test('a tapped alert opens its offer from a cold start, above the tabs', async () => {
    const href = `/offer/${(await publishOffer()).id}`;
    jest.mocked(Notifications.getLastNotificationResponse).mockReturnValueOnce({
      notification: { request: { content: { data: { href } } } },
    });

    const app = await launchApp(nurse);

    await waitFor(() => expect(app.getPathname()).toBe(href));
    expect(router.canGoBack()).toBe(true);
  });
});
