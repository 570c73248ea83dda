import {
  launchApp,
  listLoggedErrors,
  listStringsOutsideText,
  setUpApp,
  waitUntilIdle,
} from './support/app';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { testPassword } from '@/dev/test-logins';
import * as sdk from '@/lib/api/generated';
import { addMonthsToMonth } from '@/lib/format/months';
import { getDeviceDate } from '@/lib/format/wall-clock';
import { api, createApiClient, type ManagerAccount } from '@/tests/e2e/support/api';

import { responseLog } from './support/native-network';

type AccountName = 'signedOut' | 'nurse' | 'manager' | 'newNurse' | 'newManager';

/** Each route file, the account that opens it, and a text or label of its loaded content. */
const routes: [file: string, account: AccountName, expectedText: string | RegExp][] = [
  ['index', 'nurse', /open for you/],
  ['+not-found', 'nurse', 'Go to home'],
  ['(auth)/deletion-requested', 'signedOut', 'Deletion requested'],
  ['(auth)/forgot-password', 'signedOut', 'Send code'],
  ['(auth)/reset-password', 'signedOut', 'Set a new password'],
  ['(auth)/sign-in', 'signedOut', 'Sign up'],
  ['(auth)/sign-up', 'signedOut', 'Create account'],
  ['(account)/change-password', 'nurse', 'Current password'],
  ['(account)/document/[id]', 'nurse', /^Preview of/],
  ['(account)/inbox', 'nurse', 'Notifications'],
  ['(account)/settings', 'manager', 'Delete account'],
  ['(account)/timesheet/[id]', 'manager', 'worked'],
  ['(professional)/(tabs)/networks', 'nurse', /Tilleuls/],
  ['(professional)/(tabs)/offers', 'nurse', /open for you/],
  ['(professional)/(tabs)/profile', 'nurse', 'Léa Martin'],
  ['(professional)/(tabs)/schedule', 'nurse', 'Confirmed'],
  ['(professional)/alerts', 'nurse', 'Quiet hours'],
  ['(professional)/calendar-subscription', 'nurse', 'Create my link'],
  ['(professional)/document-accesses', 'nurse', 'ID card'],
  ['(professional)/documents', 'nurse', 'Diploma'],
  ['(professional)/join', 'nurse', 'Find the institution'],
  ['(professional)/my-hours', 'nurse', 'My hours'],
  ['(professional)/nearby', 'nurse', 'Zoom in'],
  ['(professional)/network/[id]', 'nurse', 'Call the institution'],
  ['(professional)/offer/[id]', 'nurse', 'Hôpital des Tilleuls'],
  ['(professional)/profile-edit', 'nurse', 'Licence number'],
  ['(professional)/profile-setup', 'newNurse', 'Your profile'],
  ['(manager)/manager/(tabs)/hours', 'manager', 'Hours'],
  ['(manager)/manager/(tabs)/institution', 'manager', 'TLLS42'],
  ['(manager)/manager/(tabs)/offers', 'manager', 'New offer'],
  ['(manager)/manager/(tabs)/team', 'manager', 'Members'],
  ['(manager)/manager/co-managers', 'manager', /Marc Delorme/],
  ['(manager)/manager/institution-edit', 'manager', 'Zoom in'],
  ['(manager)/manager/invitation', 'newManager', 'Become a co-manager'],
  ['(manager)/manager/member/[id]', 'manager', 'Licence number'],
  ['(manager)/manager/offer/[id]/edit', 'manager', 'Department'],
  ['(manager)/manager/offer/[id]/index', 'manager', 'No applicants yet'],
  ['(manager)/manager/offer/new', 'manager', 'Department'],
  ['(manager)/manager/setup', 'newManager', 'Institution name'],
];

let sessions: Record<AccountName, sdk.Session | null>;
let idsByPrefix: Record<string, string>;

async function signIn(email: string) {
  const body = { email, password: testPassword };
  const { data } = await sdk.signIn({ client: createApiClient(), body });
  return { ...data, client: createApiClient(data.token) };
}

async function getFirstId(response: Promise<{ data: { items: { id: string }[] } }>) {
  return (await response).data.items[0]!.id;
}

function getHref(file: string) {
  return `/${file}`
    .replace(/\/\(\w+\)/g, '')
    .replace(/\/index$/, '/')
    .replace('+not-found', 'unknown-path')
    .replace(/^(.*)\[id]/, (_match, prefix) => prefix + idsByPrefix[prefix]);
}

/** A map draws itself once its frame has a width. */
function layOutMaps() {
  for (const frame of screen.queryAllByTestId('map-frame')) {
    fireEvent(frame, 'layout', { nativeEvent: { layout: { width: 358, height: 300 } } });
  }
}

setUpApp();

beforeAll(async () => {
  const nurse = await signIn('nurse@example.org');
  const manager = await signIn('manager@example.org');
  const newNurse = await api.signUp('professional');
  const newManager = await api.signUp('manager');
  sessions = { signedOut: null, nurse, manager, newNurse, newManager };

  const { data: documents } = await sdk.listDocuments({ client: nurse.client });
  const offer = await api.publishOffer(manager as ManagerAccount);
  const lastMonth = addMonthsToMonth(getDeviceDate().slice(0, 7), -1);
  idsByPrefix = {
    '/document/': documents.items.find(({ type }) => type === 'diploma')!.id,
    '/network/': await getFirstId(
      sdk.listMemberships({ client: nurse.client, query: { status: 'accepted' } }),
    ),
    '/offer/': offer.id,
    '/timesheet/': await getFirstId(
      sdk.listTimesheets({ client: manager.client, query: { month: lastMonth } }),
    ),
    '/manager/member/': await getFirstId(
      sdk.listMemberships({ client: manager.client, query: { status: 'accepted' } }),
    ),
    '/manager/offer/': offer.id,
  };
});

it('has an entry for every route file', () => {
  const routeFiles = readdirSync(path.join(__dirname, '../../app'), { recursive: true })
    .map(String)
    .filter((name) => name.endsWith('.tsx') && !name.endsWith('_layout.tsx'))
    .map((name) => name.replace(/\.tsx$/, ''));

  expect(routes.map(([file]) => file).sort()).toEqual(routeFiles.sort());
});

it.each(routes)('opens %s from a deep link', async (file, account, expectedText) => {
  await launchApp(sessions[account], getHref(file));

  await waitFor(() => {
    layOutMaps();
    const matches = screen.queryAllByText(expectedText);
    expect([...matches, ...screen.queryAllByLabelText(expectedText)].length).toBeGreaterThan(0);
  });
  await waitUntilIdle();

  expect(responseLog.filter((response) => !/ 2\d\d$/.test(response))).toEqual([]);
  expect(listLoggedErrors()).toEqual([]);
  expect(listStringsOutsideText()).toEqual([]);
});
