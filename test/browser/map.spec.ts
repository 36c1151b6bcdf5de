import { haversineM, pointOf } from '@modules/city/geometry';
import type { Locator, Page } from '@playwright/test';

import { expect, test } from './fixtures';

const OUTSIDE = 'You are outside the covered city';

const mapOf = (page: Page) => page.getByRole('region', { name: /^Map of/ });
const markersOf = (page: Page) => mapOf(page).getByRole('button');
const clustersOf = (page: Page) => mapOf(page).getByRole('button', { name: /^[\d,]+ places:/ });
const dotOf = (page: Page) => page.getByRole('img', { name: 'Your position', exact: true });
const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const listMatches = (page: Page) => page.getByRole('radio', { name: 'Matches' }).click();

const namesOf = (markers: Locator) =>
  markers.evaluateAll((all) => all.map((marker) => marker.ariaLabel!));
const placesIn = (name: string) =>
  Number(/^([\d,]+) places:/.exec(name)?.[1].replace(',', '') ?? 1);

/** Where the markers stand that no control, panel or other marker covers. */
const uncovered = (markers: Locator) =>
  markers.evaluateAll((all) =>
    all.flatMap((marker) => {
      const box = marker.getBoundingClientRect();
      const [x, y] = [Math.round(box.x + box.width / 2), Math.round(box.y + box.height / 2)];
      return document.elementFromPoint(x, y) === marker ? [{ name: marker.ariaLabel!, x, y }] : [];
    })
  );

const panUntil = (page: Page, key: string, sign: Locator) =>
  expect(async () => {
    if (await sign.isHidden()) await mapOf(page).press(key);
    await expect(sign).toBeVisible({ timeout: 3000 });
  }).toPass();

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('acceptance check 1: a fresh install with no signal shows every place', async ({
  app,
  page,
  context,
  city,
}) => {
  await app.open('/', { position: null, settings: { welcomed: false } });
  await page.evaluate('navigator.serviceWorker.ready.then(() => {})');
  await context.setOffline(true);
  await page.reload();
  await button(page, 'Not now').click();

  const shown = async () =>
    (await namesOf(markersOf(page))).reduce((sum, name) => sum + placesIn(name), 0);
  await expect.poll(shown).toBe(city.data.places.length);
  await expect(clustersOf(page).filter({ has: page.locator('[fill="#C4243B"]') })).not.toHaveCount(
    0
  );
});

test('acceptance check 4: outside the city there is a message and no Directions', async ({
  app,
  page,
  city,
}) => {
  await app.open('/', { position: city.outside });
  await listMatches(page);
  await expect(page.getByText(OUTSIDE)).toBeHidden();

  await button(page, 'Locate me').click();
  await expect(page.getByText(OUTSIDE)).toBeVisible();
  await expect(dotOf(page)).toHaveCount(0);

  await page.getByRole('group', { name: 'Matching places' }).getByRole('button').first().click();
  await expect(button(page, 'Directions')).toBeDisabled();
  await button(page, 'Details').click();
  await expect(button(page, 'Edit')).toBeVisible();
  await expect(button(page, 'Directions')).toBeDisabled();
});

test('a starting point enables Directions outside the city until it is cleared', async ({
  app,
  page,
  city,
}) => {
  const { localities, number } = city.data.wards.find((ward) =>
    city.data.localities.some(({ name }) => name === ward.localities[0]?.name)
  )!;
  await app.open('/', { position: city.outside });
  await listMatches(page);
  await page.getByRole('group', { name: 'Matching places' }).getByRole('button').first().click();

  await button(page, 'Set starting point').click();
  await button(page, 'Choose an area').click();
  await page.keyboard.type(localities[0].name);
  await button(page, `${localities[0].name} Ward ${number}`).first().click();

  await expect(button(page, 'Directions')).toBeEnabled();
  await expect(mapOf(page).getByText('Starting point')).toBeAttached();
  await expect(dotOf(page)).toHaveCount(0);
  await button(page, 'Clear starting point').click();
  await expect(button(page, 'Directions')).toBeDisabled();
});

test('a starting point on the map must be inside the city', async ({ app, page }) => {
  await app.open('/start', { position: null });
  await expect(button(page, 'Start from here')).toBeEnabled();

  await panUntil(page, 'Shift+ArrowUp', page.getByText('That spot is outside the city'));
  await expect(button(page, 'Start from here')).toBeDisabled();

  await panUntil(
    page,
    'Shift+ArrowDown',
    page.getByRole('button', { name: 'Start from here', disabled: false })
  );
  await button(page, 'Start from here').click();
  await expect(page.getByRole('img', { name: 'Starting point' })).toBeInViewport();
});

test('Locate me comes back to the dot, which has a halo while the fix is rough', async ({
  app,
  page,
  city,
}) => {
  const halo = page.getByRole('img', { name: 'Your position may be off by 450 m' });
  await app.open('/', { accuracyM: 450 });
  await expect(halo).toBeVisible();
  await app.moveTo(city.centre, 200);
  await expect(halo).toHaveCount(0);

  await button(page, 'Locate me').click();
  await mapOf(page).press('Shift+ArrowLeft');
  await expect(dotOf(page)).not.toBeInViewport();
  await button(page, 'Locate me').click();
  await expect(dotOf(page)).toBeInViewport();
});

test('with location denied the map works, with a prompt and no Locate me', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await app.open('/', { position: null });

  await expect(page.getByText('Location is turned off for Najik.')).toBeVisible();
  await expect(markersOf(page)).not.toHaveCount(0);
  await expect(button(page, 'Locate me')).toHaveCount(0);
});

test('clusters hold still through a pan, and open down to a place', async ({ app, page }) => {
  await app.open('/');
  await listMatches(page);
  await button(page, 'Locate me').click();
  const before = (await uncovered(clustersOf(page))).filter(({ x, y }) => x < 250 && y < 330);
  expect(before.length).toBeGreaterThan(0);

  await mapOf(page).press('ArrowLeft');
  await expect
    .poll(() => uncovered(clustersOf(page)))
    .toEqual(expect.arrayContaining(before.map((cluster) => ({ ...cluster, x: cluster.x + 80 }))));

  await expect(async () => {
    const [largest] = (await uncovered(markersOf(page))).sort(
      (a, b) => placesIn(b.name) - placesIn(a.name)
    );
    await page.mouse.click(largest.x, largest.y);
    await expect(button(page, 'Details')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('places on one spot can each be picked', async ({ app, page, city }) => {
  const named = city.data.places.filter((place) => place.name && place.wardId);
  const twinOf = (place) =>
    named.find(
      (other) => other.name !== place.name && haversineM(pointOf(place), pointOf(other)) < 3
    );
  const first = named.find(twinOf)!;
  const second = twinOf(first)!;
  const panel = page.getByRole('region', { name: 'Places' });

  await app.open('/', { position: pointOf(first) });
  await listMatches(page);
  for (const { name } of [first, second, first]) {
    await panel.getByRole('button', { name }).first().click();
    await expect(panel.getByRole('heading', { name })).toBeVisible();
    await expect(panel.getByRole('heading', { name: 'Also here' })).toBeVisible();
  }
  await page.keyboard.press('Escape');
  await expect(button(page, 'Details')).toBeHidden();
});
