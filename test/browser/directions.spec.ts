import { haversineM, pointOf } from '@modules/city/geometry';
import type { LonLat } from '@modules/city/model';
import { createSavedStreets } from '@modules/routing/saved-streets';
import type { Page } from '@playwright/test';

import { expect, test, type TestCity } from './fixtures';

const roadLine = (page: Page) => page.getByRole('img', { name: 'Route', exact: true });
const straightLine = (page: Page) => page.getByRole('img', { name: 'Straight line to the place' });
const distance = (page: Page, metres: number) =>
  page
    .getByRole('region', { name: 'Directions' })
    .getByText(`${(metres / 1000).toFixed(1)} km`)
    .first();

function routeFrom(city: TestCity, from: LonLat, travel: 'drive' | 'walk' = 'drive') {
  return createSavedStreets(city.streetGraph, city.data.places).route({
    from,
    to: pointOf(city.hospital),
    travel,
  });
}

function routeRequests(page: Page) {
  const urls: string[] = [];
  page.on('request', (request) => request.url().includes('/route?') && urls.push(request.url()));
  return urls;
}

test('acceptance check 5: online, Directions draws a route with its distance and duration', async ({
  app,
  page,
  city,
}) => {
  const requests = routeRequests(page);
  await app.open(`/place?id=${city.hospital.id}`);
  await page.getByRole('button', { name: 'Directions' }).click();

  const route = await routeFrom(city, city.centre);
  await expect(roadLine(page)).toBeVisible();
  await expect(roadLine(page)).not.toHaveAttribute('stroke-dasharray');
  await expect(distance(page, route.distanceM)).toBeVisible();
  await expect(
    page.getByRole('region', { name: 'Directions' }).getByText(/^\d+ min$/)
  ).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveCount(route.steps.length);
  expect(requests).toHaveLength(1);

  await page.getByRole('radio', { name: 'Walk' }).click();
  await expect.poll(() => requests.at(-1)).toContain('travel=walk');
  await expect(
    distance(page, (await routeFrom(city, city.centre, 'walk')).distanceM)
  ).toBeVisible();
});

test('acceptance check 6: offline, Directions draws a dashed straight line', async ({
  app,
  page,
  context,
  city,
}) => {
  await app.open(`/place?id=${city.hospital.id}`);
  await expect(page.getByRole('button', { name: 'Directions' })).toBeEnabled();
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Directions' }).click();

  await expect(page.getByText('Route unavailable offline')).toBeVisible();
  await expect(straightLine(page)).toHaveAttribute('stroke-dasharray');
  await expect(distance(page, haversineM(city.centre, pointOf(city.hospital)))).toBeVisible();

  await page.getByRole('button', { name: 'Use saved streets' }).click();
  await expect(roadLine(page)).toBeVisible();
  await expect(straightLine(page)).toHaveCount(0);
});

for (const [fault, reply] of [
  ['an error', { status: 500, body: '{}' }],
  ["a captive portal's page", { status: 200, body: '<html>Sign in</html>' }],
  ['silence', null],
] as const) {
  test(`${fault} from the route service gives the straight line`, async ({ app, page, city }) => {
    await page.route('**/route?*', (route) => reply && route.fulfill(reply));
    await app.open(`/directions?id=${city.hospital.id}`);
    await expect(page.getByText('Route unavailable offline')).toBeVisible();
    await expect(straightLine(page)).toHaveAttribute('stroke-dasharray');
  });
}

test('with routes worked out on the phone, nothing is sent', async ({ app, page, city }) => {
  const requests = routeRequests(page);
  await app.open(`/directions?id=${city.hospital.id}`, { settings: { routeOnPhone: true } });
  await expect(roadLine(page)).toBeVisible();
  expect(requests).toEqual([]);
});

test('the route follows the user, and is worked out again only when they leave it', async ({
  app,
  page,
  city,
}) => {
  const requests = routeRequests(page);
  const route = await routeFrom(city, city.centre);
  await app.open(`/directions?id=${city.hospital.id}`);
  await expect(page.getByRole('listitem')).toHaveCount(route.steps.length);

  await app.moveTo(route.geometry.coordinates[route.steps[1].pointIndex + 1] as LonLat);
  await expect(page.getByRole('listitem')).toHaveCount(route.steps.length - 1);
  expect(requests).toHaveLength(1);

  const astray: LonLat = [city.centre[0] - 0.004, city.centre[1] + 0.008];
  await app.moveTo(astray);
  await expect.poll(() => requests.length).toBe(2);
  await expect(distance(page, (await routeFrom(city, astray)).distanceM)).toBeVisible();

  await app.moveTo(pointOf(city.hospital));
  await expect(page.getByText('You have arrived')).toBeVisible();
});

test("the device's maps get the place, and not the user's position", async ({
  app,
  page,
  city,
}) => {
  const links = await app.catchLinks();
  await app.open(`/directions?id=${city.hospital.id}`);
  await page.getByRole('button', { name: 'Open in device maps' }).click();
  await expect.poll(() => links.join()).toContain(city.hospital.lat.toFixed(6));
  expect(links.join()).not.toContain(city.centre[1].toFixed(4));
});
