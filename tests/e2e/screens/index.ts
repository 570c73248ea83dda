import { readdirSync } from 'node:fs';
import path from 'node:path';

import { accountNames, type AccountName } from './accounts';
import { managerScreens } from './manager-screens';
import { professionalScreens } from './professional-screens';
import type { Screen, ScreensByAccount } from './screen';

const screensByAccount: ScreensByAccount = {
  visitor: [
    { name: 'sign-in', route: '/sign-in', states: ['offline'] },
    { name: 'sign-up', route: '/sign-up', states: ['offline'] },
    { name: 'forgot-password', route: '/forgot-password', states: ['offline'] },
    { name: 'reset-password', route: '/reset-password', states: ['offline'] },
    { name: 'deletion-requested', route: '/deletion-requested' },
    { name: 'not-found', route: '/+not-found' },
  ],
  ...professionalScreens,
  ...managerScreens,
};

export function getScreens(accountName: AccountName): Screen[] {
  return screensByAccount[accountName] ?? [];
}

/** Returns the routes under app/ that no screen visits. The root route only redirects. */
export function findUnlistedRoutes(): string[] {
  const listedRoutes = accountNames.flatMap(getScreens).map(({ route }) => route);
  return readdirSync(path.resolve(__dirname, '../../../app'), { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => `/${file}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, ''))
    .filter((route) => route !== '' && !listedRoutes.includes(route));
}
