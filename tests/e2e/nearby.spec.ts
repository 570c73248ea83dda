import { expect, test } from './support/fixtures';

const KM_PER_DEGREE = 111.195;

/** Every spec shares one server, so each test passes a longitude of its own on the 30th parallel south. */
function createPosition(lon: number) {
  const lat = -30;
  return {
    getCoordinateNorth: (distanceKm: number) => ({ lat: lat + distanceKm / KM_PER_DEGREE, lon }),
    browserOptions: {
      permissions: ['geolocation'],
      geolocation: { latitude: lat, longitude: lon },
    },
  };
}

test('acceptance check 6: with location denied, Nearby shows a notice and the code option', async ({
  api,
  openApp,
}) => {
  const page = await openApp(await api.createProfessional(), '/networks', { permissions: [] });

  await page.getByRole('button', { name: 'Nearby' }).click();

  await expect(page.getByText('Location access is off')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await page.getByRole('button', { name: 'Enter a code' }).click();
  await expect(page.getByLabel('Institution code')).toBeVisible();
});

test('widens an empty search', async ({ api, openApp }) => {
  const { getCoordinateNorth, browserOptions } = createPosition(120);
  await api.createManager(getCoordinateNorth(20));
  const page = await openApp(await api.createProfessional(), '/nearby', browserOptions);
  await expect(page.getByText('No institution within 10 km; widen the radius.')).toBeVisible();

  await page.getByRole('button', { name: 'Search within 25 km' }).click();

  await expect(page.getByText('Private clinic · 20 km')).toBeVisible();
});

test('selects the row of a pressed pin', async ({ api, openApp }) => {
  const { getCoordinateNorth, browserOptions } = createPosition(122);
  await api.createManager(getCoordinateNorth(6));
  const page = await openApp(await api.createProfessional(), '/nearby', browserOptions);

  await page.getByRole('button', { name: 'Clinique des Cèdres on the map' }).click();

  await expect(page.getByRole('radio', { name: /Clinique des Cèdres/ })).toBeChecked();
});

test('brings the pin of a selected row into view', async ({ api, openApp }) => {
  const { getCoordinateNorth, browserOptions } = createPosition(124);
  await api.createManager(getCoordinateNorth(9));
  const page = await openApp(await api.createProfessional(), '/nearby', browserOptions);
  const pin = page.getByRole('button', { name: 'Clinique des Cèdres on the map' });
  await expect(pin).toBeInViewport();
  await page.getByRole('button', { name: 'Zoom in' }).click();
  await expect(pin).not.toBeInViewport();

  await page.getByRole('radio', { name: /Clinique des Cèdres/ }).click();

  await expect(pin).toBeInViewport();
});

test('sends a join request from the list', async ({ api, openApp }) => {
  const { getCoordinateNorth, browserOptions } = createPosition(126);
  await api.createManager(getCoordinateNorth(3));
  const page = await openApp(await api.createProfessional(), '/nearby', browserOptions);

  await page.getByRole('button', { name: 'Request to join Clinique des Cèdres' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Request to join' }).click();

  await expect(page.getByRole('radio', { name: /Clinique des Cèdres.*Pending/ })).toBeVisible();
});

test('labels the towns on the bundled tiles', async ({ api, openApp }) => {
  const page = await openApp(await api.createProfessional(), '/nearby', {
    permissions: ['geolocation'],
    geolocation: { latitude: 47.28, longitude: 5.04 },
  });

  const map = page.getByRole('group', { name: 'Map of nearby institutions' });

  await expect(map.getByText('Dijon', { exact: true })).toBeVisible();
  await expect(map.locator('img').last()).toHaveJSProperty('naturalWidth', 512);
});

test('separates a cluster of pins when it is pressed', async ({ api, openApp }) => {
  const { getCoordinateNorth, browserOptions } = createPosition(128);
  await Promise.all([5, 6].map((distanceKm) => api.createManager(getCoordinateNorth(distanceKm))));
  const page = await openApp(await api.createProfessional(), '/nearby', browserOptions);

  await page.getByRole('button', { name: '2 institutions here' }).click();

  await expect(page.getByRole('button', { name: 'Clinique des Cèdres on the map' })).toHaveCount(2);
});
