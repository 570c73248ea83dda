import { readdirSync } from 'node:fs';
import path from 'node:path';

import { protectedRoutes } from './protected-routes';

function listRouteNames(group: string) {
  const directory = path.join(__dirname, '../../app', `(${group})`);
  const routeNames = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.tsx'))
    .map((fileName) => `(${group})/${fileName}`.replace(/(\(tabs\))\/.*|\.tsx$/, '$1'));
  return new Set(routeNames);
}

test.each(Object.entries(protectedRoutes))('guards every route of the %s group', (group, names) => {
  expect(new Set(names)).toEqual(listRouteNames(group));
});
